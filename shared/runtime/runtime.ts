import { focusManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { getConfig } from '@/shared/api';
import { configureHttpClient } from '@/shared/api/configure-http-client';
import { createOfflineQueue, type OfflineQueue } from '@/shared/offline-queue';
import type { Services } from '@/shared/services';

import { meQuery } from './account-queries';
import { createAuth, type Auth } from './auth';
import { createConnectivity, type Connectivity } from './connectivity';
import { createQueryClient } from './query-cache';
import { createServerClock, type ServerClock } from './server-clock';

/** The app's state outside React. The screens and the background task share one per process. */
export interface Runtime {
  services: Services;
  queryClient: QueryClient;
  serverClock: ServerClock;
  connectivity: Connectivity;
  queue: OfflineQueue;
  auth: Auth;
  /** Resolves once the clock, the auth session, the cache and the queue are read from storage. */
  restored: Promise<void>;
}

export function createRuntime(services: Services): Runtime {
  const queryClient = createQueryClient();
  const serverClock = createServerClock(services.clock);
  const queue = createOfflineQueue(services.fileStorage, queryClient);
  const auth = createAuth(services, queryClient, queue);
  const connectivity = createConnectivity({
    network: services.network,
    probe: getConfig,
    onRecovery: () => {
      void queue.flush();
      void queryClient.invalidateQueries();
    },
  });

  configureHttpClient({
    baseUrl: services.apiUrl,
    adapter: services.httpAdapter,
    getToken: () => auth.store.getState().session?.token,
    onServerTime: (serverTime) => void serverClock.synchronize(serverTime),
    onReachability: connectivity.reportReachability,
    onUnauthorized: () => void auth.endSession().then(auth.forgetDeletedMembers),
    // The member's `status` decides whether the suspension notice shows.
    onSuspended: () => void queryClient.invalidateQueries(meQuery, { cancelRefetch: false }),
  });

  // Unreadable storage leads to sign-in instead of leaving the splash screen up.
  const restored = serverClock.restore().then(auth.restore).catch(console.error);

  return { services, queryClient, serverClock, connectivity, queue, auth, restored };
}

/**
 * Sends the queue and refetches stale queries whenever the app comes to the foreground.
 * At the start, it also removes the data of accounts that were deleted meanwhile.
 */
export function watchForeground({ auth, connectivity, queue }: Runtime): () => void {
  const stopWatchingNetwork = connectivity.watch();
  const subscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void queue.flush();
  });
  void queue.flush();
  void auth.forgetDeletedMembers();

  return () => {
    stopWatchingNetwork();
    subscription.remove();
  };
}
