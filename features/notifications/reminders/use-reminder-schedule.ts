import { useEffect, useEffectEvent } from 'react';

import { useOpenAssignments } from '@/features/testing';
import { meQuery, useOnForeground, useQueueItems, useRuntime } from '@/shared/runtime';

import { useNotificationPermission } from '../hooks/use-notification-permission';
import { useNotificationSettings } from '../queries';
import { cancelReminders, scheduleReminders } from './schedule-reminders';

/** Updates the scheduled reminders when the assignments, the queue or the settings change. */
export function useReminderSchedule(): void {
  const runtime = useRuntime();
  const permission = useNotificationPermission();
  const { data: assignments } = useOpenAssignments();
  const { data: settings } = useNotificationSettings();
  const queueItems = useQueueItems();

  function updateSchedule() {
    if (permission !== 'granted' || !assignments || !settings) return;
    scheduleReminders(runtime, assignments, settings).catch(console.warn);
  }

  const handleInputChange = useEffectEvent(updateSchedule);
  useEffect(() => handleInputChange(), [permission, assignments, settings, queueItems]);
  // Offline no input changes, but the planned days must still move forward.
  useOnForeground(updateSchedule);

  // A suspension ends the member's tests and unmounts this hook before it can see them end.
  useEffect(
    () => () => {
      const member = runtime.queryClient.getQueryData(meQuery.queryKey);
      if (member?.status === 'suspended') cancelReminders(runtime).catch(console.warn);
    },
    [runtime],
  );
}
