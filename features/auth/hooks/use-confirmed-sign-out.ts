import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { confirm, useShowError } from '@/shared/components';
import { useQueueItems, useSignOut } from '@/shared/runtime';

/** Signs out after a question, which warns about items that the queue has not sent. */
export function useConfirmedSignOut() {
  const { t } = useTranslation('auth');
  const queuedCount = useQueueItems().length;
  const signOut = useSignOut();
  const showError = useShowError();
  const mutation = useMutation({ mutationFn: () => signOut(), onError: showError });

  async function requestSignOut() {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message:
        queuedCount > 0 ? t('signOut.queuedWarning', { count: queuedCount }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      destructive: queuedCount > 0,
    });
    if (isConfirmed) mutation.mutate();
  }

  return { requestSignOut, isSigningOut: mutation.isPending };
}
