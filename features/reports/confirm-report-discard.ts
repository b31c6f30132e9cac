import type { TFunction } from 'i18next';

import { confirm } from '@/shared/components';

/** Asks before an unsent report is deleted from the phone. */
export function confirmReportDiscard(t: TFunction<'reports'>): Promise<boolean> {
  return confirm({
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    destructive: true,
  });
}
