import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryPlaceholder, Skeleton, StackScreen } from '@/shared/components';
import { useDraftStorage, useInitialDraft } from '@/shared/forms';
import { useAssignment } from '@/shared/queries';

import { ReportForm } from '../components/report-form';
import { applyPreset, EMPTY_DRAFT, getDraftName, reportDraftSchema } from '../report-draft';

export function BugReportScreen() {
  const { t } = useTranslation('reports');
  const { id, ...preset } = useLocalSearchParams<{ id: string }>();
  const query = useAssignment(id);
  const stored = useInitialDraft(useDraftStorage(reportDraftSchema), getDraftName(id));

  if (!query.data || !stored) {
    return (
      <StackScreen title={t('form.title')}>
        {query.data ? <Skeleton variant="card" /> : <QueryPlaceholder query={query} />}
      </StackScreen>
    );
  }
  return (
    <ReportForm
      key={id}
      assignment={query.data}
      initialValues={applyPreset(stored.draft ?? EMPTY_DRAFT, preset)}
    />
  );
}
