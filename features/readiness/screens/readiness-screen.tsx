import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import type { Readiness } from '@/shared/api';
import { Button, Card, QueryView, StackScreen, Text } from '@/shared/components';

import { CheckCard } from '../components/check-card';
import { CheckSummary } from '../components/check-summary';
import { EstimateNotice } from '../components/estimate-notice';
import { OutcomeCard } from '../components/outcome-card';
import { PreparationLinks } from '../components/preparation-links';
import { isAwaitingDate } from '../outlook';
import { useReadiness } from '../queries';

function ReadinessSections({ readiness }: { readiness: Readiness }) {
  const { t } = useTranslation('readiness');
  const { app, checks, estimate } = readiness;
  const outcomeCard = app.status === 'completed' && <OutcomeCard readiness={readiness} />;
  return (
    <>
      {!isAwaitingDate(estimate) && outcomeCard}
      <Card>
        <CheckSummary checks={checks} />
        <EstimateNotice estimate={estimate} />
      </Card>
      {checks.map((check) => (
        <CheckCard key={check.kind} readiness={readiness} check={check} />
      ))}
      {isAwaitingDate(estimate) && outcomeCard}
      {app.status !== 'completed' && readiness.isPreviousOutcomePending && (
        <OutcomeCard readiness={readiness} />
      )}
      <PreparationLinks appId={app.id} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('disclaimer')}
      </Text>
    </>
  );
}

export function ReadinessScreen() {
  const { t } = useTranslation('readiness');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReadiness(id);
  const { app, round = 1 } = query.data ?? {};

  return (
    <StackScreen
      title={t('title')}
      subtitle={round > 1 ? t('subtitleWithRound', { name: app?.name, round }) : app?.name}
      onRefresh={query.refetch}
      footer={
        app && (
          <Button
            size="large"
            variant={app.status === 'completed' ? 'outline' : 'primary'}
            icon={FileText}
            label={t('application.title')}
            onPress={() => router.push(`/my-apps/${id}/application`)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(readiness) => <ReadinessSections readiness={readiness} />}
      </QueryView>
    </StackScreen>
  );
}
