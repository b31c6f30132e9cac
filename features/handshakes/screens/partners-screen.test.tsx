import { screen } from '@testing-library/react-native';

import { buildApp, buildAppOverview, renderApp } from '@/dev/testing';
import type { HandshakeBatch, HandshakeBatchResult, SuggestedPartners } from '@/shared/api';

async function renderPartners(overrides?: Partial<SuggestedPartners>) {
  const overview = buildAppOverview();
  const apps = ['Trail Log', 'Pantry Pal', 'Chord Drill'].map((name) => buildApp({ name }));
  const view = await renderApp(`/my-apps/${overview.app.id}/partners`, {
    data: { apps, overviews: [overview] },
    setUp: (server) =>
      server.override<SuggestedPartners>('GET /apps/{id}/suggested-partners', () => ({
        items: apps,
        missingTesterCount: 16,
        proposalAllowance: 20,
        openAssignmentCount: 0,
        pendingProposalCount: 0,
        ...overrides,
      })),
  });
  async function selectApps(...names: string[]) {
    for (const name of names) await view.user.press(await screen.findByRole('checkbox', { name }));
  }
  return { ...view, selectApps };
}

test('adds the selection to the apps that the member opens each day', async () => {
  const { selectApps } = await renderPartners({ openAssignmentCount: 4, pendingProposalCount: 1 });

  await selectApps('Trail Log', 'Pantry Pal');

  expect(screen.getByText(/you’ll open 7 apps a day/)).toBeOnTheScreen();
});

test('selects as many suggestions as testers are missing', async () => {
  const { user } = await renderPartners({ missingTesterCount: 2 });

  await user.press(await screen.findByRole('button', { name: 'Select top 2' }));

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test('disables further suggestions at the allowance', async () => {
  const { selectApps } = await renderPartners({ proposalAllowance: 1 });

  await selectApps('Trail Log');

  expect(screen.getByRole('checkbox', { name: 'Pantry Pal' })).toBeDisabled();
});

test('shows the sent offers under Outgoing', async () => {
  const { user, selectApps } = await renderPartners();
  await selectApps('Trail Log', 'Chord Drill');

  await user.press(screen.getByRole('button', { name: 'Send 2 offers' }));

  expect(await screen.findAllByRole('button', { name: 'Cancel offer' })).toHaveLength(2);
});

test('names each refused app with its reason', async () => {
  const { user, server, selectApps } = await renderPartners();
  server.override<HandshakeBatchResult, HandshakeBatch>('POST /handshakes/batch', ({ body }) => ({
    items: body.toAppIds.map((toAppId, index) =>
      index === 0 ? { toAppId, handshakeId: 'id' } : { toAppId, refusalCode: 'app_at_capacity' },
    ),
  }));
  await selectApps('Trail Log', 'Pantry Pal');

  await user.press(screen.getByRole('button', { name: 'Send 2 offers' }));

  expect(await screen.findByText('1 offer sent')).toBeOnTheScreen();
  expect(
    screen.getByText('This app has all the testers and offers it can take.'),
  ).toBeOnTheScreen();
});

test.each<[string, Partial<SuggestedPartners>]>([
  ['You have enough testers', { items: [], missingTesterCount: 0 }],
  ['You can’t send more offers yet', { proposalAllowance: 0 }],
  ['No partners to suggest yet', { items: [] }],
])('explains an empty list with "%s"', async (expectedTitle, overrides) => {
  await renderPartners(overrides);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
