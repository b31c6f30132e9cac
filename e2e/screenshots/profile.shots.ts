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
