import { expect, test } from './support';

const VISIBLE_PANEL = { route: '/profile', phone: { isDevPanelHidden: false } };
const DAY_MS = 24 * 3600 * 1000;

test('a test login signs in without a code', async ({ server, openApp }) => {
  await server.signUp('Sam Rivera');
  const { page } = await openApp(null, VISIBLE_PANEL);

  await page.getByRole('button', { name: 'Test logins' }).click();
  await page.getByRole('button', { name: /Sam Rivera/ }).click();

  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test("the panel advances the server's clock", async ({ server, openApp }) => {
  const { page } = await openApp(await server.signUp('Sam Rivera'), VISIBLE_PANEL);
  const startMs = (await server.getNow()).getTime();

  await page.getByRole('button', { name: 'Dev panel' }).click();
  await page.getByRole('button', { name: '+1 day' }).click();

  await expect
    .poll(async () => (await server.getNow()).getTime())
    .toBeGreaterThan(startMs + DAY_MS);
});
