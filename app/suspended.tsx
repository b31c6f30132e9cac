export { SuspendedScreen as default } from '@/features/auth';
