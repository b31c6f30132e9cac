import { screen } from '@testing-library/react-native';

import { buildAssignment, buildHandshake, renderApp } from '@/dev/testing';
import type { Handshake } from '@/shared/api';

async function renderHandshake(overrides?: Partial<Handshake>) {
  const handshake = buildHandshake(overrides);
  const view = await renderApp(`/handshakes/${handshake.id}`, {
    data: { handshakes: [handshake] },
  });

  return { ...view, handshake };
}

test('offers both opt-in links after accepting', async () => {
  const { phone, pressButton } = await renderHandshake();
  await pressButton('Accept');

  await pressButton('Open the opt-in link of Tide Notes');
  await pressButton('Open the opt-in link of Fern Budget');

  expect(phone.getState().openedUrls).toEqual([
    'https://play.google.com/apps/testing/com.example.tide',
    'https://play.google.com/apps/testing/com.example.fern',
  ]);
});

test('names the tester email beside the steps', async () => {
  await renderHandshake({ state: 'accepted' });

  expect(await screen.findByText(/Use sam.tests@gmail.com/)).toBeOnTheScreen();
});

test('leads from an accepted handshake to the setup', async () => {
  const { pressButton, getPathname } = await renderHandshake({
    state: 'accepted',
    assignmentId: 'assignment-id',
  });

  await pressButton('Set up your test');

  expect(getPathname()).toBe('/assignments/assignment-id/setup');
});

test('leads to the test, and not its setup, once it has started', async () => {
  const assignment = buildAssignment({ state: 'active' });
  const handshake = buildHandshake({ state: 'accepted', assignmentId: assignment.id });
  const { pressButton, getPathname } = await renderApp(`/handshakes/${handshake.id}`, {
    data: { handshakes: [handshake], assignments: [assignment] },
  });

  await pressButton('Go to your test');

  expect(getPathname()).toBe(`/assignments/${assignment.id}`);
});

test('shows the current state after an acceptance came too late', async () => {
  const { handshake, server, pressButton } = await renderHandshake();
  await screen.findByText('What you commit to');
  handshake.state = 'expired';
  server.refuse('POST /handshakes/{id}/accept', 409, 'handshake_expired');

  await pressButton('Accept');

  expect(await screen.findByText('This offer expired before you answered it.')).toBeOnTheScreen();
});

test('gives the proposer no Accept button', async () => {
  await renderHandshake({ isIncoming: false });
  await screen.findByRole('button', { name: 'Cancel offer' });

  expect(screen.queryByRole('button', { name: 'Accept' })).not.toBeOnTheScreen();
});

test('leads from an expired handshake to a new offer', async () => {
  const { handshake, pressButton, getPathname } = await renderHandshake({ state: 'expired' });

  await pressButton('Offer a new handshake');

  expect(getPathname()).toBe(`/apps/${handshake.partnerApp.id}/offer`);
});
