export { TestPlanScreen as default } from '@/features/readiness';
