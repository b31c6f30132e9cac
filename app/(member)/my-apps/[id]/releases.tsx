export { ReleasesScreen as default } from '@/features/readiness';
