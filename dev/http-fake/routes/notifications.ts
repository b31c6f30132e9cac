import type { NotificationPage, NotificationSettings } from '@/shared/api';

import { defineRoute, paginate } from '../route';

export const notificationRoutes = [
  defineRoute<NotificationPage>('GET /notifications', ({ data, query }) =>
    paginate(data.notifications, query),
  ),
  defineRoute<NotificationSettings>(
    'GET /notification-settings',
    ({ data }) => data.notificationSettings,
  ),
];
