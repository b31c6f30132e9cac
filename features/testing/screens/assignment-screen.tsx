import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView, StackScreen } from '@/shared/components';
import { useAssignment } from '@/shared/queries';
import { useAuthSession } from '@/shared/runtime';

import { OwnerDetails } from '../components/owner-details';
import { TesterDetails } from '../components/tester-details';

export function AssignmentScreen() {
  const { t } = useTranslation('testing');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAssignment(id);
  const memberId = useAuthSession()?.memberId;
  const isOwner = query.data !== undefined && query.data.testerId !== memberId;
  const loadedTitle = isOwner ? t('owner.title') : t('detail.title');

  return (
    <StackScreen
      title={query.data ? loadedTitle : t('detail.loadingTitle')}
      subtitle={isOwner ? query.data?.app.name : undefined}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(assignment) =>
          isOwner ? (
            <OwnerDetails assignment={assignment} />
          ) : (
            <TesterDetails assignment={assignment} />
          )
        }
      </QueryView>
    </StackScreen>
  );
}
