export * from './offline-queue';
export * from './queue-filters';
export type { BugReportFields, QueueEntry, QueueItem } from './queue-item';
