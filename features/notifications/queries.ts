import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';

import {
  getNotificationSettings,
  listNotifications,
  markNotificationsRead,
  replaceNotificationSettings,
  usePagedQuery,
  type NotificationPage,
  type NotificationSelection,
  type NotificationSettings,
} from '@/shared/api';
import { meQuery } from '@/shared/runtime';

const INBOX_KEY = ['notifications', 'inbox'];

export const notificationSettingsQuery = queryOptions({
  queryKey: ['notification-settings'],
  queryFn: () => getNotificationSettings(),
});

export function useNotifications() {
  return usePagedQuery({
    queryKey: INBOX_KEY,
    fetchPage: (cursor) => listNotifications({ cursor }),
  });
}

function markPageRead(page: NotificationPage, { ids }: NotificationSelection): NotificationPage {
  const items = page.items.map((item) =>
    !ids || ids.includes(item.id) ? { ...item, isRead: true } : item,
  );
  return { ...page, items };
}

/** Marks the notifications in `ids` as read, or all of them without `ids`. */
export function useMarkRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (selection: NotificationSelection) => markNotificationsRead(selection),
    async onSuccess(_response, selection) {
      queryClient.setQueryData<InfiniteData<NotificationPage>>(
        INBOX_KEY,
        (inbox) =>
          inbox && { ...inbox, pages: inbox.pages.map((page) => markPageRead(page, selection)) },
      );
      await queryClient.invalidateQueries(meQuery);
    },
  });
}

export function useNotificationSettings() {
  return useQuery(notificationSettingsQuery);
}

/** Saves run one after another, so that the last change is the one that the server keeps. */
export function useSaveNotificationSettings() {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'notification-settings' },
    mutationFn: (settings: NotificationSettings) => replaceNotificationSettings(settings),
    async onSuccess(settings) {
      await queryClient.cancelQueries(notificationSettingsQuery);
      queryClient.setQueryData(notificationSettingsQuery.queryKey, settings);
    },
  });
}
