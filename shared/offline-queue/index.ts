export * from './offline-queue';
export type { BugReportFields, QueueEntry, QueueItem } from './queue-item';
