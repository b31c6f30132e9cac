import { screen, waitFor } from '@testing-library/react-native';

import {
  buildAppOverview,
  buildAppSummary,
  buildHandshake,
  buildMemberSummary,
  getTimeInHours,
  renderApp,
} from '@/dev/testing';
import type { ReplacementOffer } from '@/shared/api';

function buildOffer(): ReplacementOffer {
  const app = buildAppSummary({ name: 'Trail Log' });
  const owner = buildMemberSummary();
  return {
    id: 'offer-id',
    appId: app.id,
    app,
    owner,
    testerCount: 11,
    createdAt: getTimeInHours(0),
  };
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

test('counts proposals and replacement offers as incoming', async () => {
  const handshakes = [buildHandshake(), buildHandshake({ isIncoming: false })];
  await renderApp('/handshakes', { data: { handshakes, replacementOffers: [buildOffer()] } });

  expect(await screen.findByRole('tab', { name: 'Incoming · 2' })).toBeSelected();
});

test('counts the incoming proposals while another list shows', async () => {
  await renderApp('/handshakes?box=past', { data: { handshakes: [buildHandshake()] } });

  expect(await screen.findByRole('tab', { name: 'Incoming · 1' })).not.toBeSelected();
});

test('shows the time left to answer a proposal', async () => {
  const handshakes = [buildHandshake({ expiresAt: getTimeInHours(6.5) })];
  await renderApp('/handshakes', { data: { handshakes } });

  expect(await screen.findByText('6 h left')).toBeOnTheScreen();
});

test('shows the commitment and the price before it accepts', async () => {
  const handshakes = [buildHandshake({ partnerApp: buildAppSummary({ price: '2.99 USD' }) })];
  const { pressButton, server } = await renderApp('/handshakes', { data: { handshakes } });

  await pressButton('Accept');

  expect(await screen.findByText('Open it daily, for 14 to 21 days')).toBeOnTheScreen();
  expect(screen.getByText(/This app costs 2.99 USD/)).toBeOnTheScreen();
  expect(server.getRequests('POST /handshakes/{id}/accept')).toEqual([]);
});

test('keeps the commitment open until the acceptance is answered', async () => {
  const { pressButton, server } = await renderApp('/handshakes', {
    data: { handshakes: [buildHandshake()] },
  });
  server.override('POST /handshakes/{id}/accept', () => new Promise(() => {}));
  await pressButton('Accept');
  await pressButton('Accept and commit');

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Accept and commit' })).toBeBusy();
});

test('confirms an acceptance with a haptic and the handshake’s screen', async () => {
  const haptics = { play: jest.fn() };
  const { pressButton } = await renderApp('/handshakes', {
    data: { handshakes: [buildHandshake()] },
    services: { haptics },
  });

  await pressButton('Accept');
  await pressButton('Accept and commit');

  expect(await screen.findByText('It’s a handshake')).toBeOnTheScreen();
  expect(haptics.play).toHaveBeenCalledWith('success');
});

test('asks for consent before showing the commitment', async () => {
  const { pressButton, getPathname } = await renderApp('/handshakes', {
    member: { installCheckConsent: false },
    data: { handshakes: [buildHandshake()] },
  });

  await pressButton('Accept');

  expect(getPathname()).toBe('/consent');
});

test('says why an acceptance was refused', async () => {
  const { pressButton, server } = await renderApp('/handshakes', {
    data: { handshakes: [buildHandshake()] },
  });
  server.refuse('POST /handshakes/{id}/accept', 409, 'partner_country_mismatch');

  await pressButton('Accept');
  await pressButton('Accept and commit');

  const message = 'Your app’s test isn’t open to this developer’s country.';
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each([
  ['incoming', 'Decline', 'Decline offer', /Declined/],
  ['outgoing', 'Cancel offer', 'Yes, cancel it', /Cancelled/],
])('moves an %s proposal to Past after %s', async (box, action, confirmation, expectedState) => {
  const handshakes = [buildHandshake({ isIncoming: box === 'incoming' })];
  const { user, pressButton } = await renderApp(`/handshakes?box=${box}`, { data: { handshakes } });

  await pressButton(action);
  await pressButton(confirmation);
  await user.press(screen.getByRole('tab', { name: 'Past' }));

  expect(await findButton(/Tide Notes/)).toHaveTextContent(expectedState);
});

test('names a deleted partner and their app', async () => {
  const handshake = buildHandshake({
    state: 'cancelled',
    partner: buildMemberSummary({ displayName: '' }),
    partnerApp: buildAppSummary({ name: '' }),
  });
  await renderApp('/handshakes?box=past', { data: { handshakes: [handshake] } });

  expect(await findButton(/Deleted app/)).toHaveTextContent(/From Deleted member/);
});

test('leads from an accepted replacement offer to its setup', async () => {
  const { pressButton, server, getPathname } = await renderApp('/handshakes', {
    data: { replacementOffers: [buildOffer()] },
  });

  await pressButton('Accept');
  await pressButton('Accept and commit');

  expect(getPathname()).toBe(`/assignments/${server.data.assignments[0]?.id}/setup`);
});

test('removes a declined replacement offer', async () => {
  const { pressButton } = await renderApp('/handshakes', {
    data: { replacementOffers: [buildOffer()] },
  });

  await pressButton('Decline');

  expect(await screen.findByText('No offers to answer')).toBeOnTheScreen();
});

test('leads from an empty list to the partners of the app with the fewest testers', async () => {
  const overviews = [9, 2].map((openAssignmentCount) => buildAppOverview({ openAssignmentCount }));
  const { pressButton, getPathname } = await renderApp('/handshakes', { data: { overviews } });

  await pressButton('Find partners');

  await waitFor(() => expect(getPathname()).toBe(`/my-apps/${overviews[1]?.app.id}/partners`));
});

test('leads a member without an app from an empty list to Register App', async () => {
  const { pressButton, getPathname } = await renderApp('/handshakes');

  await pressButton('Find partners');
  await pressButton('Register App');

  expect(getPathname()).toBe('/register');
});
