import { useEffect, useEffectEvent, useReducer } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isVisibleItem, type OfflineQueue, type QueueItem } from '@/shared/offline-queue';

import { useRuntime } from './runtime-provider';
import type { ServerClock } from './server-clock';

const CLOCK_TICK_MS = 30_000;

export function useIsOffline(): boolean {
  return useStore(
    useRuntime().connectivity.store,
    (state) => !state.isConnected || !state.isReachable,
  );
}

export function useOfflineQueue(): OfflineQueue {
  return useRuntime().queue;
}

/** The unsent items that the member sees, oldest first. A refused one has a `refusal`. */
export function useQueueItems(): QueueItem[] {
  return useStore(
    useOfflineQueue().store,
    useShallow((state) => state.items.filter(isVisibleItem)),
  );
}

export function useServerClock(): ServerClock {
  return useRuntime().serverClock;
}

/** Calls `onForeground` each time the app returns to the foreground, but not on mount. */
export function useOnForeground(onForeground: () => void): void {
  const handleForeground = useEffectEvent(onForeground);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') handleForeground();
    });
    return () => subscription.remove();
  }, []);
}

/** The corrected time. The component renders again twice a minute and in the foreground. */
export function useNow(): Date {
  const [, tick] = useReducer((tickCount: number) => tickCount + 1, 0);
  useOnForeground(tick);
  useEffect(() => {
    const timer = setInterval(tick, CLOCK_TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return useServerClock().now();
}
