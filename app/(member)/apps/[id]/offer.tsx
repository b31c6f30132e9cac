export { OfferScreen as default } from '@/features/handshakes';
