import { useTranslation } from 'react-i18next';

import type { EligibilityEstimate, Outlook } from '@/shared/api';
import { Column, Notice, Text } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

import { isAwaitingDate } from '../outlook';

const OUTLOOK_TONES = {
  too_few_testers: 'warning',
  at_risk: 'warning',
  on_track: 'success',
  reached: 'success',
  approved: 'success',
  rejected: 'warning',
} as const satisfies Record<Outlook, string>;

/** When the owner can expect to apply, and what one more dropout would do to that date. */
export function EstimateNotice({ estimate }: { estimate: EligibilityEstimate }) {
  const { t } = useTranslation('readiness');
  const { formatDate } = useFormatters();
  const { outlook, testerCount, spareTesterCount, eligibleAt, eligibleAfterDropoutAt } = estimate;
  const date = eligibleAt && formatDate(eligibleAt);

  function getMessageKey() {
    if (outlook === 'rejected' && date) return 'rejectedWithDate';
    return outlook === 'at_risk' && spareTesterCount > 0 ? 'atRiskWithSpares' : outlook;
  }

  function describeDropout(): string {
    if (!eligibleAfterDropoutAt) return t('estimate.dropoutRestarts');
    const laterDate = formatDate(eligibleAfterDropoutAt);
    return laterDate === date
      ? t('estimate.dropoutKeeps')
      : t('estimate.dropoutMoves', { date: laterDate });
  }

  const sentences = [
    describeDropout(),
    outlook === 'at_risk' &&
      estimate.flaggedTesterCount > 0 &&
      t('estimate.flagged', { count: estimate.flaggedTesterCount }),
    t('estimate.caveat'),
  ];

  return (
    <Column gap="sm">
      <Notice
        tone={OUTLOOK_TONES[outlook]}
        message={t(`estimate.${getMessageKey()}`, { date, testerCount })}
        emphasis={date}
      />
      {isAwaitingDate(estimate) && (
        <Text variant="label" weight="regular" color="textSecondary">
          {sentences.filter(Boolean).join(' ')}
        </Text>
      )}
    </Column>
  );
}
