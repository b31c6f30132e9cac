import { useTranslation } from 'react-i18next';

import type { Assignment } from '@/shared/api';
import { Notice } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

interface EndingNoticeProps {
  assignment: Assignment;
  showsCredits: boolean;
}

/** Tells the tester why a test ended, what it cost, and why a late Session did not reinstate it. */
export function EndingNotice({ assignment, showsCredits }: EndingNoticeProps) {
  const { t } = useTranslation('testing');
  const { formatDate } = useFormatters();
  const { state, dropReason, penaltyCredits = 0, reinstatementRefusal, endedAt } = assignment;
  const date = formatDate(endedAt ?? assignment.createdAt);

  if (state === 'completed' || !dropReason) {
    return (
      <Notice
        tone="success"
        title={t('ending.completedOn', { date })}
        message={t('ending.completed')}
      />
    );
  }

  const reason = t(`ending.reason.${dropReason}`);
  const cost =
    penaltyCredits > 0 ? t('ending.creditsLost', { count: penaltyCredits }) : t('ending.noLoss');
  return (
    <>
      <Notice
        title={t('ending.endedOn', { date })}
        message={showsCredits ? t('ending.reasonAndCost', { reason, cost }) : reason}
      />
      {reinstatementRefusal && (
        <Notice tone="warning" message={t(`ending.lateSession.${reinstatementRefusal}`)} />
      )}
    </>
  );
}
