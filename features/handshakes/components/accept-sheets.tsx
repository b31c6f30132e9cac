import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { AppSummary, Handshake, ReplacementOffer } from '@/shared/api';
import { BottomSheet, Button, Notice } from '@/shared/components';
import { useProblemMessages } from '@/shared/i18n';
import { useServices } from '@/shared/services';

import { useAcceptHandshake, useAcceptReplacementOffer } from '../queries';
import { Commitment } from './commitment';

interface CommitmentSheetProps {
  app: AppSummary;
  request: { isPending: boolean; error: unknown };
  onAccept: () => void;
  onClose: () => void;
}

function CommitmentSheet({ app, request, onAccept, onClose }: CommitmentSheetProps) {
  const { t } = useTranslation('handshakes');
  const { getErrorMessage } = useProblemMessages();
  return (
    <BottomSheet
      visible
      title={t('commitment.title')}
      // Closing unmounts the mutation, and the member would never see its outcome.
      onClose={() => !request.isPending && onClose()}
      footer={
        <>
          {request.error ? <Notice tone="error" message={getErrorMessage(request.error)} /> : null}
          <Button
            size="large"
            label={t('commitment.accept')}
            loading={request.isPending}
            onPress={onAccept}
          />
        </>
      }
    >
      <Commitment app={app} />
    </BottomSheet>
  );
}

export function AcceptHandshakeSheet(props: { handshake: Handshake; onClose: () => void }) {
  const { handshake, onClose } = props;
  const { haptics } = useServices();
  const acceptHandshake = useAcceptHandshake();

  function showAcceptedHandshake() {
    haptics.play('success');
    onClose();
    router.push(`/handshakes/${handshake.id}`);
  }

  return (
    <CommitmentSheet
      app={handshake.partnerApp}
      request={acceptHandshake}
      onAccept={() => acceptHandshake.mutate(handshake.id, { onSuccess: showAcceptedHandshake })}
      onClose={onClose}
    />
  );
}

export function AcceptOfferSheet(props: { offer: ReplacementOffer; onClose: () => void }) {
  const { offer, onClose } = props;
  const { haptics } = useServices();
  const acceptOffer = useAcceptReplacementOffer();

  function showSetup(assignment: { id: string }) {
    haptics.play('success');
    onClose();
    router.push(`/assignments/${assignment.id}/setup`);
  }

  return (
    <CommitmentSheet
      app={offer.app}
      request={acceptOffer}
      onAccept={() => acceptOffer.mutate(offer.id, { onSuccess: showSetup })}
      onClose={onClose}
    />
  );
}
