import type { Page } from '@playwright/test';

import { expect, expectHeading, test } from './support';

async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

function enterCode(page: Page, code: string) {
  return page.getByRole('textbox', { name: 'Code' }).fill(code);
}

test('a first sign-in sets up the profile and opens Discovery', async ({ server, openApp }) => {
  const { page } = await openApp(null);

  await requestCode(page, 'sam@example.com');
  await enterCode(page, await server.readEmailCode('sam@example.com'));
  await expect(page.getByRole('textbox', { name: 'Tester email' })).toHaveValue('sam@example.com');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Sam');
  await page.getByRole('checkbox', { name: 'I accept the terms' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expectHeading(page, 'Discovery');
  const { api } = await server.signIn('sam@example.com');
  expect(await api.getMe()).toMatchObject({
    displayName: 'Sam',
    country: 'US',
    androidApiLevel: 34,
  });
});

test('a padded address and a spaced code reach the existing member', async ({
  server,
  openApp,
}) => {
  await server.signUp('Sam');
  const { page } = await openApp(null);

  await requestCode(page, ' Sam@Example.COM ');
  const code = await server.readEmailCode('sam@example.com');
  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);

  await expectHeading(page, 'Discovery');
});

test('a wrong code is explained, and the right one still works', async ({ server, openApp }) => {
  await server.signUp('Sam');
  const { page } = await openApp(null);
  await requestCode(page, 'sam@example.com');
  const code = await server.readEmailCode('sam@example.com');

  await enterCode(page, code === '000000' ? '000001' : '000000');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await enterCode(page, code);

  await expectHeading(page, 'Discovery');
});

test('a Gmail account signs in with Google alone', async ({ openApp }) => {
  const { page } = await openApp(null, { phone: { googleEmail: 'sam@gmail.com' } });

  await page.getByRole('button', { name: 'Continue with Google' }).click();

  await expectHeading(page, 'Set up your profile');
});

test('another Google address is linked with an emailed code', async ({ server, openApp }) => {
  await server.signUp('Sam');
  const { page } = await openApp(null, { phone: { googleEmail: 'sam@example.com' } });

  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await expect(page.getByText('To link your Google account')).toBeVisible();
  await enterCode(page, await server.readEmailCode('sam@example.com'));

  await expectHeading(page, 'Discovery');
});

test('signing out revokes the token', async ({ server, openApp }) => {
  const member = await server.signUp('Sam');
  const { page } = await openApp(member, { route: '/profile' });

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  await expect(member.api.getMe()).rejects.toThrow('unauthenticated');
});

test('an edited profile is saved on the server', async ({ server, openApp }) => {
  const member = await server.signUp('Sam');
  const { page } = await openApp(member, { route: '/profile' });

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Tester email' }).fill('sam@googlemail.com');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('sam@googlemail.com')).toBeVisible();
  expect((await member.api.getMe()).testerEmail).toBe('sam@googlemail.com');
});

test('the chosen theme survives a restart', async ({ server, openApp }) => {
  const { page, restart } = await openApp(await server.signUp('Sam'), { route: '/profile' });
  await page.getByRole('button', { name: 'Theme' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await restart('/profile');

  await expect(page.getByRole('button', { name: 'Theme Dark' })).toBeVisible();
});
