import { useMutation } from '@tanstack/react-query';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  navigateBack,
  Notice,
  showSnackbar,
  StackScreen,
} from '@/shared/components';
import { isVisibleItem } from '@/shared/offline-queue';
import { useOfflineQueue, useQueueItems } from '@/shared/runtime';

import { QueueItemCard } from '../components/queue-item-card';

export function QueueScreen() {
  const { t } = useTranslation(['profile', 'common']);
  const queue = useOfflineQueue();
  const items = useQueueItems();
  const refusedItems = items.filter((item) => item.refusal);
  const pendingItems = items.filter((item) => !item.refusal);
  const flush = useMutation({
    mutationFn: queue.flush,
    onSuccess() {
      const isStillPending = queue.store
        .getState()
        .items.some((item) => isVisibleItem(item) && !item.refusal);
      if (isStillPending) showSnackbar(t('queue.stillPending'));
    },
  });

  return (
    <StackScreen
      title={t('queue.title')}
      footer={
        pendingItems.length > 0 && (
          <Button
            label={t('queue.sendNow')}
            size="large"
            loading={flush.isPending}
            onPress={() => flush.mutate()}
          />
        )
      }
    >
      {items.length === 0 && (
        <EmptyState
          icon={CloudCheck}
          tone="success"
          title={t('queue.emptyTitle')}
          message={t('queue.emptyMessage')}
          action={{ label: t('common:actions.done'), onPress: navigateBack }}
        />
      )}
      {pendingItems.length > 0 && <Notice icon={CloudUpload} message={t('queue.explanation')} />}
      {[...refusedItems, ...pendingItems].map((item) => (
        <QueueItemCard key={item.id} item={item} />
      ))}
    </StackScreen>
  );
}
