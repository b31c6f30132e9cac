import type {
  DeviceRegistration,
  NotificationDelivery,
  NotificationPage,
  NotificationSelection,
  NotificationSettings,
} from '@/shared/api';

import { defineRoute, paginate } from '../route';

export const notificationRoutes = [
  defineRoute<NotificationPage>('GET /notifications', ({ data, query }) =>
    paginate(data.notifications, query),
  ),
  defineRoute<void, NotificationSelection>('POST /notifications/read', ({ data, body }) => {
    for (const notification of data.notifications) {
      notification.isRead ||= body.ids?.includes(notification.id) ?? true;
    }
    data.member.unreadNotificationCount = data.notifications.filter((item) => !item.isRead).length;
  }),
  defineRoute<NotificationDelivery>('POST /notifications/deliveries', () => ({ items: [] })),
  defineRoute<NotificationSettings>(
    'GET /notification-settings',
    ({ data }) => data.notificationSettings,
  ),
  defineRoute<NotificationSettings, NotificationSettings>(
    'PUT /notification-settings',
    ({ data, body }) => (data.notificationSettings = body),
  ),
  defineRoute<void, DeviceRegistration>('POST /devices', () => {}),
];
