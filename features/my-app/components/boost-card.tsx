import { router } from 'expo-router';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { getProblem, type App } from '@/shared/api';
import { Button, confirm, SectionCard, showSnackbar, useShowError } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { isLiveApp } from '@/shared/queries';

import { useBoostApp } from '../queries';

export function BoostCard({ app }: { app: App }) {
  const { t } = useTranslation('my-app');
  const { formatTimeLeft } = useFormatters();
  const showError = useShowError();
  const cost = app.settings?.boostCost;
  const boost = useBoostApp(app.id);
  if (!isLiveApp(app) || cost === undefined) return null;

  const boostedUntil = app.isBoosted ? app.settings?.boostedUntil : undefined;
  const action = boostedUntil ? 'extend' : 'start';

  async function confirmAndBoost(count: number) {
    const isConfirmed = await confirm({
      title: t(`boost.${action}.question`, { name: app.name }),
      message: t(`boost.${action}.message`),
      confirmLabel: t('boost.spend', { count }),
    });
    if (!isConfirmed) return;
    boost.mutate(undefined, {
      onSuccess: () => showSnackbar(t('boost.done', { name: app.name })),
      onError(error) {
        showError(error);
        if (getProblem(error)?.code === 'insufficient_credits') router.push('/credits');
      },
    });
  }

  return (
    <SectionCard
      icon={Zap}
      tone="warning"
      title={
        boostedUntil
          ? t('boost.activeTitle', { timeLeft: formatTimeLeft(boostedUntil) })
          : t('boost.title')
      }
      description={t(`boost.${action}.description`)}
    >
      <Button
        variant="outline"
        label={t(`boost.${action}.action`, { count: cost })}
        loading={boost.isPending}
        onPress={() => void confirmAndBoost(cost)}
      />
    </SectionCard>
  );
}
