export { CaseScreen as default } from '@/features/admin';
