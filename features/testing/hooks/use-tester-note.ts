import { useTranslation } from 'react-i18next';

import type { Assignment } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';

interface TesterNote {
  tone: 'info' | 'warning' | 'error';
  message: string;
}

/** What the app's owner most needs to know about a tester, if anything. */
export function useTesterNote(assignment: Assignment): TesterNote | undefined {
  const { t } = useTranslation('testing');
  const { formatTimeUntil } = useFormatters();
  const { state, flag, dropReason, optInDeadlineAt } = assignment;

  if (state === 'completed') return undefined;
  if (dropReason) return { tone: 'info', message: t(`owner.dropped.${dropReason}`) };
  if (flag) {
    const duration = formatTimeUntil(flag.dropAt);
    return { tone: 'error', message: t(`owner.flag.${flag.reason}`, { duration }) };
  }
  if (assignment.isPaused) return { tone: 'warning', message: t('owner.paused') };
  if (state === 'pending_optin' && optInDeadlineAt) {
    const duration = formatTimeUntil(optInDeadlineAt);
    const step = assignment.optedIn ? 'install' : 'optIn';
    return { tone: 'info', message: t(`owner.pending.${step}`, { duration }) };
  }
  if (assignment.isInstalledFromPlay === false) {
    return { tone: 'warning', message: t('owner.notFromPlay') };
  }
  return undefined;
}
