import { useTranslation } from 'react-i18next';

import type { Readiness } from '@/shared/api';
import { confirm, showSnackbar, useShowError } from '@/shared/components';

import { useStartRound } from '../queries';

export function useConfirmedRoundStart({ app, round: currentRound }: Readiness) {
  const { t } = useTranslation('readiness');
  const showError = useShowError();
  const mutation = useStartRound(app.id);
  const round = currentRound + 1;

  async function startRound() {
    const isConfirmed = await confirm({
      title: t('newRound.title', { round }),
      message: t('newRound.message'),
      confirmLabel: t('newRound.confirm'),
    });
    if (!isConfirmed) return;
    await mutation.mutateAsync().then(() => showSnackbar(t('newRound.done', { round })), showError);
  }

  return { startRound: () => void startRound(), isStarting: mutation.isPending };
}
