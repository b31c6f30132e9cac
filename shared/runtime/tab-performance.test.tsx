import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildApp,
  buildAppOverview,
  buildAppSummary,
  buildAssignment,
  buildHandshake,
  renderApp,
  type HttpFake,
  type TestOptions,
} from '@/dev/testing';

const SETTLE_MS = 1_000;
const LIST_LENGTH = 100;

const TABS = [
  { name: 'Discovery', route: '/', content: 'Trail Log' },
  { name: 'Handshakes', route: '/handshakes', content: 'Plant Clock' },
  { name: 'Testing', route: '/testing', content: 'Chord Drill' },
  { name: 'My App', route: '/my-app', content: 'Day 0 of 14' },
];

function buildTabData() {
  return {
    apps: [buildApp({ name: 'Trail Log' })],
    handshakes: [buildHandshake({ partnerApp: buildAppSummary({ name: 'Plant Clock' }) })],
    assignments: [buildAssignment({ app: buildAppSummary({ name: 'Chord Drill' }) })],
    overviews: [buildAppOverview()],
  };
}

/** From now on, the server records each read and answers none. */
function withholdResponses(server: HttpFake) {
  for (const path of ['/{a}', '/{a}/{b}', '/{a}/{b}/{c}'] as const) {
    server.override(`GET ${path}`, () => new Promise(() => {}));
  }
}

function listReadPaths(server: HttpFake): string[] {
  return server.requests.filter(({ method }) => method === 'GET').map(({ path }) => path);
}

/** Starts on Profile, so that the requests of the tab bar and the header are not counted. */
async function renderProfile(data: TestOptions['data'] = buildTabData()) {
  const app = await renderApp('/profile', { data });
  await advanceTime(SETTLE_MS);
  app.server.requests.length = 0;

  async function openTab(name: string) {
    await app.user.press(screen.getByRole('tab', { name: new RegExp(`^${name}`) }));
    await advanceTime(SETTLE_MS);
  }
  return { ...app, openTab };
}

test.each(TABS)('$name shows its cached data before any response', async ({ route, content }) => {
  const { server, restart } = await renderApp(route, { data: buildTabData() });
  await screen.findByText(content);

  withholdResponses(server);
  await restart(route);

  expect(await screen.findByText(content)).toBeOnTheScreen();
});

test.each(TABS)('$name loads with at most 2 requests', async ({ name, content }) => {
  const { server, openTab } = await renderProfile();

  await openTab(name);

  await screen.findByText(content);
  expect(listReadPaths(server).length).toBeLessThanOrEqual(2);
});

test.each(TABS)('an empty $name loads with at most 2 requests', async ({ name }) => {
  const { server, openTab } = await renderProfile({});

  await openTab(name);

  expect(listReadPaths(server).length).toBeLessThanOrEqual(2);
});

test.each([
  ['Discovery', ['/apps', '/draft']],
  ['Handshakes', ['/handshakes', '/replacement-offers']],
  ['Testing', ['/assignments', '/bugs']],
  ['My App', ['/me/apps', '/me/readiness']],
])('%s sends both requests before either is answered', async (name, expectedPaths) => {
  const { server, openTab } = await renderProfile();
  withholdResponses(server);

  await openTab(name);

  expect(listReadPaths(server).sort()).toEqual(expectedPaths);
});

describe('a list of 100 rows mounts only those near the viewport', () => {
  const names = Array.from({ length: LIST_LENGTH }, (_, index) => `Row ${index}`);
  const apps = names.map((name) => buildApp({ name }));

  test.each([
    ['/', 'GET /apps', apps],
    ['/handshakes', 'GET /handshakes', apps.map((partnerApp) => buildHandshake({ partnerApp }))],
    ['/testing', 'GET /assignments', apps.map((app) => buildAssignment({ app }))],
  ] as const)('at %s', async (route, pattern, items) => {
    await renderApp(route, {
      setUp: (server) => server.override(pattern, () => ({ items, nextCursor: null })),
    });

    await screen.findByText('Row 0');

    expect(screen.getAllByText(/^Row \d+$/).length).toBeLessThan(LIST_LENGTH / 2);
  });
});
