import type { LucideIcon } from 'lucide-react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Trophy from 'lucide-react-native/icons/trophy';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import type { CreditReason, CreditTx } from '@/shared/api';
import { Card, IconTile, ListRow } from '@/shared/components';
import type { Tone } from '@/shared/theme';

import { CreditAmount } from './credit-amount';

const REASON_APPEARANCES: Record<CreditReason, { icon: LucideIcon; tone: Tone }> = {
  test_day: { icon: Play, tone: 'success' },
  completion: { icon: Trophy, tone: 'success' },
  purchase: { icon: ShoppingBag, tone: 'primary' },
  drop_penalty: { icon: CircleX, tone: 'error' },
  spend: { icon: Zap, tone: 'warning' },
  penalty_refund: { icon: RotateCcw, tone: 'success' },
  purchase_refund: { icon: ShoppingBag, tone: 'neutral' },
};

export function TransactionRow({ transaction, time }: { transaction: CreditTx; time: string }) {
  const { t } = useTranslation('credits');
  const { reason, appName, delta } = transaction;
  return (
    <Card accessible variant="list">
      <ListRow
        leading={<IconTile {...REASON_APPEARANCES[reason]} />}
        title={t(`history.reasons.${reason}`)}
        description={appName ? t('history.detail', { appName, time }) : time}
        trailing={<CreditAmount delta={delta} />}
      />
    </Card>
  );
}
