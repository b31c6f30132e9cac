import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import type { Notification } from '@/shared/api';
import {
  EmptyState,
  IconButton,
  PagedList,
  Row,
  showSnackbar,
  StackScreen,
  useShowError,
} from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { useMe, useServerClock } from '@/shared/runtime';

import { NotificationCard } from '../components/notification-card';
import { describeNotification, hasKnownType } from '../describe-notification';
import { openHref } from '../destinations';
import { useMarkRead, useNotifications } from '../queries';

function openNotificationSettings() {
  router.push('/settings/notifications');
}

function MarkAllReadButton() {
  const { t } = useTranslation('notifications');
  const markRead = useMarkRead();
  const showError = useShowError();
  return (
    <IconButton
      icon={CheckCheck}
      variant="square"
      label={t('inbox.markAllRead')}
      loading={markRead.isPending}
      onPress={() =>
        markRead.mutateAsync({}).then(() => showSnackbar(t('inbox.markedAllRead')), showError)
      }
    />
  );
}

export function InboxScreen() {
  const { t } = useTranslation('notifications');
  const { formatRelativeTime } = useFormatters();
  const clock = useServerClock();
  const me = useMe();
  const query = useNotifications();
  const markRead = useMarkRead();
  const unreadCount = me.data?.unreadNotificationCount ?? 0;

  function renderNotification(notification: Notification) {
    const { title, body, href } = describeNotification(notification, {
      now: clock.now(),
      isExternalOnly: me.data?.isExternalOnly ?? false,
    });
    return (
      <NotificationCard
        notification={notification}
        title={title}
        body={body}
        time={formatRelativeTime(notification.createdAt)}
        onPress={() => {
          if (!notification.isRead) markRead.mutate({ ids: [notification.id] });
          openHref(href);
        }}
      />
    );
  }

  return (
    <StackScreen
      title={t('inbox.title')}
      subtitle={unreadCount > 0 ? t('inbox.unreadCount', { count: unreadCount }) : undefined}
      body="list"
      right={
        <Row gap="none">
          {unreadCount > 0 && <MarkAllReadButton />}
          <IconButton
            icon={Settings}
            variant="square"
            label={t('inbox.settings')}
            onPress={openNotificationSettings}
          />
        </Row>
      }
    >
      <PagedList
        query={{ ...query, items: query.items.filter(hasKnownType) }}
        renderItem={renderNotification}
        onRefresh={() => Promise.all([query.refetch(), me.refetch()])}
        empty={
          <EmptyState
            icon={Bell}
            title={t('inbox.emptyTitle')}
            message={t('inbox.empty')}
            action={{
              label: t('inbox.emptyAction'),
              variant: 'outline',
              onPress: openNotificationSettings,
            }}
          />
        }
      />
    </StackScreen>
  );
}
