export { FindPartnersScreen as default } from '@/features/handshakes';
