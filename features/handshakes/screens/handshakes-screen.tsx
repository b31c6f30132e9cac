import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnsureConsent } from '@/features/auth';
import { HandshakeBox, type Handshake, type ReplacementOffer } from '@/shared/api';
import { Card, PagedList, SegmentedControl, Skeleton, TabScreen } from '@/shared/components';

import { AcceptHandshakeSheet, AcceptOfferSheet } from '../components/accept-sheets';
import { HandshakeSummary } from '../components/handshake-summary';
import { HandshakesEmptyState } from '../components/handshakes-empty-state';
import { PastHandshakeCard } from '../components/past-handshake-card';
import { ProposalActions } from '../components/proposal-actions';
import { ReplacementOfferCard } from '../components/replacement-offer-card';
import { useHandshakes, useIncomingProposalCount, useReplacementOffers } from '../queries';

const BOXES = Object.values(HandshakeBox);

/** The `box` route parameter selects the list, so that other screens can link to one. */
export function HandshakesScreen() {
  const { t } = useTranslation('handshakes');
  const params = useLocalSearchParams<{ box?: string }>();
  const box = BOXES.find((candidate) => candidate === params.box) ?? 'incoming';
  const ensureConsent = useEnsureConsent();
  const handshakes = useHandshakes(box);
  const offersQuery = useReplacementOffers();
  const offers = offersQuery.data ?? [];
  const incomingCount = useIncomingProposalCount(box) + offers.length;
  // The sheets live outside the list, because accepting removes their row.
  const [handshakeToAccept, setHandshakeToAccept] = useState<Handshake>();
  const [offerToAccept, setOfferToAccept] = useState<ReplacementOffer>();

  async function runWithConsent(action: () => void) {
    if (await ensureConsent()) action();
  }

  function formatBoxLabel(value: HandshakeBox): string {
    if (value !== 'incoming' || incomingCount === 0) return t(`box.${value}`);
    return t('box.incomingWithCount', { incomingCount });
  }

  function renderHandshake(handshake: Handshake) {
    if (handshake.state !== 'proposed') return <PastHandshakeCard handshake={handshake} />;
    return (
      <Card>
        <HandshakeSummary handshake={handshake} />
        <ProposalActions
          handshake={handshake}
          onAccept={() => void runWithConsent(() => setHandshakeToAccept(handshake))}
        />
      </Card>
    );
  }

  const visibleOffers = box === 'incoming' ? offers : [];
  return (
    <TabScreen title={t('title')} subtitle={t('subtitle')} body="list">
      <PagedList
        query={handshakes}
        onRefresh={() => Promise.all([handshakes.refetch(), offersQuery.refetch()])}
        header={
          <>
            <SegmentedControl
              options={BOXES.map((value) => ({ value, label: formatBoxLabel(value) }))}
              value={box}
              onChange={(value) => router.setParams({ box: value })}
            />
            {visibleOffers.map((offer) => (
              <ReplacementOfferCard
                key={offer.id}
                offer={offer}
                onAccept={() => void runWithConsent(() => setOfferToAccept(offer))}
              />
            ))}
          </>
        }
        renderItem={renderHandshake}
        skeleton={<Skeleton variant={box === 'past' ? 'row' : 'card'} />}
        empty={visibleOffers.length === 0 ? <HandshakesEmptyState box={box} /> : <></>}
      />
      {handshakeToAccept && (
        <AcceptHandshakeSheet
          handshake={handshakeToAccept}
          onClose={() => setHandshakeToAccept(undefined)}
        />
      )}
      {offerToAccept && (
        <AcceptOfferSheet offer={offerToAccept} onClose={() => setOfferToAccept(undefined)} />
      )}
    </TabScreen>
  );
}
