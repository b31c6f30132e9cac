import type { SessionReport } from '@/shared/api';

import type { QueueItem } from './queue-item';

/** A pending installed check is hidden: the member did not make it, and the next one replaces it. */
export function isVisibleItem(item: QueueItem): boolean {
  return item.kind !== 'installCheck' || item.refusal !== undefined;
}

/** The assignment's unsent Sessions that will count once they reach the server. */
export function listQueuedSessions(items: QueueItem[], assignmentId: string): SessionReport[] {
  return items
    .flatMap((item) => (item.kind === 'session' && !item.refusal ? [item.body] : []))
    .filter((session) => session.installed && session.assignmentId === assignmentId);
}
