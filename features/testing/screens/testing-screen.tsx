import { router } from 'expo-router';
import Bug from 'lucide-react-native/icons/bug';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FollowUpCard } from '@/features/readiness';
import { useFixedReports } from '@/features/reports';
import {
  ListGroup,
  ListRow,
  Notice,
  PagedList,
  SectionHeader,
  Skeleton,
  TabScreen,
} from '@/shared/components';
import { useMe } from '@/shared/runtime';

import { AssignmentCard } from '../components/assignment-card';
import { HomeScreenHint } from '../components/home-screen-hint';
import { PastAssignmentCard } from '../components/past-assignment-card';
import { TestingEmptyState } from '../components/testing-empty-state';
import { useFocusInstallChecks } from '../hooks/use-install-checks';
import { useScrollToNextDue } from '../hooks/use-scroll-to-next-due';
import { useTodayItems } from '../hooks/use-today';
import { useEndedAssignments } from '../queries';
import { buildTestingRows, type TestingRow } from '../testing-rows';

function TestingLinks({ showsJoin }: { showsJoin: boolean }) {
  const { t } = useTranslation('testing');
  return (
    <ListGroup>
      <ListRow icon={Bug} title={t('actions.myReports')} onPress={() => router.push('/reports')} />
      {showsJoin && (
        <ListRow icon={Link} title={t('empty.join')} onPress={() => router.push('/join')} />
      )}
    </ListGroup>
  );
}

export function TestingScreen() {
  const { t } = useTranslation('testing');
  const isExternalOnly = useMe().data?.isExternalOnly ?? false;
  const { query, items, openedCount, totalCount, dueCount } = useTodayItems();
  const endedQuery = useEndedAssignments();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  useFocusInstallChecks();
  // The cards' retest prompts would otherwise request these only after the list has loaded.
  useFixedReports();

  const rows = query.data ? buildTestingRows(items, endedQuery.items, endedQuery.roundOffers) : [];
  const scrollProps = useScrollToNextDue(rows);
  const isAllDone = totalCount > 0 && dueCount === 0 && items[0]?.status === 'done';
  const hasAssignments = items.length > 0 || endedQuery.items.length > 0;
  const emptyState = (
    <TestingEmptyState isExternalOnly={isExternalOnly} hasPastTests={endedQuery.items.length > 0} />
  );

  function renderRow(row: TestingRow) {
    switch (row.type) {
      case 'open':
        return (
          <AssignmentCard
            {...row.item}
            showsCredits={!isExternalOnly}
            isExpanded={row.id === expandedId}
            onExpand={setExpandedId}
          />
        );
      case 'roundOffer':
        return <FollowUpCard key={row.id} assignment={row.assignment} />;
      case 'past':
        return <PastAssignmentCard assignment={row.assignment} />;
      case 'pastHeading':
        return <SectionHeader title={t('pastTests')} />;
      case 'hint':
        return <HomeScreenHint />;
      case 'empty':
        return emptyState;
    }
  }

  return (
    <TabScreen
      title={t('title')}
      subtitle={totalCount > 0 ? t('summary', { openedCount, count: totalCount }) : t('subtitle')}
      body="list"
    >
      <PagedList
        {...scrollProps}
        // The open assignments decide the list's state, and the ended ones its paging.
        query={{
          ...endedQuery,
          data: query.data,
          error: query.error,
          isError: query.isError,
          items: rows,
          refetch: () => Promise.all([query.refetch(), endedQuery.refetch()]),
        }}
        renderItem={renderRow}
        skeleton={<Skeleton variant="card" count={3} />}
        empty={emptyState}
        header={
          isAllDone && (
            <Notice
              tone="success"
              icon={CircleCheck}
              title={t('allDone.title')}
              message={t('allDone.message')}
            />
          )
        }
        footer={
          hasAssignments && <TestingLinks showsJoin={!rows.some(({ type }) => type === 'empty')} />
        }
      />
    </TabScreen>
  );
}
