import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getProblem, type App } from '@/shared/api';
import { Button, confirm, showSnackbar, useShowError, type ButtonProps } from '@/shared/components';

import { useBoostApp } from '../queries';

interface BoostButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'variant'> {
  app: App;
  cost: number;
}

/** Boosts `app` after a dialog that states the cost. Leads to Credits when the balance is too low. */
export function BoostButton({ app, cost, ...buttonProps }: BoostButtonProps) {
  const { t } = useTranslation('credits');
  const showError = useShowError();
  const boost = useBoostApp(app.id);
  const action = app.isBoosted ? 'extend' : 'start';

  async function confirmAndBoost() {
    const isConfirmed = await confirm({
      title: t(`boost.${action}.question`, { name: app.name }),
      message: t(`boost.${action}.message`),
      confirmLabel: t('boost.spend', { count: cost }),
    });
    if (!isConfirmed) return;
    boost.mutate(undefined, {
      onSuccess: () => showSnackbar(t('boost.done', { name: app.name })),
      onError(error) {
        showError(error);
        if (getProblem(error)?.code === 'insufficient_credits') router.navigate('/credits');
      },
    });
  }

  return (
    <Button {...buttonProps} loading={boost.isPending} onPress={() => void confirmAndBoost()} />
  );
}
