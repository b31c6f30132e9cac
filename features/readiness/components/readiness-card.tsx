import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';

import type { Readiness, ReadinessGap } from '@/shared/api';
import { Button, Card, ListGroup, ListRow } from '@/shared/components';

import { CheckSummary } from './check-summary';
import { GapNotice } from './gap-notice';

/** The top of My App already explains these. */
const GAPS_OF_THE_ESTIMATE: ReadinessGap[] = ['too_few_testers', 'no_spare_testers'];

function listGaps({ checks, outcome }: Readiness): ReadinessGap[] {
  if (outcome) return [];
  return checks.flatMap(({ gap }) => (gap && !GAPS_OF_THE_ESTIMATE.includes(gap) ? [gap] : []));
}

function getActionKey({ app, outcome }: Readiness) {
  if (outcome === 'rejected') return 'card.planRound';
  return app.status === 'completed' && !outcome ? 'card.recordOutcome' : 'card.open';
}

interface ReadinessCardProps {
  appId: string;
  readiness: Readiness | undefined;
}

/** The gaps of an app, for My App. Without its `readiness`, a link to the readiness screen. */
export function ReadinessCard({ appId, readiness }: ReadinessCardProps) {
  const { t } = useTranslation('readiness');

  function openReadiness() {
    router.push(`/my-apps/${appId}/readiness`);
  }

  if (readiness?.app.id !== appId) {
    return (
      <ListGroup>
        <ListRow
          icon={ClipboardCheck}
          title={t('card.title')}
          description={t('card.description')}
          onPress={openReadiness}
        />
      </ListGroup>
    );
  }
  const actionKey = getActionKey(readiness);
  return (
    <Card>
      <CheckSummary checks={readiness.checks} />
      {listGaps(readiness).map((gap) => (
        <GapNotice key={gap} readiness={readiness} gap={gap} />
      ))}
      <Button
        variant={actionKey === 'card.open' ? 'outline' : 'primary'}
        label={t(actionKey)}
        onPress={openReadiness}
      />
    </Card>
  );
}
