import { QueryObserver } from '@tanstack/react-query';

import { setAppState, startTestRuntime, type TestOptions } from '@/dev/testing';
import { updateMe } from '@/shared/api';

import { meQuery } from './account-queries';
import { watchForeground } from './runtime';

/** Starts the app in the foreground with one screen that shows the member. */
async function startForegroundRuntime(options?: TestOptions) {
  const environment = await startTestRuntime(options);
  const { runtime } = environment;
  const stopWatching = watchForeground(runtime);
  runtime.queryClient.mount();
  const observer = new QueryObserver(runtime.queryClient, meQuery);
  const unsubscribe = observer.subscribe(() => {});
  cleanUp = () => {
    unsubscribe();
    runtime.queryClient.unmount();
    stopWatching();
  };
  await jest.advanceTimersByTimeAsync(0);
  return { ...environment, observer };
}

let cleanUp: () => void;
afterEach(() => cleanUp());

test('a 5xx response marks the server as unreachable', async () => {
  const { runtime } = await startForegroundRuntime({
    setUp: (server) => server.refuse('GET /me', 503, 'service_unavailable'),
  });

  expect(runtime.connectivity.store.getState().isReachable).toBe(false);
});

test('refetches by itself when the server is back', async () => {
  const { server, observer } = await startForegroundRuntime();
  const restoreRoute = server.refuse('GET /me', 503, 'service_unavailable');
  await observer.refetch();

  restoreRoute();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(observer.getCurrentResult().status).toBe('success');
});

test('backs off while one route keeps failing', async () => {
  const { server } = await startForegroundRuntime({
    setUp: (fake) => fake.refuse('GET /me', 500, 'internal_error'),
  });

  await jest.advanceTimersByTimeAsync(60_000);

  // At 0, 2, 6, 14, 30 and 60 s.
  expect(server.getRequests('GET /me')).toHaveLength(6);
});

test('refetches as soon as the network is back', async () => {
  const { phone, observer } = await startForegroundRuntime({ phone: { isOffline: true } });

  phone.setState({ isOffline: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(observer.getCurrentResult().status).toBe('success');
});

test('refetches stale queries on return to the foreground', async () => {
  const { server } = await startForegroundRuntime();
  setAppState('background');
  await jest.advanceTimersByTimeAsync(60_000);

  setAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getRequests('GET /me')).toHaveLength(2);
});

test('a mutation fails at once when offline', async () => {
  const { runtime } = await startForegroundRuntime({ phone: { isOffline: true } });
  const { queryClient } = runtime;
  const mutation = queryClient
    .getMutationCache()
    .build(queryClient, { mutationFn: () => updateMe({}) });

  await expect(mutation.execute(undefined)).rejects.toThrow('Network Error');
});
