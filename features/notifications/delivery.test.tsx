import { act, screen, waitFor } from '@testing-library/react-native';

import {
  advanceTime,
  buildAssignment,
  buildNotification,
  renderApp,
  startTestRuntime,
  type HttpFake,
} from '@/dev/testing';
import type { Notification } from '@/shared/api';

import { showNewNotifications } from './delivery';

const SETTLE_MS = 1_000;

function deliverNotification(server: HttpFake, notification: Notification) {
  server.override('POST /notifications/deliveries', () => ({ items: [notification] }));
}

function buildTap(href: string, id = 'notification-id') {
  return { id, title: 'Title', body: 'Body', href };
}

test('registers the phone when it has the permission', async () => {
  const { server } = await renderApp('/inbox');
  await advanceTime(SETTLE_MS);

  expect(server.getRequests('POST /devices')).toMatchObject([
    { body: { token: 'fake-installation-token' } },
  ]);
});

test('registers the phone after the permission is granted in the system settings', async () => {
  const { server, phone, returnToForeground } = await renderApp('/inbox', {
    phone: { notificationPermission: 'denied' },
  });
  await advanceTime(SETTLE_MS);

  phone.setState({ notificationPermission: 'granted' });
  await returnToForeground();

  await waitFor(() => expect(server.getRequests('POST /devices')).toHaveLength(1));
});

test('shows a notification that arrives while the app is open', async () => {
  const { server, phone } = await renderApp('/inbox');
  await advanceTime(SETTLE_MS);

  deliverNotification(server, buildNotification());
  server.publish('notifications');
  await advanceTime(SETTLE_MS);

  expect(phone.getState().shownNotices).toMatchObject([{ title: 'New handshake offer' }]);
});

test('the background step shows a notification without screens', async () => {
  const { runtime, phone } = await startTestRuntime({
    setUp: (server) => deliverNotification(server, buildNotification({ type: 'draft_reminder' })),
  });

  await showNewNotifications(runtime);

  expect(phone.getState().shownNotices).toMatchObject([{ href: '/register' }]);
});

test('claims nothing without the permission', async () => {
  const { runtime, server } = await startTestRuntime({
    phone: { notificationPermission: 'denied' },
  });

  await showNewNotifications(runtime);

  expect(server.getRequests('POST /notifications/deliveries')).toEqual([]);
});

test('opens the screen of the tap that started the app', async () => {
  const { getPathname } = await renderApp('/', { phone: { pendingTap: buildTap('/credits') } });

  await waitFor(() => expect(getPathname()).toBe('/credits'));
});

test('opens a cold-start tap of an external-only member', async () => {
  const assignment = buildAssignment({ external: true });
  const href = `/assignments/${assignment.id}`;
  const { getPathname } = await renderApp('/', {
    member: { isExternalOnly: true },
    data: { assignments: [assignment] },
    phone: { pendingTap: buildTap(href) },
  });
  await advanceTime(SETTLE_MS);

  expect(getPathname()).toBe(href);
});

test.each(['/profile', '/inbox'])('opens a tab from a tap on %s', async (route) => {
  const { phone, getPathname } = await renderApp(route);

  await act(async () => phone.setState({ pendingTap: buildTap('/handshakes?box=incoming') }));

  await screen.findByText('No offers to answer');
  expect(getPathname()).toBe('/handshakes');
});

test('marks a tapped notification as read', async () => {
  const { server } = await renderApp('/', { phone: { pendingTap: buildTap('/credits') } });
  await advanceTime(SETTLE_MS);

  expect(server.getRequests('POST /notifications/read')).toMatchObject([
    { body: { ids: ['notification-id'] } },
  ]);
});

test('marks nothing as read for a local reminder', async () => {
  const pendingTap = buildTap('/testing', 'reminder:daily:2027-01-10');
  const { server } = await renderApp('/', { phone: { pendingTap } });
  await advanceTime(SETTLE_MS);

  expect(server.getRequests('POST /notifications/read')).toEqual([]);
});
