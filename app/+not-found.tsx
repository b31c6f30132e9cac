export { NotFoundScreen as default } from '@/features/auth';
