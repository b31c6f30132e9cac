import { buildNotification } from '@/dev/http-fake';
import { NotificationType, type Notification } from '@/shared/api';

import { describeNotification } from './describe-notification';

const NOW = new Date('2027-01-10T09:00:00Z');

function describeBuiltNotification(overrides: Partial<Notification>, isExternalOnly = false) {
  return describeNotification(buildNotification(overrides), { now: NOW, isExternalOnly });
}

test.each(Object.values(NotificationType))('%s has a title, a sentence and a route', (type) => {
  const { title, body, href } = describeBuiltNotification({ type, amount: 11 });

  expect(`${title} ${body} ${href}`).not.toMatch(/types\.|\{\{|undefined/);
});

test.each([
  ['handshake_received', '/handshakes/target'],
  ['tester_joined', '/my-apps/app/testers'],
  ['tester_dropped', '/assignments/target'],
  ['test_started', '/my-app?appId=app'],
  ['new_round_offered', '/assignments/target'],
  ['message_received', '/assignments/target/thread'],
  ['name_removed', '/settings/profile'],
  ['app_content_removed', '/my-apps/app/edit'],
  ['report_removed', '/reports?assignmentId=target'],
  ['message_removed', '/assignments/target/thread'],
  ['moderation_case_opened', '/admin/cases/target'],
] as const)('%s opens %s', (type, expectedHref) => {
  expect(describeBuiltNotification({ type, appId: 'app', targetId: 'target' }).href).toBe(
    expectedHref,
  );
});

test('writes a midnight deadline as the last minute of the day before', () => {
  const { body } = describeBuiltNotification({
    type: 'assignment_flagged',
    deadlineAt: '2027-01-11T00:00:00Z',
  });

  expect(body).toBe('Open Trail Log from Dozen by 10 January, 23:59 to stay in the test.');
});

test('replaces the empty names of a deleted member and app', () => {
  const { body } = describeBuiltNotification({
    type: 'tester_dropped',
    actorName: '',
    appName: '',
  });

  expect(body).toBe('A former member is no longer testing a deleted app.');
});

test.each(['<b>hi</b>', '{{count}}', '{{app}}', '$t(x)', '100%_done', "O'Brien"])(
  'keeps the name %s as typed',
  (actorName) => {
    const { body } = describeBuiltNotification({ type: 'tester_joined', actorName });

    expect(body).toBe(`${actorName} started testing Trail Log.`);
  },
);

test('names the credits that a drop took', () => {
  expect(describeBuiltNotification({ type: 'assignment_dropped', amount: 6 }).body).toContain(
    '6 credits',
  );
});

test('names no credits after a drop without a penalty', () => {
  expect(describeBuiltNotification({ type: 'assignment_dropped' }).body).not.toContain('credit');
});

test('names no credits to an external-only member', () => {
  const { body } = describeBuiltNotification({ type: 'assignment_completed', amount: 5 }, true);

  expect(body).not.toContain('credit');
});
