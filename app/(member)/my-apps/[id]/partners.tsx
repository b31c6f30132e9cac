export { PartnersScreen as default } from '@/features/handshakes';
