import type { FileStorage } from '@/shared/services';
import {
  getMemberKey,
  listStoredKeys,
  readStoredValue,
  removeStoredValue,
  writeStoredValue,
} from '@/shared/storage';

import { queueItemSchema, type QueueItem } from './queue-item';

function getItemKey(memberId: string, itemId: string): string {
  return getMemberKey(memberId, `queue:${itemId}`);
}

/** Skips a value that is not a valid item, and leaves it stored for the version that wrote it. */
export async function readItems(memberId: string): Promise<QueueItem[]> {
  const keys = await listStoredKeys(getItemKey(memberId, ''));
  const items = await Promise.all(keys.map((key) => readStoredValue(key, queueItemSchema)));
  return items.filter((item) => item !== undefined).sort(compareItems);
}

export function compareItems(first: QueueItem, second: QueueItem): number {
  return first.sequence - second.sequence;
}

export function writeItem(memberId: string, item: QueueItem): Promise<void> {
  return writeStoredValue(getItemKey(memberId, item.id), item);
}

export function deleteItemRecord(memberId: string, item: QueueItem): Promise<void> {
  return removeStoredValue(getItemKey(memberId, item.id));
}

/** Deletes the record and its images. */
export async function deleteItem(memberId: string, item: QueueItem, fileStorage: FileStorage) {
  await deleteItemRecord(memberId, item);
  if (item.kind === 'bugReport') await Promise.all(item.images.map(fileStorage.remove));
}
