import { captureOffline, captureScreen, signUpOwner, startTesting, test } from '../support';
import { LONGEST_APP_NAME, LONGEST_MEMBER_NAME } from '../support/long-names';

test('profile and its settings', async ({ server, openApp }) => {
  const member = await signUpOwner(server, 'Sam Rivera', 'Tide Notes');
  await startTesting(server, member, await signUpOwner(server, 'Mara', 'Trail Log'));
  const app = await openApp(member, { route: '/profile' });
  const { page } = app;
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  await page.getByText('Activity score').waitFor();
  await captureScreen(page, 'profile');
  await captureOffline(app, 'profile');

  await pressButton('How ranking works');
  await captureScreen(page, 'profile-ranking');
  await pressButton('Close');

  await page.getByRole('switch', { name: 'Installed check' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-settings');
  await captureScreen(page, 'profile-end', { scrollsToEnd: true });

  for (const [name, control, closeButtonName] of [
    ['profile-theme', page.getByRole('button', { name: 'Theme' }), 'Close'],
    ['profile-withdraw-consent', page.getByRole('switch', { name: 'Installed check' }), 'Cancel'],
    ['profile-sign-out', page.getByRole('button', { name: 'Sign out' }), 'Cancel'],
  ] as const) {
    await control.click();
    await captureScreen(page, name);
    await pressButton(closeButtonName);
  }

  await pressButton('Help');
  await pressButton('When does a day count?');
  await captureScreen(page, 'profile-help');
  await captureScreen(page, 'profile-help-end', { scrollsToEnd: true });
  await pressButton('Back');

  await pressButton('Edit profile');
  await page.getByRole('textbox', { name: 'Tester email' }).fill('sam@gmail');
  await pressButton('Save');
  await captureScreen(page, 'profile-edit');

  await pressButton('Back');
  await captureScreen(page, 'profile-discard-changes');
});

test('profile with the longest name', async ({ server, openApp }) => {
  const { page } = await openApp(await server.signUp(LONGEST_MEMBER_NAME), { route: '/profile' });
  await page.getByText('Activity score').waitFor();
  await captureScreen(page, 'profile-long-names');
});

test('unsent items', async ({ server, openApp }) => {
  const member = await signUpOwner(server, 'Sam Rivera', 'Tide Notes');
  const owner = await signUpOwner(server, 'Mara', LONGEST_APP_NAME);
  const { id } = await startTesting(server, member, owner);
  const { page, setOffline, restart } = await openApp(member, { route: '/queue' });
  await page.getByText('Everything is sent').waitFor();
  await captureScreen(page, 'queue-empty');

  await restart(`/assignments/${id}/report`);
  await page.getByRole('textbox', { name: 'Title' }).fill('The map freezes after a long walk');
  await page.getByRole('textbox', { name: /Steps/ }).fill('Record for an hour, then open the map.');
  await setOffline(true);
  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByText('Report saved.').waitFor();
  await restart('/queue');
  await page.getByText('Waiting').first().waitFor();
  await captureScreen(page, 'queue-pending');

  await page.route(`${server.url}/bugs`, (route) =>
    route.fulfill({
      status: 409,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { status: 409, code: 'assignment_ended' },
    }),
  );
  await setOffline(false);
  await page.getByRole('button', { name: 'Discard' }).waitFor();
  await captureScreen(page, 'queue-refused');
});
