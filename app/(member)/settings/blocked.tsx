export { BlockedMembersScreen as default } from '@/features/safety';
