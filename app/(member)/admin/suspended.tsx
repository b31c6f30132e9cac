export { SuspendedMembersScreen as default } from '@/features/admin';
