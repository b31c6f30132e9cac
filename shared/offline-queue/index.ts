export * from './offline-queue';
export * from './queue-filters';
export type { QueueEntry, QueueItem } from './queue-item';
