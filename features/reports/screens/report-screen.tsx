import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { ReportMenu } from '@/features/safety';
import { isNotFoundError } from '@/shared/api';
import { EmptyState, navigateBack, QueryView, StackScreen } from '@/shared/components';

import { ReportDetails } from '../components/report-details';
import { StatusActions } from '../components/status-actions';
import { useReport } from '../queries';

export function ReportScreen() {
  const { t } = useTranslation('reports');
  const { id } = useLocalSearchParams<{ id: string }>();
  const queryClient = useQueryClient();
  const query = useReport(id);
  const report = query.data;

  // A cached copy must not keep removed content on the screen.
  if (isNotFoundError(query.error)) {
    return (
      <StackScreen title={t('detail.title')}>
        <EmptyState
          icon={FileX}
          tone="neutral"
          title={t('detail.removed.title')}
          message={t('detail.removed.message')}
          action={{ label: t('detail.removed.action'), onPress: navigateBack }}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={t('detail.title')}
      subtitle={report?.app.name}
      right={report && <ReportMenu report={report} />}
      onRefresh={() =>
        Promise.all([query.refetch(), queryClient.invalidateQueries({ queryKey: ['messages'] })])
      }
      footer={report && report.allowedStatuses.length > 0 && <StatusActions report={report} />}
    >
      <QueryView query={query}>{(data) => <ReportDetails report={data} />}</QueryView>
    </StackScreen>
  );
}
