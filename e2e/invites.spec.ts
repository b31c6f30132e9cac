import type { Page } from '@playwright/test';

import {
  expect,
  expectHeading,
  findAssignment,
  pressButton,
  signUpOwner,
  test,
  type TestServer,
} from './support';

async function createInvite(server: TestServer) {
  const owner = await signUpOwner(server, 'Mara', 'Trail Log');
  return { owner, invite: await owner.api.createInvite(owner.app.id) };
}

async function signIn(server: TestServer, page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Email me a code');
  await expectHeading(page, 'Check your email');
  await page.getByRole('textbox', { name: 'Code' }).fill(await server.readEmailCode(email));
}

test('acceptance 11: an expired invite link shows "Invite no longer valid"', async ({
  server,
  openApp,
}) => {
  const { invite } = await createInvite(server);
  await server.advanceClock({ days: 30 });

  const { page } = await openApp(null, { route: new URL(invite.url).pathname });

  await expectHeading(page, 'Invite no longer valid');
});

test('an invite opened while signed out ends in an external assignment', async ({
  server,
  openApp,
}) => {
  const { owner, invite } = await createInvite(server);
  const { page, restart } = await openApp(null, { route: `/invite/${invite.token}` });

  await pressButton(page, 'Sign in to join');
  await signIn(server, page, 'rosa@example.com');
  await expectHeading(page, 'Set up your profile');
  await restart();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Rosa');
  await page.getByRole('checkbox', { name: 'I accept the terms' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Join the test');
  await pressButton(page, 'Allow');

  await expectHeading(page, 'Set up your test');
  const assignment = await findAssignment(await server.signIn('rosa@example.com'), owner.app);
  expect(assignment).toMatchObject({ external: true, state: 'pending_optin' });
  await pressButton(page, 'Back');
  await expectHeading(page, 'Testing');
});

test('the web page’s Play link carries the invite through installation', async ({
  server,
  openApp,
  page: browserPage,
}) => {
  const { invite } = await createInvite(server);
  await server.signUp('Rosa');
  await browserPage.goto(invite.url);
  const playUrl = await browserPage.getByRole('link', { name: /Google Play/ }).getAttribute('href');
  const installReferrer = new URL(String(playUrl)).searchParams.get('referrer');

  const { page } = await openApp(null, { phone: { installReferrer } });
  await pressButton(page, 'Sign in to join');
  await signIn(server, page, 'rosa@example.com');
  await pressButton(page, 'Join the test');

  await expectHeading(page, 'Set up your test');
});

test('a member pastes a shared invite, and the owner sees the use', async ({ server, openApp }) => {
  const owner = await openApp(await signUpOwner(server, 'Mara', 'Trail Log'), { route: '/my-app' });
  await pressButton(owner.page, 'Share invite');
  await expect(owner.page.getByText('Not used yet')).toBeVisible();
  const [clipboardText] = (await owner.getPhone()).sharedMessages;
  const { page } = await openApp(await server.signUp('Rosa'), {
    route: '/profile',
    phone: { clipboardText },
  });

  await page.getByRole('button', { name: /invite/ }).click();
  await pressButton(page, 'Paste from clipboard');
  await pressButton(page, 'Join the test');

  await expectHeading(page, 'Set up your test');
  await expect(owner.page.getByText('1 joined')).toBeVisible();
});

test('a revoked link stops working, and sharing again makes a new one', async ({
  server,
  openApp,
}) => {
  const { owner, invite } = await createInvite(server);
  const { page, getPhone } = await openApp(owner, { route: '/my-app' });

  await pressButton(page, 'Revoke invite link');
  await pressButton(page, 'Revoke link');
  await expect(page.getByText('Link revoked')).toBeVisible();
  await pressButton(page, 'Share invite');

  await expect(page.getByText('Not used yet')).toBeVisible();
  await expect(owner.api.getInvite(invite.token)).rejects.toThrow('not_found');
  const { url } = await owner.api.createInvite(owner.app.id);
  expect((await getPhone()).sharedMessages).toEqual([expect.stringContaining(url)]);
});
