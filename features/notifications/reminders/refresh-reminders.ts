import { fetchOpenAssignments } from '@/features/testing';
import type { Runtime } from '@/shared/runtime';

import { notificationSettingsQuery } from '../queries';
import { scheduleReminders } from './schedule-reminders';

/** A background step: moves the schedule forward on days when Dozen is not opened. */
export async function refreshReminders(runtime: Runtime): Promise<void> {
  const { services, queryClient } = runtime;
  if ((await services.push.getPermission()) !== 'granted') return;
  const [assignments, settings] = await Promise.all([
    fetchOpenAssignments(queryClient),
    queryClient.fetchQuery(notificationSettingsQuery),
  ]);
  await scheduleReminders(runtime, assignments, settings);
}
