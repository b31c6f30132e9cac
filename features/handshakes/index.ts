export { FindPartnersScreen } from './screens/find-partners-screen';
export { HandshakeScreen } from './screens/handshake-screen';
export { HandshakesScreen } from './screens/handshakes-screen';
export { OfferScreen } from './screens/offer-screen';
export { PartnersScreen } from './screens/partners-screen';
