import {
  captureOffline,
  captureScreen,
  completeHandshake,
  expect,
  signUpOwner,
  test,
} from '../support';
import { LONGEST_APP_NAME } from '../support/long-names';
import { fillBasics, showNextStep } from '../support/registration-form';

test('Register App', async ({ server, openApp }) => {
  const { page, setOffline } = await openApp(await server.signUp('Sam'), { route: '/register' });
  await expect(page.getByRole('textbox', { name: 'App name' })).toBeVisible();
  await captureScreen(page, 'register-basics');

  await fillBasics(page, `${LONGEST_APP_NAME} 2`, 'com.tide-notes.app');
  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreen(page, 'register-basics-errors');

  await fillBasics(page, 'Tide Notes', 'com.example.tide');
  await showNextStep(page, 'Details');
  await page.getByRole('button', { name: 'Choose icon' }).click();
  await expect(page.getByRole('button', { name: 'Change icon' })).toBeVisible();
  await captureScreen(page, 'register-details');

  await showNextStep(page, 'Tester group');
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'register-group');

  await page.getByRole('button', { name: 'Discard draft' }).click();
  await captureScreen(page, 'register-discard');
  await page.getByRole('button', { name: /^Keep/ }).click();

  await setOffline(true);
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByText('We can’t reach Dozen')).toBeVisible();
  await captureScreen(page, 'register-offline');
});

test('editing an app', async ({ server, openApp }) => {
  const owner = await signUpOwner(server, 'Sam', LONGEST_APP_NAME);
  await completeHandshake(owner, await signUpOwner(server, 'Mara', 'Trail Log'));
  const app = await openApp(owner, { route: `/my-apps/${owner.app.id}/edit` });
  const { page } = app;
  await expect(page.getByRole('textbox', { name: 'App name' })).toBeVisible();
  await captureScreen(page, 'edit-app');
  await captureScreen(page, 'edit-app-end', { scrollsToEnd: true });
  await captureOffline(app, 'edit-app');

  await page.getByRole('button', { name: 'Archive app' }).click();
  await expect(page.getByRole('button', { name: 'Archive', exact: true })).toBeVisible();
  await captureScreen(page, 'edit-app-archive');
});
