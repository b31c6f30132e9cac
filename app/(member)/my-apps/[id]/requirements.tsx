export { RequirementsScreen as default } from '@/features/readiness';
