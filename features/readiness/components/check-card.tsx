import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Readiness, ReadinessCheck, ReadinessCheckKind } from '@/shared/api';
import {
  Card,
  Column,
  IconTile,
  REQUIRED_TESTER_COUNT,
  Row,
  StatusChip,
  Text,
} from '@/shared/components';

import { CHECK_ICONS, STATUS_TONES } from '../check-appearance';
import { ConsoleCountRow } from './console-count-row';
import { EngagementGrid } from './engagement-grid';
import { GapNotice } from './gap-notice';

function describeFigure(
  t: TFunction<'readiness'>,
  kind: ReadinessCheckKind,
  { facts, estimate: { testerCount } }: Readiness,
): string {
  const { featureCount } = facts;
  switch (kind) {
    case 'testers':
      return t('figure.testers', {
        testerCount: facts.fullTermTesterCount,
        required: REQUIRED_TESTER_COUNT,
      });
    case 'engagement':
      if (testerCount === 0) return t('figure.noTesters');
      return t('figure.engagement', { engagedCount: facts.engagedTesterCount, testerCount });
    case 'features':
      if (featureCount === 0) return t('figure.noFeatures');
      return t('figure.features', {
        triedCount: featureCount - facts.untriedFeatures.length,
        featureCount,
      });
    case 'feedback':
      return t('figure.feedback', {
        reports: t('figure.reports', { count: facts.reportCount }),
        notes: t('figure.notes', { count: facts.noteCount }),
      });
    case 'updates':
      return t('figure.updates', {
        count: facts.updateCount,
        versionCode: facts.latestVersionCode,
      });
    case 'fixes':
      return t('figure.fixes', { count: facts.fixCount, verifiedCount: facts.verifiedFixCount });
  }
}

interface CheckCardProps {
  readiness: Readiness;
  check: ReadinessCheck;
}

export function CheckCard({ readiness, check: { kind, status, gap } }: CheckCardProps) {
  const { t } = useTranslation('readiness');
  const tone = STATUS_TONES[status];
  return (
    <Card>
      <Row>
        <IconTile icon={CHECK_ICONS[kind]} tone={tone} />
        <Column fill gap="none">
          <Row wrap gap="xs" justify="space-between">
            <Text role="heading" weight="semibold">
              {t(`check.${kind}`)}
            </Text>
            <StatusChip tone={tone} label={t(`status.${status}`)} />
          </Row>
          <Text variant="caption" color="textSecondary">
            {describeFigure(t, kind, readiness)}
          </Text>
        </Column>
      </Row>
      {kind === 'engagement' && <EngagementGrid testers={readiness.testers} />}
      {gap && readiness.outcome !== 'approved' && <GapNotice readiness={readiness} gap={gap} />}
      {kind === 'testers' && <ConsoleCountRow readiness={readiness} />}
    </Card>
  );
}
