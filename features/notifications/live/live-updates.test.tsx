import { act, screen } from '@testing-library/react-native';

import { advanceTime, createHttpFake, renderApp, setAppState } from '@/dev/testing';

import {
  CLOSE_CODE_SUSPENDED,
  CLOSE_CODE_UNAUTHORIZED,
  COALESCING_INTERVAL_MS,
  openLiveConnection,
} from './live-connection';

const MINUTE_MS = 60_000;

async function renderConnectedApp() {
  const app = await renderApp('/inbox');
  await screen.findByText('Nothing here yet');
  const listOpenSockets = () => app.server.sockets.filter((socket) => socket.isOpen);
  const closeSocket = (code?: number) => act(async () => listOpenSockets()[0]?.close(code));
  const countInboxRequests = () => app.server.getRequests('GET /notifications').length;
  return { ...app, listOpenSockets, closeSocket, countInboxRequests };
}

test('sends the token as the first message, and not in the URL', async () => {
  const { server, getRuntime } = await renderConnectedApp();

  const token = getRuntime().auth.store.getState().session?.token;
  expect(server.sockets).toMatchObject([
    { url: 'wss://api.dozen.test/live', sentMessages: [JSON.stringify({ token })] },
  ]);
});

test('refetches once for a burst of events', async () => {
  const { server, countInboxRequests } = await renderConnectedApp();

  for (let count = 0; count < 5; count++) server.publish('notifications');
  await advanceTime(MINUTE_MS);

  expect(countInboxRequests()).toBe(2);
});

test('does not refetch the queries of another topic', async () => {
  const { server, countInboxRequests } = await renderConnectedApp();

  server.publish('reports');
  await advanceTime(COALESCING_INTERVAL_MS);

  expect(countInboxRequests()).toBe(1);
});

test('refetches every topic on resync', async () => {
  const { server, countInboxRequests } = await renderConnectedApp();

  server.publish('resync');
  await advanceTime(COALESCING_INTERVAL_MS);

  expect(countInboxRequests()).toBe(2);
});

test('refreshes the unread count on a notification event', async () => {
  const { server } = await renderConnectedApp();

  server.data.member.unreadNotificationCount = 3;
  server.publish('notifications');

  expect(await screen.findByText('3 unread')).toBeOnTheScreen();
});

test('reconnects after the socket is lost', async () => {
  const { closeSocket, listOpenSockets } = await renderConnectedApp();

  await closeSocket();
  await advanceTime(MINUTE_MS);

  expect(listOpenSockets()).toHaveLength(1);
});

test('doubles the reconnect delay up to 30 s', async () => {
  jest.useFakeTimers();
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  const server = createHttpFake();
  openLiveConnection({ services: server, token: 'token', onTopics() {}, onRefusal() {} });

  const delaysMs = Array.from({ length: 7 }, () => {
    const closeTimeMs = Date.now();
    server.sockets.at(-1)?.close();
    jest.advanceTimersToNextTimer();
    return Date.now() - closeTimeMs;
  });
  random.mockRestore();

  expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

test('closes the socket in the background', async () => {
  const { listOpenSockets } = await renderConnectedApp();

  await act(async () => setAppState('background'));
  await advanceTime(MINUTE_MS);

  expect(listOpenSockets()).toEqual([]);
});

test('opens one new socket on the return to the foreground', async () => {
  const { server, returnToForeground } = await renderConnectedApp();

  await returnToForeground();

  expect(server.sockets.map((socket) => socket.isOpen)).toEqual([false, true]);
});

test('closes the socket at sign-out', async () => {
  const { getRuntime, listOpenSockets } = await renderConnectedApp();

  await act(() => getRuntime().auth.signOut());
  await advanceTime(MINUTE_MS);

  expect(listOpenSockets()).toEqual([]);
});

test('does not reconnect with a token that the server refused', async () => {
  const { server, closeSocket } = await renderConnectedApp();

  await closeSocket(CLOSE_CODE_UNAUTHORIZED);
  await advanceTime(MINUTE_MS);

  expect(server.sockets).toHaveLength(1);
});

test('returns to sign-in when the auth session was revoked', async () => {
  const { server, closeSocket, getPathname } = await renderConnectedApp();

  server.refuse('GET /me', 401, 'unauthorized');
  await closeSocket(CLOSE_CODE_UNAUTHORIZED);
  await advanceTime(MINUTE_MS);

  expect(getPathname()).toBe('/sign-in');
});

test('shows the suspension notice when the member is suspended', async () => {
  const { server, closeSocket, getPathname } = await renderConnectedApp();

  server.data.member.status = 'suspended';
  await closeSocket(CLOSE_CODE_SUSPENDED);
  await advanceTime(MINUTE_MS);

  expect(getPathname()).toBe('/suspended');
});
