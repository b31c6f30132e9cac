import { buildAssignment, buildFlag } from '@/dev/http-fake';
import type { Assignment, SessionReport } from '@/shared/api';
import type { QueueItem } from '@/shared/offline-queue';

import { createTodayItem } from './today';

const NOW = new Date('2027-01-10T10:30:00Z');

function buildQueuedSession(assignment: Assignment, overrides?: Partial<SessionReport>): QueueItem {
  const body = {
    id: 'session-id',
    assignmentId: assignment.id,
    openedAt: '2027-01-10T09:30:00Z',
    timeZone: 'UTC',
    installed: true,
    ...overrides,
  };
  return { kind: 'session', version: 1, id: 'item-id', sequence: 1, appName: 'Tide Notes', body };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test.each([
  ['UTC', 'done'],
  ['Asia/Kathmandu', 'done'],
  ['Pacific/Kiritimati', 'due'],
])('a Session queued an hour ago in %s leaves the assignment %s', (timeZone, expectedStatus) => {
  const assignment = buildAssignment();

  const item = createTodayItem(assignment, [buildQueuedSession(assignment, { timeZone })], NOW);

  expect(item.status).toBe(expectedStatus);
});

test('a refused Session leaves the assignment due', () => {
  const assignment = buildAssignment();
  const refusedSession = { ...buildQueuedSession(assignment), refusal: { code: 'not_found' } };

  expect(createTodayItem(assignment, [refusedSession], NOW).status).toBe('due');
});

test('a queued Session does not finish the setup before "I opted in"', () => {
  const assignment = buildAssignment({ state: 'pending_optin', optedIn: false });

  expect(createTodayItem(assignment, [buildQueuedSession(assignment)], NOW).status).toBe('setup');
});

test('a Session queued before a flag does not count as queued for it', () => {
  const flag = buildFlag({ createdAt: '2027-01-10T10:00:00Z' });
  const assignment = buildAssignment({ state: 'flagged', flag });

  const item = createTodayItem(assignment, [buildQueuedSession(assignment)], NOW);

  expect(item.hasQueuedSession).toBe(false);
});
