import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import type { Readiness, ReadinessGap } from '@/shared/api';
import { Button, Card, ListGroup, ListRow } from '@/shared/components';

import { isAwaitingDate } from '../outlook';
import { CheckSummary } from './check-summary';
import { GapNotice } from './gap-notice';

/** The top of My App already explains these. */
const GAPS_OF_THE_ESTIMATE: ReadinessGap[] = ['too_few_testers', 'no_spare_testers'];

function listGaps({ checks, outcome }: Readiness): ReadinessGap[] {
  if (outcome) return [];
  return checks.flatMap(({ gap }) => (gap && !GAPS_OF_THE_ESTIMATE.includes(gap) ? [gap] : []));
}

function getActionKey({ app, estimate, outcome }: Readiness) {
  if (outcome === 'rejected') return 'card.planRound';
  const canHaveApplied = app.status === 'completed' && !isAwaitingDate(estimate);
  return canHaveApplied ? 'card.recordOutcome' : 'card.open';
}

interface ReadinessCardProps {
  appId: string;
  readiness: Readiness | undefined;
}

/** The gaps of an app, for My App. Without its `readiness`, or once approved, only a link. */
export function ReadinessCard({ appId, readiness }: ReadinessCardProps) {
  const { t } = useTranslation('readiness');

  function openReadiness() {
    router.push(`/my-apps/${appId}/readiness`);
  }

  const isApproved = readiness?.app.id === appId && readiness.outcome === 'approved';
  if (readiness?.app.id !== appId || isApproved) {
    return (
      <ListGroup>
        <ListRow
          icon={ClipboardCheck}
          title={t('card.title')}
          description={t(isApproved ? 'outcome.approvedDescription' : 'card.description')}
          onPress={openReadiness}
        />
      </ListGroup>
    );
  }
  const actionKey = getActionKey(readiness);
  const canApply = readiness.estimate.outlook === 'reached';
  return (
    <Card>
      <CheckSummary checks={readiness.checks} />
      {listGaps(readiness).map((gap) => (
        <GapNotice key={gap} readiness={readiness} gap={gap} />
      ))}
      {canApply && (
        <Button
          icon={FileText}
          label={t('application.title')}
          onPress={() => router.push(`/my-apps/${appId}/application`)}
        />
      )}
      <Button
        variant={actionKey === 'card.open' || canApply ? 'outline' : 'primary'}
        label={t(actionKey)}
        onPress={openReadiness}
      />
    </Card>
  );
}
