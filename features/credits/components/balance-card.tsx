import Coins from 'lucide-react-native/icons/coins';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import type { CreditCatalog } from '@/shared/api';
import { Card, Column, IconTile, Row, Text } from '@/shared/components';
import { isLiveApp, useOwnApps } from '@/shared/queries';

import { BoostButton } from './boost-button';
import { CreditAmount } from './credit-amount';

function RateRow({ label, delta }: { label: string; delta: number }) {
  return (
    <Row accessible justify="space-between">
      <Text variant="caption">{label}</Text>
      <CreditAmount delta={delta} />
    </Row>
  );
}

interface BalanceCardProps {
  balance: number;
  /** Undefined until it has loaded. */
  catalog: CreditCatalog | undefined;
}

export function BalanceCard({ balance, catalog }: BalanceCardProps) {
  const { t } = useTranslation('credits');
  const { t: tCommon } = useTranslation();
  const { boostCost, sessionCredits, completionCredits } = catalog ?? {};
  const liveApps = (useOwnApps().data ?? []).map(({ app }) => app).filter(isLiveApp);
  const boostCount = boostCost ? Math.floor(balance / boostCost) : 0;

  return (
    <Card>
      <Row justify="space-between">
        <Column fill gap="none">
          <Row
            accessible
            role="heading"
            aria-label={tCommon('header.credits', { count: balance })}
            gap="sm"
            align="baseline"
            wrap
          >
            <Text variant="display">{balance}</Text>
            <Text variant="cardTitle">{t('balance.unit', { count: balance })}</Text>
          </Row>
          {boostCost !== undefined && (
            <Text variant="caption" color="textSecondary">
              {boostCount > 0
                ? t('balance.boosts', { count: boostCount })
                : t('balance.missing', { count: boostCost - balance })}
            </Text>
          )}
        </Column>
        <IconTile icon={Coins} tone="warning" size={64} shape="circle" />
      </Row>
      {catalog && (
        <Card variant="inset">
          {sessionCredits !== undefined && (
            <RateRow label={t('rates.testDay')} delta={sessionCredits} />
          )}
          {completionCredits !== undefined && (
            <RateRow label={t('rates.completion')} delta={completionCredits} />
          )}
          <RateRow label={t('rates.boost')} delta={-catalog.boostCost} />
        </Card>
      )}
      {boostCost !== undefined &&
        boostCount > 0 &&
        liveApps.map((app) => (
          <BoostButton
            key={app.id}
            app={app}
            cost={boostCost}
            icon={Zap}
            variant={liveApps.length === 1 ? 'primary' : 'outline'}
            label={t('boost.named', { name: app.name })}
          />
        ))}
    </Card>
  );
}
