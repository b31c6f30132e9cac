import { captureOffline, captureScreen, signUpOwner, test, type TestServer } from '../support';
import { LONGEST_APP_NAME, LONGEST_MEMBER_NAME } from '../support/long-names';

async function createInvite(server: TestServer, ownerName = 'Mara', appName = 'Trail Log') {
  const owner = await signUpOwner(server, ownerName, appName, {
    description: 'Records hikes with the screen off and barely touches the battery.',
  });
  return { owner, invite: await owner.api.createInvite(owner.app.id) };
}

test('an invite before sign-in', async ({ server, openApp }) => {
  const { invite } = await createInvite(server);
  const { page, restart } = await openApp(null, { route: `/invite/${invite.token}` });
  await page.getByText('Mara invites you').waitFor();
  await captureScreen(page, 'invite-signed-out');

  await page.getByRole('button', { name: 'Sign in to join' }).click();
  await page.getByText('Your invite is waiting').waitFor();
  await captureScreen(page, 'invite-sign-in');

  await restart('/invite/UNKNOWN');
  await page.getByText('Invite no longer valid').waitFor();
  await captureScreen(page, 'invite-invalid');

  await page.getByRole('button', { name: 'Paste another invite' }).click();
  await page.getByRole('textbox').fill('https://example.com/trail-log');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('That isn’t a Dozen invite').waitFor();
  await captureScreen(page, 'invite-paste');
});

test('an invite with warnings and long names', async ({ server, openApp }) => {
  const { owner, invite } = await createInvite(server, LONGEST_MEMBER_NAME, LONGEST_APP_NAME);
  await owner.api.replaceAppRequirements(owner.app.id, { countries: ['DE'], price: '2.99 USD' });
  const app = await openApp(await server.signUp('Rosa'), { route: `/invite/${invite.token}` });
  const { page } = app;
  await page.getByRole('button', { name: 'Join the test' }).waitFor();
  await captureScreen(page, 'invite-warnings');
  await captureScreen(page, 'invite-end', { scrollsToEnd: true });
  await captureOffline(app, 'invite');
});

test('a used invite', async ({ server, openApp }) => {
  const { owner, invite } = await createInvite(server);
  const tester = await server.signUp('Rosa');
  await tester.api.acceptInvite(invite.token);
  const { page } = await openApp(tester, { route: `/invite/${invite.token}` });
  await page.getByRole('button', { name: 'Open your test' }).waitFor();
  await captureScreen(page, 'invite-already-joined');

  await owner.api.updateApp(owner.app.id, {
    completedSetupSteps: ['release_published', 'opt_in_link_checked', 'countries_set'],
  });
  const { page: ownerPage } = await openApp(owner, { route: '/my-app' });
  await ownerPage.getByText('1 joined').waitFor();
  await captureScreen(ownerPage, 'invite-row');

  await ownerPage.getByRole('button', { name: 'Revoke invite link' }).click();
  await captureScreen(ownerPage, 'invite-revoke');

  await ownerPage.getByRole('button', { name: 'Revoke link' }).click();
  await ownerPage.getByText('Link revoked').waitFor();
  await captureScreen(ownerPage, 'invite-row-empty');
});

// The pages forbid scripts, and axe is one.
test.use({ bypassCSP: true });

test('the invite web page', async ({ server, page }) => {
  const { invite } = await createInvite(server);
  await page.goto(invite.url);
  await captureScreen(page, 'invite-web');

  await page.goto(`${server.url}/invite/UNKNOWN`);
  await captureScreen(page, 'invite-web-invalid');
});
