export { ConsentScreen as default } from '@/features/auth';
