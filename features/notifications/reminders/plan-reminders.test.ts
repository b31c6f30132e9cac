import { buildAppSummary, buildAssignment } from '@/dev/http-fake';
import type { Assignment, Flag, SessionReport } from '@/shared/api';
import type { QueueItem } from '@/shared/offline-queue';

import { planReminders, type ReminderInputs } from './plan-reminders';

const NOW = new Date('2027-01-10T09:00:00Z');
const TODAY_AT_18 = '2027-01-10T18:00:00.000Z';
const TODAY_AT_20 = '2027-01-10T20:00:00.000Z';
const TOMORROW_AT_18 = '2027-01-11T18:00:00.000Z';
const MIDNIGHT = '2027-01-11T00:00:00Z';

function buildDueAssignment(overrides?: Partial<Assignment>): Assignment {
  const app = buildAppSummary({ name: 'Trail Log' });
  return buildAssignment({ app, todayEndsAt: MIDNIGHT, ...overrides });
}

function buildFlaggedAssignment(reason: Flag['reason']): Assignment {
  const assignment = buildDueAssignment({ state: 'flagged' });
  const times = { createdAt: '2027-01-10T08:00:00Z', dropAt: '2027-01-11T08:00:00Z' };
  const flag = { id: 'flag', assignmentId: assignment.id, reason, resolved: false, ...times };
  return { ...assignment, flag };
}

function buildQueuedSession({ id }: Assignment, overrides?: Partial<SessionReport>): QueueItem {
  const body = { id: 'session', assignmentId: id, openedAt: NOW.toISOString(), timeZone: 'UTC' };
  return {
    version: 1,
    id: 'item',
    sequence: 1,
    kind: 'session',
    appName: 'Trail Log',
    body: { ...body, installed: true, ...overrides },
  };
}

function planRemindersOfKind(
  kind: string,
  assignments: Assignment[],
  inputs?: Partial<ReminderInputs>,
) {
  const settings = { disabledCategories: [], dailyReminderHour: 18 };
  return planReminders({ assignments, queueItems: [], settings, now: NOW, ...inputs })
    .filter(({ payload }) => payload.id.includes(kind))
    .map(({ at, payload }) => ({ at: at.toISOString(), ...payload }));
}

describe('the daily reminder', () => {
  test('covers today and the next three days', () => {
    expect(planRemindersOfKind('daily', [buildDueAssignment()]).map(({ at }) => at)).toEqual([
      TODAY_AT_18,
      TOMORROW_AT_18,
      '2027-01-12T18:00:00.000Z',
      '2027-01-13T18:00:00.000Z',
    ]);
  });

  test('starts tomorrow when today is counted', () => {
    const [first] = planRemindersOfKind('daily', [buildDueAssignment({ isTodayCounted: true })]);

    expect(first?.at).toBe(TOMORROW_AT_18);
  });

  test('starts today when the cached counted day has ended', () => {
    const todayEndsAt = '2027-01-10T00:00:00Z';
    const [first] = planRemindersOfKind('daily', [
      buildDueAssignment({ isTodayCounted: true, todayEndsAt }),
    ]);

    expect(first?.at).toBe(TODAY_AT_18);
  });

  test('starts tomorrow when a Session of today is queued', () => {
    const assignment = buildDueAssignment();
    const [first] = planRemindersOfKind('daily', [assignment], {
      queueItems: [buildQueuedSession(assignment)],
    });

    expect(first?.at).toBe(TOMORROW_AT_18);
  });

  test('ignores a queued Session that found the app missing', () => {
    const assignment = buildDueAssignment();
    const queueItems = [buildQueuedSession(assignment, { installed: false })];

    expect(planRemindersOfKind('daily', [assignment], { queueItems })[0]?.at).toBe(TODAY_AT_18);
  });

  test('ignores a Session that the server refused', () => {
    const assignment = buildDueAssignment();
    const queueItems = [{ ...buildQueuedSession(assignment), refusal: { code: 'not_found' } }];

    expect(planRemindersOfKind('daily', [assignment], { queueItems })[0]?.at).toBe(TODAY_AT_18);
  });

  test('waits for the end of a pause', () => {
    const paused = buildDueAssignment({ isPaused: true, pausedUntil: '2027-01-11T12:00:00Z' });

    expect(planRemindersOfKind('daily', [paused])[0]?.at).toBe(TOMORROW_AT_18);
  });

  test('ends with the drop of a flagged assignment', () => {
    expect(planRemindersOfKind('daily', [buildFlaggedAssignment('inactive')])).toHaveLength(1);
  });

  test('is not planned before activation', () => {
    expect(planRemindersOfKind('daily', [buildDueAssignment({ state: 'pending_optin' })])).toEqual(
      [],
    );
  });

  test('counts only the apps that are due', () => {
    const counted = buildDueAssignment({ isTodayCounted: true });
    const [first] = planRemindersOfKind('daily', [
      buildDueAssignment(),
      buildDueAssignment(),
      counted,
    ]);

    expect(first?.body).toMatch(/^2 apps are waiting/);
  });
});

describe('the last warning', () => {
  test('comes 4 h before a flag and opens the assignment', () => {
    const assignment = buildDueAssignment({ inactiveFlagAt: MIDNIGHT });

    expect(planRemindersOfKind('flag', [assignment])).toMatchObject([
      { at: TODAY_AT_20, href: `/assignments/${assignment.id}` },
    ]);
  });

  test('is one notice for assignments with the same deadline', () => {
    const assignments = [1, 2].map(() => buildDueAssignment({ inactiveFlagAt: MIDNIGHT }));

    expect(planRemindersOfKind('flag', assignments)).toMatchObject([{ href: '/testing' }]);
  });

  test('before a flag is not planned after a queued Session', () => {
    const assignment = buildDueAssignment({ inactiveFlagAt: MIDNIGHT });
    const queueItems = [buildQueuedSession(assignment)];

    expect(planRemindersOfKind('flag', [assignment], { queueItems })).toEqual([]);
  });

  test('before a drop names the deadline', () => {
    expect(planRemindersOfKind('drop', [buildFlaggedAssignment('uninstalled')])).toMatchObject([
      { body: 'Open Trail Log from Dozen before 08:00 to stay in the test.' },
    ]);
  });

  test.each(['inactive', 'uninstalled'] as const)(
    'before a drop for %s is not planned after a queued Session',
    (reason) => {
      const assignment = buildFlaggedAssignment(reason);
      const queueItems = [buildQueuedSession(assignment)];

      expect(planRemindersOfKind('drop', [assignment], { queueItems })).toEqual([]);
    },
  );

  test('before a drop remains when the queued Session precedes the uninstall', () => {
    const assignment = buildFlaggedAssignment('uninstalled');
    const queueItems = [buildQueuedSession(assignment, { openedAt: '2027-01-10T07:00:00Z' })];

    expect(planRemindersOfKind('drop', [assignment], { queueItems })).toHaveLength(1);
  });

  test('before the opt-in deadline opens the setup steps', () => {
    const assignment = buildDueAssignment({ state: 'pending_optin', optInDeadlineAt: MIDNIGHT });

    expect(planRemindersOfKind('optIn', [assignment])).toMatchObject([
      { at: TODAY_AT_20, href: `/assignments/${assignment.id}/setup` },
    ]);
  });
});

test.each([
  ['daily', 'daily_reminder'],
  ['flag', 'deadlines'],
] as const)('plans no %s reminder while %s is disabled', (kind, category) => {
  const settings = { disabledCategories: [category], dailyReminderHour: 18 };
  const assignment = buildDueAssignment({ inactiveFlagAt: MIDNIGHT });

  expect(planRemindersOfKind(kind, [assignment], { settings })).toEqual([]);
});
