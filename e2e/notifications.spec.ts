import { expect, signUpOwner, startTesting, test } from './support';
import { proposeHandshake } from './support/proposals';
import { fillBasics, showNextStep } from './support/registration-form';

test('acceptance 3: a draft untouched for 24 h gets one reminder and no second', async ({
  server,
  openApp,
}) => {
  const member = await server.signUp('Sam');
  const app = await openApp(member, {
    route: '/register',
    phone: { notificationPermission: 'undetermined' },
  });
  await fillBasics(app.page, 'Tide Notes', 'com.example.tide');
  await showNextStep(app.page, 'Details');
  const registration = app.page.waitForResponse('**/notifications/deliveries');
  await app.page.getByRole('button', { name: 'Turn on notifications' }).click();
  await registration;
  await app.moveToBackground();
  await app.runBackgroundTask();

  async function listShownTitlesAfter(hours: number): Promise<string[]> {
    await server.advanceClock({ hours });
    expect(await app.runBackgroundTask()).toBe(true);
    return (await app.getPhone()).shownNotices.map(({ title }) => title);
  }

  expect(await listShownTitlesAfter(23)).toEqual([]);
  expect(await listShownTitlesAfter(1)).toEqual(['Finish registering your app']);
  expect(await listShownTitlesAfter(72)).toEqual(['Finish registering your app']);
});

test('shows an accept on the other client without a refresh', async ({ server, openApp }) => {
  const proposer = await signUpOwner(server, 'Mara', 'Trail Log');
  const recipient = await signUpOwner(server, 'Sam', 'Tide Notes');
  const { id } = await proposeHandshake(proposer, recipient);
  const { page: proposerPage } = await openApp(proposer, { route: `/handshakes/${id}` });
  await expect(proposerPage.getByRole('button', { name: /Withdraw|Cancel/ })).toBeVisible();
  const { page } = await openApp(recipient, { route: '/handshakes' });

  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('button', { name: 'Accept and commit' }).click();

  await expect(proposerPage.getByText(`/testing/${recipient.app.packageId}`)).toBeVisible();
});

test('opens the screen of a notification from a cold start', async ({ server, openApp }) => {
  const proposer = await signUpOwner(server, 'Mara', 'Trail Log');
  const recipient = await signUpOwner(server, 'Sam', 'Tide Notes');
  const app = await openApp(recipient);
  const { id } = await proposeHandshake(proposer, recipient);
  await expect.poll(async () => (await app.getPhone()).shownNotices).toHaveLength(1);
  const [pendingTap] = (await app.getPhone()).shownNotices;
  await app.page.close();

  const { page } = await openApp(recipient, { phone: { pendingTap } });

  await expect(page).toHaveURL(new RegExp(`/handshakes/${id}$`));
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Inbox', exact: true })).toBeVisible();
});

test('keeps a notification in the inbox when the permission is denied', async ({
  server,
  openApp,
}) => {
  const proposer = await signUpOwner(server, 'Mara', 'Trail Log');
  const recipient = await signUpOwner(server, 'Sam', 'Tide Notes');
  const { page, getPhone } = await openApp(recipient, {
    phone: { notificationPermission: 'denied' },
  });

  await proposeHandshake(proposer, recipient);

  await page.getByRole('button', { name: 'Inbox, 1 unread' }).click();
  await expect(page.getByText('New handshake offer')).toBeVisible();
  expect((await getPhone()).shownNotices).toEqual([]);
});

test('schedules the warning for the evening before the flag', async ({ server, openApp }) => {
  const tester = await signUpOwner(server, 'Sam', 'Tide Notes');
  await startTesting(server, tester, await signUpOwner(server, 'Mara', 'Trail Log'));

  const { getPhone } = await openApp(tester);

  await expect
    .poll(async () => (await getPhone()).scheduledNotices.map(({ title }) => title))
    .toContain('Last chance today');
});
