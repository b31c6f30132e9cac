import type { Assignment, SessionReport } from '@/shared/api';
import { listQueuedSessions, type QueueItem } from '@/shared/offline-queue';

/** In the order of the Testing list. */
const TODAY_STATUSES = ['flagged', 'due', 'setup', 'paused', 'done', 'ended'] as const;

export type TodayStatus = (typeof TODAY_STATUSES)[number];

/** An assignment as the server last sent it, combined with the clock and the offline queue. */
export interface TodayItem {
  assignment: Assignment;
  status: TodayStatus;
  /** Today has a counted Session, or a queued one that is expected to count. */
  isOpenedToday: boolean;
  /** A Session of today, opened after any flag, waits in the offline queue. */
  hasQueuedSession: boolean;
}

function isEnded({ state }: Assignment): boolean {
  return state === 'dropped' || state === 'completed';
}

/** True after the tester's midnight, when `isTodayCounted` describes an earlier day. */
export function hasCachedDayEnded(assignment: Assignment, now: Date): boolean {
  return now >= new Date(assignment.todayEndsAt);
}

function isSessionOfToday({ openedAt, timeZone }: SessionReport, now: Date): boolean {
  const formatDay = (date: Date) => date.toLocaleDateString('en', { timeZone });
  return formatDay(new Date(openedAt)) === formatDay(now);
}

function findQueuedSession(assignment: Assignment, queueItems: QueueItem[], now: Date) {
  const flaggedAt = new Date(assignment.flag?.createdAt ?? 0);
  return listQueuedSessions(queueItems, assignment.id).find(
    (session) => isSessionOfToday(session, now) && new Date(session.openedAt) >= flaggedAt,
  );
}

function getTodayStatus(assignment: Assignment, isOpenedToday: boolean): TodayStatus {
  if (isEnded(assignment)) return 'ended';
  // The flag's deadline runs until the server has the Session, so a queued one does not hide it.
  if (assignment.state === 'flagged') return 'flagged';
  if (isOpenedToday) return 'done';
  if (assignment.state === 'pending_optin') return 'setup';
  return assignment.isPaused ? 'paused' : 'due';
}

export function createTodayItem(
  assignment: Assignment,
  queueItems: QueueItem[],
  now: Date,
): TodayItem {
  const hasQueuedSession = findQueuedSession(assignment, queueItems, now) !== undefined;
  const isCounted = assignment.isTodayCounted && !hasCachedDayEnded(assignment, now);
  const isOpenedToday = isCounted || (hasQueuedSession && assignment.optedIn);
  return {
    assignment,
    status: getTodayStatus(assignment, isOpenedToday),
    isOpenedToday,
    hasQueuedSession,
  };
}

/** Sorts by status, and the assignments to set up oldest first, whose deadline is the nearest. */
export function compareTodayItems(first: TodayItem, second: TodayItem): number {
  if (first.status === 'setup' && second.status === 'setup') {
    return Date.parse(first.assignment.createdAt) - Date.parse(second.assignment.createdAt);
  }
  return TODAY_STATUSES.indexOf(first.status) - TODAY_STATUSES.indexOf(second.status);
}

/** Whether the member still has to open the app today. */
export function isDue({ status, hasQueuedSession }: TodayItem): boolean {
  return status === 'due' || (status === 'flagged' && !hasQueuedSession);
}

/** Leaves out assignments that are paused or not set up, since nothing is due for them. */
export function countTodayItems(items: TodayItem[]) {
  const totalCount = items.filter(({ status }) => status !== 'setup' && status !== 'paused').length;
  const dueCount = items.filter(isDue).length;
  return { totalCount, dueCount, openedCount: totalCount - dueCount };
}
