import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Readiness, ReadinessGap } from '@/shared/api';
import { REQUIRED_TESTER_COUNT, useOpenUrl } from '@/shared/components';
import { isLiveApp } from '@/shared/queries';

import { useConfirmedRoundStart } from './use-confirmed-round-start';

const PLAY_CONSOLE_URL = 'https://play.google.com/console';
const MAX_NAMED_FEATURE_COUNT = 3;

/** `console` is Play Console. The others are screens under `/my-apps/[id]`. */
const GAP_ACTIONS = {
  console_count_low: 'partners',
  installer_not_play: 'testers',
  too_few_testers: 'partners',
  no_spare_testers: 'partners',
  low_engagement: 'testers',
  no_test_plan: 'test-plan',
  untried_features: 'test-plan',
  little_feedback: 'testers',
  fix_not_delivered: 'console',
  update_due: 'reports',
  open_reports: 'reports',
  unverified_fixes: 'reports',
} as const satisfies Record<ReadinessGap, string>;

function describeUntriedFeatures(t: TFunction<'readiness'>, allTitles: string[]): string {
  const titles = allTitles.slice(0, MAX_NAMED_FEATURE_COUNT).join(', ');
  const moreCount = allTitles.length - MAX_NAMED_FEATURE_COUNT;
  return moreCount > 0
    ? t('gap.untried_features_more', { titles, moreCount })
    : t('gap.untried_features', { titles });
}

function describeGap(t: TFunction<'readiness'>, gap: ReadinessGap, readiness: Readiness): string {
  const { facts, estimate, consoleCount } = readiness;
  switch (gap) {
    case 'console_count_low':
      return t('gap.console_count_low', {
        consoleCount: consoleCount?.testerCount,
        ownCount: consoleCount?.ownTesterCount,
      });
    case 'installer_not_play':
      return t('gap.installer_not_play', { count: facts.nonPlayTesterCount });
    case 'too_few_testers':
      return t('gap.too_few_testers', { count: REQUIRED_TESTER_COUNT - estimate.testerCount });
    case 'low_engagement':
      return t('gap.low_engagement', { count: estimate.testerCount - facts.engagedTesterCount });
    case 'untried_features':
      return describeUntriedFeatures(t, facts.untriedFeatures);
    case 'fix_not_delivered':
      return t('gap.fix_not_delivered', {
        fixedVersionCode: facts.undeliveredVersionCode,
        latestVersionCode: facts.latestVersionCode,
      });
    case 'update_due':
    case 'open_reports':
      return t(`gap.${gap}`, { count: facts.openReportCount });
    case 'unverified_fixes':
      return t('gap.unverified_fixes', { count: facts.fixCount - facts.verifiedFixCount });
    case 'no_spare_testers':
    case 'no_test_plan':
    case 'little_feedback':
      return t(`gap.${gap}`);
  }
}

function getGapAction({ app, facts }: Readiness, gap: ReadinessGap) {
  // A completed app takes new testers only in a new round.
  if (GAP_ACTIONS[gap] === 'partners' && !isLiveApp(app)) return 'round';
  if (gap === 'update_due' && facts.openReportCount === 0) return 'console';
  return GAP_ACTIONS[gap];
}

/** The sentence that explains `gap`, and its one next action. */
export function useGapAdvice(readiness: Readiness, gap: ReadinessGap) {
  const { t } = useTranslation('readiness');
  const openUrl = useOpenUrl();
  const { startRound, isStarting } = useConfirmedRoundStart(readiness);
  const { app } = readiness;
  const action = getGapAction(readiness, gap);

  function runAction() {
    if (action === 'round') startRound();
    else if (action === 'console') openUrl(PLAY_CONSOLE_URL);
    else router.push(`/my-apps/${app.id}/${action}`);
  }

  return {
    message: describeGap(t, gap, readiness),
    action: { label: t(`action.${action}`), onPress: runAction, loading: isStarting },
  };
}
