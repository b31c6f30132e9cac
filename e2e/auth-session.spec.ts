import { expect, test } from './support';

const PROFILE = { route: '/profile' };

test('stays signed in after a restart', async ({ server, openApp }) => {
  const app = await openApp(await server.signUp('Sam Rivera'), PROFILE);

  await app.restart('/profile');

  await expect(app.page.getByText('Sam Rivera')).toBeVisible();
});

test('returns to sign-in when the server revokes the token', async ({ server, openApp }) => {
  const member = await server.signUp('Sam Rivera');
  const app = await openApp(member, PROFILE);
  await expect(app.page.getByText('Sam Rivera')).toBeVisible();

  await member.api.signOut();
  await app.restart('/profile');

  await expect(app.page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
});

test('shows cached data with the Offline bar after an offline restart', async ({
  server,
  openApp,
}) => {
  const app = await openApp(await server.signUp('Sam Rivera'), PROFILE);
  await app.waitUntilStored('Sam Rivera');

  await app.setOffline(true);
  await app.restart('/profile');

  await expect(app.page.getByText('Sam Rivera')).toBeVisible();
  await expect(app.page.getByText('Offline', { exact: true })).toBeVisible();
});

test('recovers by itself when a crashed server is back', async ({ server, openApp }) => {
  const app = await openApp(await server.signUp('Sam Rivera'), PROFILE);
  await app.waitUntilStored('Sam Rivera');
  await server.stop();
  await app.restart('/profile');
  await expect(app.page.getByText('Offline', { exact: true })).toBeVisible();

  await server.start();

  await expect(app.page.getByText('Offline', { exact: true })).toBeHidden();
});
