export { NotificationHost } from './components/notification-host';
export { showNewNotifications } from './delivery';
export { useLiveUpdates } from './live/use-live-updates';
export { refreshReminders } from './reminders/refresh-reminders';
export { InboxScreen } from './screens/inbox-screen';
export { NotificationSettingsScreen } from './screens/notification-settings-screen';
