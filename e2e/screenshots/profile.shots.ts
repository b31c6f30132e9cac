import { captureScreen, signUpOwner, startTesting, test } from '../support';

test('profile and its settings', async ({ server, openApp }) => {
  const member = await signUpOwner(server, 'Sam Rivera', 'Tide Notes');
  await startTesting(server, member, await signUpOwner(server, 'Mara', 'Trail Log'));
  const { page } = await openApp(member, { route: '/profile' });
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  await page.getByText('Activity score').waitFor();
  await captureScreen(page, 'profile');

  await pressButton('How ranking works');
  await captureScreen(page, 'profile-ranking');
  await pressButton('Close');

  await page.getByRole('switch', { name: 'Installed check' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-settings');

  await pressButton('Help');
  await pressButton('When does a day count?');
  await captureScreen(page, 'profile-help');
  await pressButton('Back');

  await pressButton('Edit profile');
  await page.getByRole('textbox', { name: 'Tester email' }).fill('sam@gmail');
  await pressButton('Save');
  await captureScreen(page, 'profile-edit');

  await pressButton('Back');
  await captureScreen(page, 'profile-discard-changes');
});

test('unsent items', async ({ server, openApp }) => {
  const member = await signUpOwner(server, 'Sam Rivera', 'Tide Notes');
  const { id } = await startTesting(server, member, await signUpOwner(server, 'Mara', 'Trail Log'));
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
});
