/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import * as zod from 'zod';



/**
 * @summary The inbox, newest first
 */
export const listNotificationsQueryCursorMax = 512;

export const listNotificationsQueryLimitDefault = 20;
export const listNotificationsQueryLimitMin = 1;
export const listNotificationsQueryLimitMax = 100;



export const ListNotificationsQueryParams = zod.object({
  "cursor": zod.string().max(listNotificationsQueryCursorMax).optional(),
  "limit": zod.int().min(listNotificationsQueryLimitMin).max(listNotificationsQueryLimitMax).default(listNotificationsQueryLimitDefault)
})

/**
 * @summary Mark the given notifications as read, or all without `ids`
 */
export const markNotificationsReadBodyIdsMax = 100;



export const MarkNotificationsReadBody = zod.object({
  "ids": zod.array(zod.uuid()).max(markNotificationsReadBodyIdsMax).optional()
})

/**
 * @summary Replace the notification settings
 */
export const replaceNotificationSettingsBodyDisabledCategoriesMax = 7;

export const replaceNotificationSettingsBodyDailyReminderHourMin = 0;
export const replaceNotificationSettingsBodyDailyReminderHourMax = 23;



export const ReplaceNotificationSettingsBody = zod.object({
  "disabledCategories": zod.array(zod.enum(['handshakes', 'daily_reminder', 'deadlines', 'reports', 'offers', 'drafts', 'moderation'])).max(replaceNotificationSettingsBodyDisabledCategoriesMax),
  "dailyReminderHour": zod.int().min(replaceNotificationSettingsBodyDailyReminderHourMin).max(replaceNotificationSettingsBodyDailyReminderHourMax)
})

/**
 * @summary Register this phone for notifications
 */
export const registerDeviceBodyTokenMin = 1;
export const registerDeviceBodyTokenMax = 256;



export const RegisterDeviceBody = zod.object({
  "token": zod.string().min(registerDeviceBodyTokenMin).max(registerDeviceBodyTokenMax)
})

