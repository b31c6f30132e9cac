export { HandshakeScreen as default } from '@/features/handshakes';
