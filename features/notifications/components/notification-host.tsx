import { useDeviceRegistration } from '../hooks/use-device-registration';
import { useNotificationTaps } from '../hooks/use-notification-taps';
import { useReminderSchedule } from '../reminders/use-reminder-schedule';
import { PermissionPrompt } from './permission-prompt';

/** Mounted beside every member screen: registers the phone, schedules reminders and opens taps. */
export function NotificationHost() {
  useDeviceRegistration();
  useReminderSchedule();
  useNotificationTaps();
  return <PermissionPrompt />;
}
