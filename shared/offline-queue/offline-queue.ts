import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { getRetryAfterSeconds, invalidateTopics } from '@/shared/api';
import type { FileStorage } from '@/shared/services';

import { QUEUE_ITEM_VERSION, type QueueEntry, type QueueItem } from './queue-item';
import { compareItems, deleteItem, deleteItemRecord, readItems, writeItem } from './queue-storage';
import { getRefusal, listOutdatedTopics, sendItem } from './send-item';

interface QueueOwner {
  memberId: string;
  token: string;
}

type Lane = 'activity' | 'feedback';

/**
 * Items keep their order within a lane. Deadlines depend on activity, so it never waits for an
 * upload in the other lane.
 */
const LANES: Record<QueueItem['kind'], Lane> = {
  session: 'activity',
  installCheck: 'activity',
  bugReport: 'feedback',
  featureTick: 'feedback',
};

export type OfflineQueue = ReturnType<typeof createOfflineQueue>;

/**
 * Requests that must reach the server even if the phone is offline or the app is killed.
 * An item leaves only after a 2xx response or when the member discards it.
 */
export function createOfflineQueue(fileStorage: FileStorage, queryClient: QueryClient) {
  const store = createStore<{ items: QueueItem[] }>(() => ({ items: [] }));
  let currentOwner: QueueOwner | null = null;
  let lastSequence = 0;
  const lastFlushes = { activity: Promise.resolve(), feedback: Promise.resolve() };
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function requireOwner(): QueueOwner {
    if (!currentOwner) throw new Error('The offline queue is closed: no member is signed in.');
    return currentOwner;
  }

  function findItem(itemId: string): QueueItem | undefined {
    return store.getState().items.find((item) => item.id === itemId);
  }

  function removeFromStore(removedItems: QueueItem[]) {
    const removedIds = removedItems.map((item) => item.id);
    store.setState(({ items }) => ({ items: items.filter(({ id }) => !removedIds.includes(id)) }));
  }

  async function saveItem(owner: QueueOwner, item: QueueItem) {
    await writeItem(owner.memberId, item);
    if (owner !== currentOwner) return;
    store.setState(({ items }) => ({
      items: [...items.filter(({ id }) => id !== item.id), item].sort(compareItems),
    }));
  }

  async function deliverItem(owner: QueueOwner, item: QueueItem) {
    try {
      await sendItem(item, owner.token, fileStorage);
    } catch (error) {
      const refusal = getRefusal(error);
      if (refusal) {
        await saveItem(owner, { ...item, refusal });
        return 'refused';
      }
      scheduleRetry(getRetryAfterSeconds(error));
      return 'postponed';
    }
    await deleteItem(owner.memberId, item, fileStorage);
    return 'sent';
  }

  /** Only a 429 needs a timer. The runtime flushes when the server is reachable again. */
  function scheduleRetry(delaySeconds: number | undefined) {
    if (delaySeconds === undefined) return;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(flush, delaySeconds * 1000);
  }

  async function sendPendingItems(lane: Lane) {
    const owner = currentOwner;
    if (!owner) return;
    const sentItems: QueueItem[] = [];

    for (const item of store.getState().items) {
      if (owner !== currentOwner) break;
      if (LANES[item.kind] !== lane || item.refusal || !findItem(item.id)) continue;

      const outcome = await deliverItem(owner, item);
      if (outcome === 'postponed') break;
      if (outcome === 'sent') sentItems.push(item);
    }

    // Sent items stay visible until the refetch ends, so that no screen shows the old state between.
    await invalidateTopics(queryClient, sentItems.flatMap(listOutdatedTopics));
    removeFromStore(sentItems);
  }

  /** The flushes of one lane run one after another, and never reject. */
  function flushLane(lane: Lane): Promise<void> {
    lastFlushes[lane] = lastFlushes[lane].then(() => sendPendingItems(lane)).catch(console.error);
    return lastFlushes[lane];
  }

  /** Sends the pending items of each lane until one is postponed. */
  async function flush(): Promise<void> {
    // The server refuses feedback on a dropped assignment until late Sessions have reinstated it.
    await flushLane('activity');
    await flushLane('feedback');
  }

  async function persistImages(entry: QueueEntry): Promise<QueueEntry> {
    if (entry.kind !== 'bugReport') return entry;
    return { ...entry, images: await Promise.all(entry.images.map(fileStorage.persist)) };
  }

  return {
    store,
    flush,

    /** Resolves once the item and copies of its images are stored. Sending starts after that. */
    async enqueue(entry: QueueEntry): Promise<QueueItem> {
      const owner = requireOwner();
      const sequence = ++lastSequence;
      const item: QueueItem = {
        ...(await persistImages(entry)),
        version: QUEUE_ITEM_VERSION,
        id: randomUUID(),
        sequence,
      };
      await saveItem(owner, item);
      void flush();
      return item;
    },

    async retry(itemId: string): Promise<void> {
      const item = findItem(itemId);
      if (item?.refusal) await saveItem(requireOwner(), { ...item, refusal: undefined });
      await flush();
    },

    async discard(itemId: string): Promise<void> {
      const item = findItem(itemId);
      if (!item) return;
      await deleteItem(requireOwner().memberId, item, fileStorage);
      removeFromStore([item]);
    },

    /** Removes a refused report that the member wants to edit. Its images now belong to the caller. */
    async withdraw(itemId: string): Promise<void> {
      const item = findItem(itemId);
      if (!item?.refusal) return;
      await deleteItemRecord(requireOwner().memberId, item);
      removeFromStore([item]);
    },

    async open(owner: QueueOwner): Promise<void> {
      const items = await readItems(owner.memberId);
      currentOwner = owner;
      lastSequence = items.at(-1)?.sequence ?? 0;
      store.setState({ items });
    },

    close(): void {
      currentOwner = null;
      clearTimeout(retryTimer);
      store.setState({ items: [] });
    },
  };
}
