import type { Handshake, HandshakeBox, HandshakePage, ReplacementOfferPage } from '@/shared/api';

import { defineRoute, findById, paginate } from '../route';

function getBox(handshake: Handshake): HandshakeBox {
  if (handshake.state !== 'proposed') return 'past';
  return handshake.isIncoming ? 'incoming' : 'outgoing';
}

export const handshakeRoutes = [
  defineRoute<HandshakePage>('GET /handshakes', ({ data, query }) => ({
    ...paginate(
      data.handshakes.filter((handshake) => !query.box || getBox(handshake) === query.box),
      query,
    ),
    incomingCount: data.handshakes.filter((handshake) => getBox(handshake) === 'incoming').length,
  })),
  defineRoute<Handshake>('GET /handshakes/{id}', ({ data, params }) =>
    findById(data.handshakes, params.id),
  ),
  defineRoute<ReplacementOfferPage>('GET /replacement-offers', ({ data, query }) =>
    paginate(data.replacementOffers, query),
  ),
];
