export { ApplicationScreen as default } from '@/features/readiness';
