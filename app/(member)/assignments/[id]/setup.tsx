export { SetupScreen as default } from '@/features/testing';
