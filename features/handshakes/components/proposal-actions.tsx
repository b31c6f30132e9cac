import { useTranslation } from 'react-i18next';

import type { Handshake } from '@/shared/api';
import { Button, ButtonRow, type ButtonProps } from '@/shared/components';

import { useEndProposalButton } from '../hooks/use-end-proposal-button';

interface ProposalActionsProps {
  handshake: Handshake;
  onAccept: () => void;
  isAccepting?: boolean;
  size?: ButtonProps['size'];
}

/** Decline and Accept for the recipient of a proposal; Cancel for its proposer. */
export function ProposalActions({ handshake, onAccept, isAccepting, size }: ProposalActionsProps) {
  const { t } = useTranslation('handshakes');
  const endProposalButton = useEndProposalButton(handshake);
  return (
    <ButtonRow>
      <Button {...endProposalButton} size={size} disabled={isAccepting} />
      {handshake.isIncoming && (
        <Button
          size={size}
          label={t('accept')}
          loading={isAccepting}
          disabled={endProposalButton.loading}
          onPress={onAccept}
        />
      )}
    </ButtonRow>
  );
}
