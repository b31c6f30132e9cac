export { OwnReportsScreen as default } from '@/features/reports';
