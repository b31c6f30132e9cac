import type { Assignment, NotificationSettings, SessionReport } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { createFormatters } from '@/shared/i18n/formatters';
import { listQueuedSessions, type QueueItem } from '@/shared/offline-queue';
import type { NoticePayload } from '@/shared/services';

import { buildHref } from '../destinations';

const REMINDER_ID_PREFIX = 'reminder:';

/** A flag for inactivity falls on midnight, so its warning comes at 20:00. */
const WARNING_LEAD_MS = 4 * 60 * 60_000;

/** Today and the days up to the drop of a tester who does not open Dozen again. */
const PLANNED_DAY_COUNT = 4;

type WarningKind = 'flag' | 'drop' | 'optIn';

export interface Reminder {
  /** On the server's clock. It can be in the past. */
  at: Date;
  payload: NoticePayload;
}

export interface ReminderInputs {
  /** The member's open assignments. They can be days old on a phone without a connection. */
  assignments: Assignment[];
  queueItems: QueueItem[];
  settings: NotificationSettings;
  now: Date;
}

/** One assignment's reason for a reminder. */
interface ReminderTrigger {
  kind: 'daily' | WarningKind;
  /** The reminder's time for `daily`, and the deadline for a warning. */
  time: Date;
  assignment: Assignment;
}

export function isReminderId(id: string): boolean {
  return id.startsWith(REMINDER_ID_PREFIX);
}

/** The next deadline, unless one of the queued `sessions` meets it. */
function findDeadline(assignment: Assignment, sessions: SessionReport[]) {
  const { flag, inactiveFlagAt, optInDeadlineAt, optedIn } = assignment;
  const hasSession = sessions.length > 0;

  function createDeadline(kind: WarningKind, time: string | undefined, isMet: boolean) {
    return time && !isMet ? { kind, time: new Date(time), assignment } : undefined;
  }

  if (assignment.state === 'pending_optin') {
    return createDeadline('optIn', optInDeadlineAt, optedIn && hasSession);
  }
  if (assignment.state === 'active' || !flag) {
    return createDeadline('flag', inactiveFlagAt, hasSession);
  }
  if (flag.reason === 'inactive') {
    return createDeadline('drop', flag.dropAt, hasSession || assignment.isPaused);
  }
  const isReinstalled = sessions.some(
    ({ openedAt }) => new Date(openedAt) > new Date(flag.createdAt),
  );
  return createDeadline('drop', flag.dropAt, isReinstalled);
}

function isSessionDue(assignment: Assignment, sessions: SessionReport[], time: Date): boolean {
  const { state, isPaused, pausedUntil, isTodayCounted, todayEndsAt } = assignment;
  if (state === 'pending_optin') return false;
  if (isPaused && (!pausedUntil || time < new Date(pausedUntil))) return false;
  if (isTodayCounted && time < new Date(todayEndsAt)) return false;
  return !sessions.some(
    ({ openedAt }) => new Date(openedAt).toDateString() === time.toDateString(),
  );
}

function listTriggers(assignment: Assignment, inputs: ReminderInputs): ReminderTrigger[] {
  const { queueItems, settings, now } = inputs;
  const sessions = listQueuedSessions(queueItems, assignment.id);
  const deadline = findDeadline(assignment, sessions);
  const triggers: ReminderTrigger[] = [];

  if (deadline && !settings.disabledCategories.includes('deadlines')) triggers.push(deadline);
  if (settings.disabledCategories.includes('daily_reminder')) return triggers;

  for (let dayIndex = 0; dayIndex < PLANNED_DAY_COUNT; dayIndex++) {
    const day = now.getDate() + dayIndex;
    const time = new Date(now.getFullYear(), now.getMonth(), day, settings.dailyReminderHour);
    if (deadline?.kind === 'drop' && time >= deadline.time) break;
    if (isSessionDue(assignment, sessions, time)) {
      triggers.push({ kind: 'daily', time, assignment });
    }
  }
  return triggers;
}

function getReminderId({ kind, time }: ReminderTrigger): string {
  return `${REMINDER_ID_PREFIX}${kind}:${time.toISOString()}`;
}

function createReminder(trigger: ReminderTrigger, appCount: number, now: Date): Reminder {
  const t = i18n.getFixedT(null, 'notifications');
  const { kind, time, assignment } = trigger;
  const isAboutOneDeadline = kind !== 'daily' && appCount === 1;
  const destination = kind === 'optIn' ? 'setup' : 'assignment';
  return {
    at: kind === 'daily' ? time : new Date(time.getTime() - WARNING_LEAD_MS),
    payload: {
      id: getReminderId(trigger),
      title: t(`reminders.${kind}.title`),
      body: t(`reminders.${kind}.body`, {
        count: appCount,
        app: assignment.app.name,
        time: createFormatters(i18n.t, now).formatTime(time),
      }),
      href: buildHref(isAboutOneDeadline ? destination : 'testing', { targetId: assignment.id }),
    },
  };
}

/** The daily reminders and last warnings. Assignments with the same kind and time share one. */
export function planReminders(inputs: ReminderInputs): Reminder[] {
  const groups = new Map<string, { trigger: ReminderTrigger; appCount: number }>();
  for (const trigger of inputs.assignments.flatMap((item) => listTriggers(item, inputs))) {
    const id = getReminderId(trigger);
    groups.set(id, { trigger, appCount: (groups.get(id)?.appCount ?? 0) + 1 });
  }
  return [...groups.values()].map(({ trigger, appCount }) =>
    createReminder(trigger, appCount, inputs.now),
  );
}
