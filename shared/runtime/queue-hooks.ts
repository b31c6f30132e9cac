import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isVisibleItem, type OfflineQueue, type QueueItem } from '@/shared/offline-queue';

import { useRuntime } from './runtime-provider';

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
