import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';

import type { ModerationAction } from '@/shared/api';
import { Card, EmptyState, PagedList, StackScreen } from '@/shared/components';

import { ActionSummary } from '../components/action-summary';
import { useAuditLog } from '../queries';

function renderAction(action: ModerationAction) {
  const { id, displayName } = action.member;
  const isDeleted = displayName === '';
  return (
    <Card onPress={isDeleted ? undefined : () => router.push(`/admin/members/${id}`)}>
      <ActionSummary action={action} />
    </Card>
  );
}

export function AuditLogScreen() {
  const { t } = useTranslation('admin');
  return (
    <StackScreen title={t('log.title')} body="list">
      <PagedList
        query={useAuditLog()}
        renderItem={renderAction}
        empty={
          <EmptyState
            icon={ScrollText}
            title={t('empty.log.title')}
            message={t('empty.log.message')}
            action={{
              label: t('empty.openQueue'),
              variant: 'outline',
              onPress: () => router.dismissTo('/admin'),
            }}
          />
        }
      />
    </StackScreen>
  );
}
