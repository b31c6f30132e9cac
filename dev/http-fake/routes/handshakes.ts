import { randomUUID } from 'node:crypto';

import type {
  Assignment,
  Handshake,
  HandshakeBatch,
  HandshakeBatchResult,
  HandshakeBox,
  HandshakePage,
  HandshakeProposal,
  HandshakeState,
  ReplacementOffer,
  ReplacementOfferPage,
  SuggestedPartners,
} from '@/shared/api';

import { buildAssignment, buildHandshake } from '../builders';
import type { FakeData } from '../data';
import { defineRoute, findById, paginate } from '../route';

function getBox(handshake: Handshake): HandshakeBox {
  if (handshake.state !== 'proposed') return 'past';
  return handshake.isIncoming ? 'incoming' : 'outgoing';
}

function addProposal(data: FakeData, { fromAppId, toAppId }: HandshakeProposal): Handshake {
  const ownApps = data.overviews.map((overview) => overview.app);
  const partnerApp = findById(data.apps, toAppId);
  const handshake = buildHandshake({
    isIncoming: false,
    ownApp: findById(ownApps, fromAppId),
    partnerApp,
    partner: partnerApp.owner,
  });
  data.handshakes.unshift(handshake);
  return handshake;
}

function setState(data: FakeData, id: string | undefined, state: HandshakeState): Handshake {
  return Object.assign(findById(data.handshakes, id), { state });
}

function removeOffer(data: FakeData, id: string | undefined): ReplacementOffer {
  const offer = findById(data.replacementOffers, id);
  data.replacementOffers = data.replacementOffers.filter((candidate) => candidate !== offer);
  return offer;
}

export const handshakeRoutes = [
  defineRoute<HandshakePage>('GET /handshakes', ({ data, query }) => ({
    ...paginate(
      data.handshakes.filter((handshake) => !query.box || getBox(handshake) === query.box),
      query,
    ),
    incomingCount: data.handshakes.filter((handshake) => getBox(handshake) === 'incoming').length,
  })),
  defineRoute<Handshake, HandshakeProposal>('POST /handshakes', ({ data, body }) =>
    addProposal(data, body),
  ),
  defineRoute<HandshakeBatchResult, HandshakeBatch>('POST /handshakes/batch', ({ data, body }) => ({
    items: body.toAppIds.map((toAppId) => ({
      toAppId,
      handshakeId: addProposal(data, { fromAppId: body.fromAppId, toAppId }).id,
    })),
  })),
  defineRoute<Handshake>('GET /handshakes/{id}', ({ data, params }) =>
    findById(data.handshakes, params.id),
  ),
  defineRoute<Handshake>('POST /handshakes/{id}/accept', ({ data, params }) => {
    const handshake = setState(data, params.id, 'accepted');
    return Object.assign(handshake, {
      assignmentId: randomUUID(),
      ownAppOptInUrl: buildAssignment({ app: handshake.ownApp }).optInUrl,
      partnerAppOptInUrl: buildAssignment({ app: handshake.partnerApp }).optInUrl,
    });
  }),
  defineRoute<Handshake>('POST /handshakes/{id}/decline', ({ data, params }) =>
    setState(data, params.id, 'declined'),
  ),
  defineRoute<Handshake>('POST /handshakes/{id}/cancel', ({ data, params }) =>
    setState(data, params.id, 'cancelled'),
  ),
  defineRoute<SuggestedPartners>('GET /apps/{id}/suggested-partners', ({ data }) => ({
    items: data.apps.filter((app) => !app.isOwn),
    missingTesterCount: 16,
    proposalAllowance: 20,
    openAssignmentCount: 0,
    pendingProposalCount: 0,
  })),

  defineRoute<ReplacementOfferPage>('GET /replacement-offers', ({ data, query }) =>
    paginate(data.replacementOffers, query),
  ),
  defineRoute<Assignment>('POST /replacement-offers/{id}/accept', ({ data, params }) => {
    const { app, owner } = removeOffer(data, params.id);
    const assignment = buildAssignment({ app, owner, state: 'pending_optin', optedIn: false });
    data.assignments.push(assignment);
    return assignment;
  }),
  defineRoute<void>('POST /replacement-offers/{id}/decline', ({ data, params }) => {
    removeOffer(data, params.id);
  }),
];
