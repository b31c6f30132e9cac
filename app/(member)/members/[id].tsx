export { MemberProfileScreen as default } from '@/features/discovery';
