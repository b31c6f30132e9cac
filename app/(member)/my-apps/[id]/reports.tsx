export { AppReportsScreen as default } from '@/features/reports';
