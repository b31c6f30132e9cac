import type { LucideIcon } from 'lucide-react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Trophy from 'lucide-react-native/icons/trophy';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import type { CreditReason, CreditTx } from '@/shared/api';
import { Column, IconTile, Row, Text } from '@/shared/components';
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
    <Row accessible>
      <IconTile {...REASON_APPEARANCES[reason]} />
      <Column fill gap="none">
        <Text weight="medium">{t(`history.reasons.${reason}`)}</Text>
        <Text variant="caption" color="textSecondary">
          {appName ? t('history.detail', { appName, time }) : time}
        </Text>
      </Column>
      <CreditAmount delta={delta} />
    </Row>
  );
}
