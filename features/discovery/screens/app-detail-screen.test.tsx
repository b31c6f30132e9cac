import { screen } from '@testing-library/react-native';

import { buildApp, buildHandshake, buildMemberSummary, renderApp } from '@/dev/testing';
import type { App, AppDetail } from '@/shared/api';

function buildDetail(overrides: Partial<AppDetail>): AppDetail {
  return { testers: [], countries: [], ...overrides };
}

function renderAppDetail(overrides?: Partial<App>) {
  const app = buildApp(overrides);
  return renderApp(`/apps/${app.id}`, { data: { apps: [app] } });
}

test('shows the description, the status and the testers', async () => {
  const testers = [buildMemberSummary({ displayName: 'Wen' })];
  await renderAppDetail({ description: 'Tide tables.', detail: buildDetail({ testers }) });

  expect(await screen.findByText('Tide tables.')).toBeOnTheScreen();
  expect(screen.getByText('Recruiting')).toBeOnTheScreen();
  expect(screen.getByText('Wen')).toBeOnTheScreen();
});

test('shows the price, the countries and the minimum Android version', async () => {
  const detail = buildDetail({ countries: ['FR', 'DE'], minApiLevel: 29 });
  await renderAppDetail({ price: '2.99 USD', detail });

  expect(await screen.findByText('2.99 USD')).toBeOnTheScreen();
  expect(screen.getByText('France, Germany')).toBeOnTheScreen();
  expect(screen.getByText('Android 10 or later')).toBeOnTheScreen();
});

test.each<[string, Partial<App>]>([
  ['This is your own app.', { isOwn: true }],
  ['You already test this app.', { detail: buildDetail({ assignmentId: 'assignment-id' }) }],
  [
    'This app needs a newer Android version than your phone has.',
    { detail: buildDetail({ offerRefusalCode: 'android_version_mismatch' }) },
  ],
])('disables the offer with the reason "%s"', async (reason, overrides) => {
  await renderAppDetail(overrides);

  expect(await screen.findByRole('button', { name: 'Offer handshake' })).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('opens a pending handshake instead of offering a second one', async () => {
  const { id: handshakeId } = buildHandshake();
  const { user, getPathname } = await renderAppDetail({ detail: buildDetail({ handshakeId }) });

  await user.press(await screen.findByRole('button', { name: 'View pending handshake' }));

  expect(getPathname()).toBe(`/handshakes/${handshakeId}`);
});

test('says that an unknown app is unavailable', async () => {
  await renderApp(`/apps/${buildApp().id}`);

  expect(await screen.findByText('This app is no longer available')).toBeOnTheScreen();
});

test.each([
  ['75%', { completedTestCount: 3, endedTestCount: 4 }],
  ['None yet', { completedTestCount: 0, endedTestCount: 0 }],
])('leads to the developer’s profile, whose completion rate is %s', async (expected, counts) => {
  const owner = buildMemberSummary({ displayName: 'Mara', ...counts });
  const { user } = await renderAppDetail({ owner });

  await user.press(await screen.findByRole('button', { name: /Mara/ }));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('shows what Discovery has cached of an app while offline', async () => {
  const apps = [buildApp({ description: 'Tide tables.' })];
  const { user, setOffline } = await renderApp('/', { data: { apps } });
  const card = await screen.findByRole('button', { name: /Tide Notes/ });
  await setOffline(true);

  await user.press(card);

  expect(await screen.findByText('Tide tables.')).toBeOnTheScreen();
});
