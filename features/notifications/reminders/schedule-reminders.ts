import type { Assignment, NotificationSettings } from '@/shared/api';
import type { Runtime } from '@/shared/runtime';

import { isReminderId, planReminders, type Reminder } from './plan-reminders';

const lastUpdates = new WeakMap<Runtime, Promise<unknown>>();

/** Updates run one after another. One that outlives its auth session schedules nothing more. */
function replaceSchedule(runtime: Runtime, reminders: Reminder[]): Promise<void> {
  const { services, serverClock, auth } = runtime;
  const { session } = auth.store.getState();

  async function updateSchedule() {
    // A reminder whose time has passed is kept while it is planned: Android may deliver it late.
    const plannedIds = new Set(reminders.map(({ payload }) => payload.id));
    const scheduledIds = await services.push.listScheduledIds();
    const obsoleteIds = scheduledIds.filter((id) => isReminderId(id) && !plannedIds.has(id));
    await Promise.all(obsoleteIds.map((id) => services.push.cancelLocal(id)));

    for (const { at, payload } of reminders.filter(({ at }) => at > serverClock.now())) {
      if (!session || auth.store.getState().session !== session) return;
      await services.push.scheduleLocal(serverClock.toDeviceTime(at), payload);
    }
  }

  const lastUpdate = lastUpdates.get(runtime) ?? Promise.resolve();
  const update = lastUpdate.then(updateSchedule, updateSchedule);
  lastUpdates.set(runtime, update);
  return update;
}

/** Schedules the reminders that the open `assignments` need, and cancels all others. */
export function scheduleReminders(
  runtime: Runtime,
  assignments: Assignment[],
  settings: NotificationSettings,
): Promise<void> {
  const queueItems = runtime.queue.store.getState().items;
  const now = runtime.serverClock.now();
  return replaceSchedule(runtime, planReminders({ assignments, queueItems, settings, now }));
}

export function cancelReminders(runtime: Runtime): Promise<void> {
  return replaceSchedule(runtime, []);
}
