import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useEnsureConsent } from '@/features/auth';
import type { Handshake } from '@/shared/api';
import {
  Button,
  Card,
  Notice,
  QueryView,
  StackScreen,
  useMemberLabels,
  useShowError,
} from '@/shared/components';
import { isLiveApp } from '@/shared/queries';
import { useServices } from '@/shared/services';

import { AcceptedHandshake } from '../components/accepted-handshake';
import { CommitmentCard } from '../components/commitment';
import { HandshakeSummary } from '../components/handshake-summary';
import { ProposalActions } from '../components/proposal-actions';
import { useIsSetUp } from '../hooks/use-is-set-up';
import { useAcceptHandshake, useHandshake } from '../queries';

function HandshakeContent({ handshake }: { handshake: Handshake }) {
  const { t } = useTranslation('handshakes');
  const name = useMemberLabels().formatName(handshake.partner);
  const { state, isIncoming } = handshake;
  if (state === 'accepted') return <AcceptedHandshake handshake={handshake} />;

  return (
    <>
      <Card>
        <HandshakeSummary handshake={handshake} />
        <Notice
          message={t(`explanation.${state}.${isIncoming ? 'incoming' : 'outgoing'}`, { name })}
        />
      </Card>
      {state === 'proposed' && <CommitmentCard app={handshake.partnerApp} />}
    </>
  );
}

function HandshakeFooter({ handshake }: { handshake: Handshake }) {
  const { t } = useTranslation(['handshakes', 'discovery']);
  const { haptics } = useServices();
  const showError = useShowError();
  const ensureConsent = useEnsureConsent();
  const acceptHandshake = useAcceptHandshake();
  const isSetUp = useIsSetUp(handshake);
  const { state, assignmentId, partnerApp } = handshake;

  async function acceptWithConsent() {
    if (!(await ensureConsent())) return;
    acceptHandshake.mutate(handshake.id, {
      onSuccess: () => haptics.play('success'),
      onError: showError,
    });
  }

  if (state === 'proposed') {
    return (
      <ProposalActions
        size="large"
        handshake={handshake}
        isAccepting={acceptHandshake.isPending}
        onAccept={() => void acceptWithConsent()}
      />
    );
  }
  if (assignmentId) {
    return (
      <Button
        size="large"
        label={isSetUp ? t('discovery:detail.openAssignment') : t('accepted.start')}
        onPress={() => router.push(`/assignments/${assignmentId}${isSetUp ? '' : '/setup'}`)}
      />
    );
  }
  if (state !== 'declined' && isLiveApp(partnerApp)) {
    return (
      <Button
        size="large"
        label={t('offerAgain')}
        onPress={() => router.replace(`/apps/${partnerApp.id}/offer`)}
      />
    );
  }
  return <Button size="large" label={t('browse')} onPress={() => router.dismissTo('/')} />;
}

export function HandshakeScreen() {
  const { t } = useTranslation('handshakes');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useHandshake(id);
  return (
    <StackScreen
      title={t('detailTitle')}
      onRefresh={query.refetch}
      footer={query.data && <HandshakeFooter handshake={query.data} />}
    >
      <QueryView query={query}>
        {(handshake) => <HandshakeContent handshake={handshake} />}
      </QueryView>
    </StackScreen>
  );
}
