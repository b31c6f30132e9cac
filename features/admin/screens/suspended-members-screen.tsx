import { router } from 'expo-router';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  EmptyState,
  ListGroup,
  ListRow,
  PagedList,
  StackScreen,
} from '@/shared/components';

import { useSuspendedMembers } from '../queries';

export function SuspendedMembersScreen() {
  const { t } = useTranslation('admin');
  return (
    <StackScreen title={t('suspended.title')} body="list">
      <PagedList
        query={useSuspendedMembers()}
        renderItem={({ id, displayName, reason }) => (
          <ListGroup>
            <ListRow
              leading={<Avatar name={displayName} />}
              title={displayName || t('suspended.unnamed')}
              description={reason ?? t('suspended.carriedOver')}
              onPress={() => router.push(`/admin/members/${id}`)}
            />
          </ListGroup>
        )}
        empty={
          <EmptyState
            icon={UserCheck}
            tone="success"
            title={t('empty.suspended.title')}
            message={t('empty.suspended.message')}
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
