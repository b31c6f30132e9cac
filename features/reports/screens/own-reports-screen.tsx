import { router, useLocalSearchParams } from 'expo-router';
import Bug from 'lucide-react-native/icons/bug';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, StackScreen } from '@/shared/components';
import { useFormatAppName } from '@/shared/i18n';
import { useQueueItems } from '@/shared/runtime';

import { QueuedReportCard } from '../components/queued-report-card';
import { ReportCard } from '../components/report-card';
import { useOwnReports } from '../queries';

/** The member's reports, those still on the phone first. `?assignmentId=` narrows both. */
export function OwnReportsScreen() {
  const { t } = useTranslation('reports');
  const formatAppName = useFormatAppName();
  const { assignmentId } = useLocalSearchParams<{ assignmentId?: string }>();
  const query = useOwnReports({ assignmentId });

  // After a lost response, a report is both stored and still queued.
  const storedClientIds = new Set(query.items.map((report) => report.clientId));
  const queuedReports = useQueueItems()
    .filter((item) => item.kind === 'bugReport')
    .filter(({ body }) => !storedClientIds.has(body.id))
    .filter(({ body }) => assignmentId === undefined || body.assignmentId === assignmentId)
    .reverse();

  return (
    <StackScreen title={t('own.title')} body="list">
      <PagedList
        query={{ ...query, items: [...queuedReports, ...query.items] }}
        renderItem={(item) =>
          'kind' in item ? (
            <QueuedReportCard key={item.id} item={item} />
          ) : (
            <ReportCard report={item} source={formatAppName(item.app)} />
          )
        }
        empty={
          <EmptyState
            icon={Bug}
            title={t('own.empty.title')}
            message={t('own.empty.message')}
            action={{ label: t('own.empty.action'), onPress: () => router.dismissTo('/testing') }}
          />
        }
      />
    </StackScreen>
  );
}
