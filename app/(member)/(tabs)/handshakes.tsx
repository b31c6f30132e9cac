export { HandshakesScreen as default } from '@/features/handshakes';
