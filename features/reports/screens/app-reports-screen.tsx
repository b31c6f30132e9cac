import { router, useLocalSearchParams } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, StackScreen, useMemberLabels } from '@/shared/components';
import { useApp } from '@/shared/queries';

import { ReportCard } from '../components/report-card';
import { ReportFilters } from '../components/report-filters';
import { useAppReports, type AppReportFilter } from '../queries';

/** The reports about the member's own app. */
export function AppReportsScreen() {
  const { t } = useTranslation('reports');
  const { formatName } = useMemberLabels();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [filter, setFilter] = useState<AppReportFilter>({});
  const query = useAppReports(id, filter);
  const appName = useApp(id).data?.name;
  const isFiltered = Object.values(filter).some(Boolean);

  const emptyState = isFiltered ? (
    <EmptyState
      icon={ListFilter}
      tone="neutral"
      title={t('received.noMatch.title')}
      action={{ label: t('received.noMatch.action'), onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyState
      icon={Inbox}
      title={t('received.empty.title')}
      message={t('received.empty.message')}
      action={{
        label: t('received.empty.action'),
        onPress: () => router.push(`/my-apps/${id}/testers`),
      }}
    />
  );
  const hasNoReports = !isFiltered && query.data !== undefined && query.items.length === 0;

  return (
    <StackScreen title={t('received.title')} subtitle={appName} body="list">
      <PagedList
        query={query}
        header={!hasNoReports && <ReportFilters filter={filter} onChange={setFilter} />}
        renderItem={(report) => <ReportCard report={report} source={formatName(report.reporter)} />}
        empty={emptyState}
      />
    </StackScreen>
  );
}
