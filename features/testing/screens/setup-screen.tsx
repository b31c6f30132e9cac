import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';

import type { Assignment } from '@/shared/api';
import { EmptyState, ListGroup, ListRow, QueryView, StackScreen } from '@/shared/components';
import { useAssignment } from '@/shared/queries';
import { useAuthSession } from '@/shared/runtime';

import { AccessNotes } from '../components/access-notes';
import { DeadlineNotice } from '../components/assignment-notices';
import { SetupSteps } from '../components/setup-steps';
import { useCreateTodayItem, useTodayItems } from '../hooks/use-today';

/** Leads to the next assignment to set up, if there is one. */
function FinishedSetup({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation('testing');
  const nextAssignment = useTodayItems().items.find(
    (item) => item.status === 'setup' && item.assignment.id !== assignment.id,
  )?.assignment;
  const openTesting = {
    label: t('setup.finished.action'),
    onPress: () => router.dismissTo('/testing'),
  };
  const openNextSetup = nextAssignment && {
    label: t('setup.finished.next'),
    onPress: () => router.replace(`/assignments/${nextAssignment.id}/setup`),
  };

  return (
    <EmptyState
      icon={Check}
      tone="success"
      title={t('setup.finished.title', { name: assignment.app.name })}
      message={t('setup.finished.message')}
      action={openNextSetup ?? openTesting}
      secondaryAction={openNextSetup && openTesting}
    />
  );
}

function SetupContent({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation('testing');
  const item = useCreateTodayItem()(assignment);
  const isTester = useAuthSession()?.memberId === assignment.testerId;
  const { id } = assignment;

  if (!isTester || item.status === 'ended' || item.status === 'flagged') {
    return <Redirect href={`/assignments/${id}`} />;
  }
  if (item.status !== 'setup') return <FinishedSetup assignment={assignment} />;
  return (
    <>
      <DeadlineNotice item={item} />
      <SetupSteps item={item} />
      <AccessNotes assignment={assignment} />
      <ListGroup>
        <ListRow
          icon={LifeBuoy}
          title={t('actions.troubleshoot')}
          description={t('setup.troubleshootHint')}
          onPress={() => router.push(`/assignments/${id}/troubleshoot`)}
        />
      </ListGroup>
    </>
  );
}

export function SetupScreen() {
  const { t } = useTranslation('testing');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAssignment(id);
  return (
    <StackScreen title={t('setup.title')} subtitle={query.data?.app.name} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(assignment) => <SetupContent assignment={assignment} />}
      </QueryView>
    </StackScreen>
  );
}
