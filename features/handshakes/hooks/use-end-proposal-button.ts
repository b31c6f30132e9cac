import { useTranslation } from 'react-i18next';

import type { Handshake } from '@/shared/api';
import {
  confirm,
  showSnackbar,
  useMemberLabels,
  useShowError,
  type ButtonProps,
} from '@/shared/components';

import { useCancelHandshake, useDeclineHandshake } from '../queries';

/** The button that ends a proposal after a question: the recipient declines, the proposer cancels. */
export function useEndProposalButton(handshake: Handshake): ButtonProps {
  const { t } = useTranslation('handshakes');
  const showError = useShowError();
  const name = useMemberLabels().formatName(handshake.partner);
  const mutations = { decline: useDeclineHandshake(), cancel: useCancelHandshake() };
  const action = handshake.isIncoming ? 'decline' : 'cancel';

  async function endProposal() {
    const isConfirmed = await confirm({
      title: t(`${action}.title`, { name }),
      message: t(`${action}.message`, { name }),
      confirmLabel: t(`${action}.confirm`),
      cancelLabel: t('keepOffer'),
      destructive: true,
    });
    if (!isConfirmed) return;
    // The callbacks of `mutate` would not run, because the refetch unmounts the proposal's card.
    await mutations[action]
      .mutateAsync(handshake.id)
      .then(() => showSnackbar(t(`${action}.done`)), showError);
  }

  return {
    variant: 'secondary',
    label: t(`${action}.action`),
    loading: mutations[action].isPending,
    onPress: () => void endProposal(),
  };
}
