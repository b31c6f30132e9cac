import { screen } from '@testing-library/react-native';

import {
  buildAppOverview,
  buildInvite,
  buildOwnApp,
  FAKE_INVITE_TOKEN,
  getTimeInHours,
  renderApp,
} from '@/dev/testing';
import type { Invite } from '@/shared/api';

const INVITE_URL = `https://dozen.test/invite/${FAKE_INVITE_TOKEN}`;

async function openMyApp(invite?: Partial<Invite>) {
  const overview = buildAppOverview();
  overview.invite = invite && buildInvite(overview.app.id, invite);
  const app = await renderApp('/my-app', { data: { overviews: [overview] } });
  await screen.findByRole('button', { name: 'Share invite' });
  return app;
}

test('the first share creates the invite', async () => {
  const { phone, pressButton } = await openMyApp();

  await pressButton('Share invite');

  expect(await screen.findByText(/Not used yet/)).toBeOnTheScreen();
  expect(phone.getState().sharedMessages).toEqual([expect.stringContaining(INVITE_URL)]);
});

test('the first copy creates the invite', async () => {
  const { phone, pressButton } = await openMyApp();

  await pressButton('Copy invite link');

  expect(await screen.findByText(/Not used yet/)).toBeOnTheScreen();
  expect(phone.getState().clipboardText).toBe(INVITE_URL);
});

test('shows the uses of an invite without a request of its own', async () => {
  const { server } = await openMyApp({ uses: 3 });

  expect(screen.getByText(/^3 joined · valid until/)).toBeOnTheScreen();
  expect(server.requests.filter(({ path }) => path.includes('invites'))).toEqual([]);
});

test('shares an existing invite while offline', async () => {
  const { phone, pressButton, setOffline } = await openMyApp({});
  await setOffline(true);

  await pressButton('Share invite');

  expect(phone.getState().sharedMessages).toEqual([expect.stringContaining(INVITE_URL)]);
});

test('shares a new invite instead of a cached one that has expired', async () => {
  const { phone, pressButton } = await openMyApp({ token: 'OLD', expiresAt: getTimeInHours(-1) });

  await pressButton('Share invite');

  await screen.findByText(/Not used yet/);
  expect(phone.getState().sharedMessages).toEqual([expect.stringContaining(INVITE_URL)]);
});

test('revokes after confirmation', async () => {
  const { pressButton } = await openMyApp({});

  await pressButton('Revoke invite link');
  await pressButton('Revoke link');

  expect(await screen.findByText(/Link revoked/)).toBeOnTheScreen();
  expect(screen.queryByText(/valid until/)).not.toBeOnTheScreen();
});

test('keeps the invite when the confirmation is cancelled', async () => {
  const { server, pressButton } = await openMyApp({});

  await pressButton('Revoke invite link');
  await pressButton('Cancel');

  expect(server.getRequests('DELETE /apps/{id}/invites')).toEqual([]);
});

test('offers no invite for a completed app', async () => {
  const overview = buildAppOverview({ app: buildOwnApp({ status: 'completed' }) });
  await renderApp('/my-app', { data: { overviews: [overview] } });

  await screen.findByText(new RegExp(overview.app.packageId));

  expect(screen.queryByRole('button', { name: 'Share invite' })).not.toBeOnTheScreen();
});
