import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components';

import { usePurchaseOutcomes } from '../queries';

const APPEARANCES = {
  pending: { icon: Hourglass, tone: 'warning' },
  confirming: { icon: Hourglass, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'error' },
  invalid: { icon: CircleAlert, tone: 'error' },
} as const;

export function PurchaseNotice({ state }: { state: keyof typeof APPEARANCES }) {
  const { t } = useTranslation('credits');
  return (
    <Notice
      {...APPEARANCES[state]}
      title={t(`purchase.${state}.title`)}
      message={t(`purchase.${state}.message`)}
    />
  );
}

/** `confirmingCount` is the server's. The phone also knows of receipts that never reached it. */
export function UnsettledPurchaseNotices({ confirmingCount }: { confirmingCount: number }) {
  const states = usePurchaseOutcomes().map(({ state }) => state);
  const isConfirming = confirmingCount > 0 || states.includes('confirming');
  return (
    <>
      {states.includes('pending') && <PurchaseNotice state="pending" />}
      {isConfirming && <PurchaseNotice state="confirming" />}
    </>
  );
}
