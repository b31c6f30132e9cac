import { useMutation, type QueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { invalidateTopics, type LiveTopic } from '@/shared/api';
import { meQuery, useAuthSession, useRuntime } from '@/shared/runtime';

import { showNewNotifications } from '../delivery';
import { openLiveConnection } from './live-connection';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function refetchChangedQueries(queryClient: QueryClient, topics: ReadonlySet<LiveTopic>) {
  // The member holds the unread count.
  return invalidateTopics(
    queryClient,
    topics.has('notifications') ? [...topics, 'me'] : [...topics],
  );
}

/** While in the foreground, refetches what the server reports as changed and shows notifications. */
export function useLiveUpdates(): void {
  const runtime = useRuntime();
  const token = useAuthSession()?.token;
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  // Not `useIsOffline`: one failing route would then reopen the socket and refetch in a loop.
  const isConnected = useStore(runtime.connectivity.store, (state) => state.isConnected);
  // A failed claim needs no handling: the next event or `resync` claims again.
  const { mutate: showNotifications } = useMutation({
    mutationFn: () => showNewNotifications(runtime),
  });

  useEffect(() => {
    if (!token || appState !== 'active' || !isConnected) return;
    return openLiveConnection({
      services: runtime.services,
      token,
      onTopics(topics) {
        void refetchChangedQueries(runtime.queryClient, topics);
        if (topics.has('notifications') || topics.has('resync')) showNotifications();
      },
      // The response leads to sign-in or to the suspension notice.
      onRefusal: () => void runtime.queryClient.invalidateQueries(meQuery),
    });
  }, [runtime, token, appState, isConnected, showNotifications]);
}
