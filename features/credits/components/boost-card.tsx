import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import type { App } from '@/shared/api';
import { SectionCard } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { isLiveApp } from '@/shared/queries';

import { BoostButton } from './boost-button';

/** The boost of the member's own live app, for My App. */
export function BoostCard({ app }: { app: App }) {
  const { t } = useTranslation('credits');
  const { formatTimeLeft } = useFormatters();
  if (!isLiveApp(app) || !app.settings) return null;

  const { boostCost, boostedUntil } = app.settings;
  const action = app.isBoosted ? 'extend' : 'start';
  return (
    <SectionCard
      icon={Zap}
      tone="warning"
      title={
        app.isBoosted && boostedUntil
          ? t('boost.activeTitle', { timeLeft: formatTimeLeft(boostedUntil) })
          : t('boost.title')
      }
      description={t(`boost.${action}.description`)}
    >
      <BoostButton
        app={app}
        cost={boostCost}
        variant="outline"
        label={t(`boost.${action}.action`, { count: boostCost })}
      />
    </SectionCard>
  );
}
