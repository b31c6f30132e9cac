export { MemberReviewScreen as default } from '@/features/admin';
