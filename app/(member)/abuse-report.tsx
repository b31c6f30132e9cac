export { AbuseReportScreen as default } from '@/features/safety';
