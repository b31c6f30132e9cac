import { act, screen } from '@testing-library/react-native';

import type { PhoneStore } from '@/dev/fakes';
import {
  advanceTime,
  buildAssignment,
  renderApp,
  startTestRuntime,
  type HttpFake,
} from '@/dev/testing';

import { refreshReminders } from './refresh-reminders';

const SETTLE_MS = 1_000;
const HOUR_MS = 60 * 60_000;
const TODAY_AT_18 = '2027-01-10T18:00:00.000Z';
const WARNING_TIME = '2027-01-10T20:00:00.000Z';
const MIDNIGHT = '2027-01-11T00:00:00Z';

/** At 09:00 on the last day before an assignment is flagged. */
function setUp(server: HttpFake) {
  jest.setSystemTime(new Date('2027-01-10T09:00:00Z'));
  server.data.assignments = [buildAssignment({ todayEndsAt: MIDNIGHT, inactiveFlagAt: MIDNIGHT })];
}

function listScheduledTimes(phone: PhoneStore): string[] {
  return phone.getState().scheduledNotices.map(({ at }) => at);
}

async function renderScheduledApp(route: string, phone = {}) {
  const app = await renderApp(route, { setUp, phone });
  await advanceTime(SETTLE_MS);
  return app;
}

test('schedules the daily reminder and the last warning', async () => {
  const { phone } = await renderScheduledApp('/inbox');

  expect(listScheduledTimes(phone)).toEqual(expect.arrayContaining([TODAY_AT_18, WARNING_TIME]));
});

test('schedules on the clock of a phone that is an hour ahead', async () => {
  const { phone } = await renderScheduledApp('/inbox', { clockOffsetMs: HOUR_MS });

  expect(listScheduledTimes(phone)).toContain('2027-01-10T21:00:00.000Z');
});

test('cancels the reminders of today when a Session is queued offline', async () => {
  const { phone, user, setOffline } = await renderScheduledApp('/testing');
  await setOffline(true);

  await user.press(screen.getByRole('button', { name: /Open app/ }));
  await advanceTime(SETTLE_MS);

  expect(listScheduledTimes(phone).sort()[0]).toBe('2027-01-11T18:00:00.000Z');
});

test('moves the daily reminder to a newly chosen hour', async () => {
  const { phone, user } = await renderScheduledApp('/settings/notifications');

  await user.press(screen.getByRole('button', { name: /Reminder time/ }));
  await user.press(screen.getByRole('radio', { name: '21:00' }));
  await advanceTime(SETTLE_MS);

  expect(listScheduledTimes(phone)).toContain('2027-01-10T21:00:00.000Z');
  expect(listScheduledTimes(phone)).not.toContain(TODAY_AT_18);
});

test('schedules nothing without the permission', async () => {
  const { phone } = await renderScheduledApp('/inbox', { notificationPermission: 'denied' });

  expect(listScheduledTimes(phone)).toEqual([]);
});

test('cancels every reminder at sign-out', async () => {
  const { phone, getRuntime } = await renderScheduledApp('/inbox');

  await act(() => getRuntime().auth.signOut());
  await advanceTime(SETTLE_MS);

  expect(listScheduledTimes(phone)).toEqual([]);
});

test('cancels every reminder on a suspension', async () => {
  const { phone, server } = await renderScheduledApp('/inbox');

  server.data.member.status = 'suspended';
  server.publish('me');
  await advanceTime(SETTLE_MS);
  await advanceTime(SETTLE_MS);

  expect(listScheduledTimes(phone)).toEqual([]);
});

test('the background step schedules without screens', async () => {
  const { runtime, phone } = await startTestRuntime({ setUp });

  await refreshReminders(runtime);

  expect(listScheduledTimes(phone)).toContain(TODAY_AT_18);
});
