export { BugReportScreen as default } from '@/features/reports';
