import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { AppStatusChip } from '@/features/discovery';
import { EstimateNotice, isAwaitingDate } from '@/features/readiness';
import type { App, AppOverview, DayState } from '@/shared/api';
import {
  Card,
  DailyProgressBar,
  Notice,
  REQUIRED_DAY_COUNT,
  REQUIRED_TESTER_COUNT,
  Row,
  StatusChip,
  TesterProgressRing,
  Text,
  TextColumn,
} from '@/shared/components';

const RING_SIZE = 104;
/** The text inside the ring cannot grow past it. */
const RING_MAX_FONT_SCALE = 1.3;

function listDayStates({ status, dayNumber }: App): DayState[] {
  return Array.from({ length: dayNumber }, (_, index) =>
    status === 'testing' && index === dayNumber - 1 ? 'today' : 'counted',
  );
}

/** The estimate leaves out copies from other stores, and includes the flagged testers. */
function countPlayTesters({ testerCount, estimate }: App): number {
  return estimate ? estimate.testerCount - estimate.flaggedTesterCount : testerCount;
}

function StatusNotices({ overview: { app, targetTesterCount } }: { overview: AppOverview }) {
  const { t } = useTranslation('my-app');
  const { status, testerCount, estimate } = app;
  const counts = { required: REQUIRED_TESTER_COUNT, target: targetTesterCount };
  const isBelowRequired = status === 'testing' && testerCount < REQUIRED_TESTER_COUNT;

  if (status === 'recruiting') {
    return targetTesterCount ? <Notice message={t('progress.recruiting', counts)} /> : null;
  }
  return (
    <>
      {isBelowRequired && (
        <Notice
          tone="error"
          icon={TriangleAlert}
          title={t('progress.belowRequired.title', counts)}
          message={t('progress.belowRequired.message', counts)}
        />
      )}
      {status === 'completed' && estimate && isAwaitingDate(estimate) && (
        <Notice message={t('progress.lateTesters')} />
      )}
      {estimate && (estimate.eligibleAt || !isBelowRequired) && (
        <EstimateNotice estimate={estimate} />
      )}
    </>
  );
}

export function ProgressCard({ overview }: { overview: AppOverview }) {
  const { t } = useTranslation('my-app');
  const { app, pendingOptInCount } = overview;
  const playTesterCount = countPlayTesters(app);
  const nonPlayCount = app.testerCount - playTesterCount;
  const spareCount = playTesterCount - REQUIRED_TESTER_COUNT;
  const day = t('progress.day', { day: app.dayNumber, total: REQUIRED_DAY_COUNT });

  return (
    <Card>
      <Row wrap gap="lg">
        <TesterProgressRing testerCount={app.testerCount} size={RING_SIZE}>
          <Text variant="title" maxFontSizeMultiplier={RING_MAX_FONT_SCALE}>
            {app.testerCount}
          </Text>
          <Text
            variant="label"
            weight="regular"
            color="textSecondary"
            maxFontSizeMultiplier={RING_MAX_FONT_SCALE}
          >
            {t('progress.testers', { count: app.testerCount })}
          </Text>
        </TesterProgressRing>
        <TextColumn gap="xs">
          <AppStatusChip status={app.status} />
          <Text role="heading" variant="section">
            {day}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(spareCount < 0 ? 'progress.missing' : 'progress.spare', {
              required: REQUIRED_TESTER_COUNT,
              count: Math.abs(spareCount),
            })}
          </Text>
        </TextColumn>
      </Row>
      <DailyProgressBar days={listDayStates(app)} size="large" accessibilityLabel={day} />
      {pendingOptInCount > 0 && (
        <StatusChip
          tone="warning"
          icon={Hourglass}
          label={t('progress.waiting', { count: pendingOptInCount })}
        />
      )}
      {nonPlayCount > 0 && (
        <StatusChip
          tone="warning"
          icon={TriangleAlert}
          label={t('progress.notFromPlay', { count: nonPlayCount })}
        />
      )}
      <StatusNotices overview={overview} />
    </Card>
  );
}
