export { TroubleshootScreen as default } from '@/features/reports';
