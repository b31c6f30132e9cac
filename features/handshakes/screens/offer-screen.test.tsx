import { screen } from '@testing-library/react-native';

import { buildApp, buildAppOverview, buildHandshake, buildOwnApp, renderApp } from '@/dev/testing';
import type { App } from '@/shared/api';

async function renderOffer(ownApps: App[] = [buildOwnApp()]) {
  const partnerApp = buildApp();
  const view = await renderApp(`/apps/${partnerApp.id}/offer`, {
    data: { apps: [partnerApp], overviews: ownApps.map((app) => buildAppOverview({ app })) },
  });
  async function sendOffer() {
    await view.user.press(await screen.findByRole('button', { name: 'Send offer' }));
  }
  return { ...view, sendOffer };
}

test('shows the commitment before the offer is sent', async () => {
  await renderOffer();

  expect(await screen.findByText('Open it daily, for 14 to 21 days')).toBeOnTheScreen();
});

test('shows a sent offer as waiting for the partner', async () => {
  const { sendOffer } = await renderOffer();

  await sendOffer();

  expect(await screen.findByText(/We’ll tell you when Priya Nair answers/)).toBeOnTheScreen();
});

test('offers the app that the member picks', async () => {
  const secondApp = buildOwnApp({ name: 'Moss Timer' });
  const { user, server, sendOffer } = await renderOffer([buildOwnApp(), secondApp]);

  await user.press(await screen.findByRole('radio', { name: 'Moss Timer' }));
  await sendOffer();

  expect(server.data.handshakes).toMatchObject([{ fromAppId: secondApp.id }]);
});

test('preselects an app that is not full', async () => {
  await renderOffer([buildOwnApp({ isAtCapacity: true }), buildOwnApp({ name: 'Moss Timer' })]);

  expect(await screen.findByRole('radio', { name: 'Moss Timer' })).toBeChecked();
});

test('leads a member without a live app to Register App', async () => {
  const { user, getPathname } = await renderOffer([buildOwnApp({ status: 'completed' })]);

  await user.press(await screen.findByRole('button', { name: 'Register App' }));

  expect(getPathname()).toBe('/register');
});

test('opens the existing handshake after handshake_exists', async () => {
  const { server, sendOffer, getPathname } = await renderOffer();
  const { id: handshakeId } = buildHandshake();
  server.refuse('POST /handshakes', 409, 'handshake_exists', { handshakeId });

  await sendOffer();

  expect(getPathname()).toBe(`/handshakes/${handshakeId}`);
});

test('says why an offer was refused', async () => {
  const { server, sendOffer } = await renderOffer();
  server.refuse('POST /handshakes', 409, 'recently_declined');

  await sendOffer();

  expect(await screen.findByText(/declined your last offer/)).toBeOnTheScreen();
});
