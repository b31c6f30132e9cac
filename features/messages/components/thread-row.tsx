import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import type { Assignment } from '@/shared/api';
import { ListRow, StatusChip, useMemberLabels } from '@/shared/components';
import { useAuthSession } from '@/shared/runtime';

/** A `ListGroup` row that opens an assignment's thread, for its tester or the app's owner. */
export function ThreadRow({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation('messages');
  const { formatName } = useMemberLabels();
  const isTester = useAuthSession()?.memberId === assignment.testerId;
  const unreadCount = assignment.unreadMessageCount ?? 0;

  return (
    <ListRow
      icon={MessageCircle}
      title={t('writeTo', { name: formatName(isTester ? assignment.owner : assignment.tester) })}
      trailing={
        unreadCount > 0 ? (
          <StatusChip tone="primary" label={t('unreadCount', { count: unreadCount })} />
        ) : undefined
      }
      onPress={() => router.push(`/assignments/${assignment.id}/thread`)}
    />
  );
}
