import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildApp,
  buildAssignment,
  buildMemberSummary,
  buildOwnApp,
  renderApp,
} from '@/dev/testing';

import { SEARCH_DELAY_MS } from './discovery-screen';

const EMPTY_MESSAGE = 'No apps need testers yet — register yours';

test('leads from an empty list to Register App', async () => {
  const { user, getPathname } = await renderApp('/');

  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Register App' }));

  expect(getPathname()).toBe('/register');
});

test('shows an app’s owner, tester count and day count', async () => {
  const owner = buildMemberSummary({ displayName: 'Mara', rank: 2, completedTestCount: 3 });
  await renderApp('/', { data: { apps: [buildApp({ owner, testerCount: 9, dayNumber: 6 })] } });

  const card = await screen.findByRole('button', { name: /Tide Notes/ });

  expect(card).toHaveTextContent(/Mara · Rank #2 · Finished 3\/4.*9\/12 testers.*Day 6\/14/);
});

test('marks the own app and a boosted app', async () => {
  await renderApp('/', { data: { apps: [buildApp({ isBoosted: true }), buildOwnApp()] } });

  expect(await screen.findByRole('button', { name: /Tide Notes/ })).toHaveTextContent(/Boosted/);
  expect(screen.getByRole('button', { name: /Fern Budget/ })).toHaveTextContent(/Your app/);
});

test('marks an app that the member already tests', async () => {
  const app = buildApp();
  await renderApp('/', { data: { apps: [app], assignments: [buildAssignment({ app })] } });

  expect(await screen.findByText('You test it')).toBeOnTheScreen();
});

test.each(['<b>hi</b>', '{{count}}', '$t(title)'])('shows the name %s as typed', async (name) => {
  await renderApp('/', { data: { apps: [buildApp({ name })] } });

  expect(await screen.findByText(name)).toBeOnTheScreen();
});

test('requests only apps that need testers while that filter is on', async () => {
  const { user, server } = await renderApp('/', { data: { apps: [buildApp()] } });

  await user.press(await screen.findByRole('checkbox', { name: 'Needs testers' }));

  const filters = server.getRequests('GET /apps').map(({ query }) => query.needsTesters);
  expect(filters).toEqual([undefined, true]);
});

test('sends one trimmed search after the member stops typing', async () => {
  const { user, server } = await renderApp('/', { data: { apps: [buildApp()] } });

  await user.type(await screen.findByLabelText('Search apps'), ' tide ');
  await advanceTime(SEARCH_DELAY_MS);

  const searches = server.getRequests('GET /apps').map(({ query }) => query.query);
  expect(searches).toEqual([undefined, 'tide']);
});

test('returns from a search without results to all apps', async () => {
  const { user, server } = await renderApp('/', { data: { apps: [buildApp()] } });
  await screen.findByText('Tide Notes');
  server.data.apps = [];
  await user.type(screen.getByLabelText('Search apps'), 'weather');
  await screen.findByText('No apps match “weather”');

  await user.press(screen.getByRole('button', { name: 'Show all apps' }));

  expect(await screen.findByText('Tide Notes')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  const apps = Array.from({ length: 21 }, (_, index) => buildApp({ name: `App ${index}` }));
  const { server } = await renderApp('/', { data: { apps } });

  fireEvent(await screen.findByText('App 0'), 'endReached');
  await advanceTime(0);

  expect(server.getRequests('GET /apps').at(-1)?.query.cursor).toBe('20');
});

test('lets a member who sees only their own app invite a developer', async () => {
  const { user, phone } = await renderApp('/', { data: { apps: [buildOwnApp()] } });

  await user.press(await screen.findByRole('button', { name: 'Invite a developer' }));

  expect(phone.getState().sharedMessages).toEqual([expect.stringContaining('play.google.com')]);
});

test('offers no invitation once another member has an app', async () => {
  await renderApp('/', { data: { apps: [buildOwnApp(), buildApp()] } });
  await screen.findByText('Tide Notes');

  expect(screen.queryByText('Invite a developer')).not.toBeOnTheScreen();
});

test('shows the cached list after an offline restart', async () => {
  const { setOffline, restart } = await renderApp('/', { data: { apps: [buildApp()] } });
  await screen.findByText('Tide Notes');

  await setOffline(true);
  await restart();

  expect(await screen.findByText('Tide Notes')).toBeOnTheScreen();
});

test('loads the list on a retry after a failure', async () => {
  let restoreRoute = () => {};
  const { user } = await renderApp('/', {
    data: { apps: [buildApp()] },
    setUp: (server) => (restoreRoute = server.refuse('GET /apps', 429, 'rate_limited')),
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  restoreRoute();
  await user.press(retryButton);

  expect(await screen.findByText('Tide Notes')).toBeOnTheScreen();
});
