export { AdminScreen } from './screens/admin-screen';
export { AuditLogScreen } from './screens/audit-log-screen';
export { CaseScreen } from './screens/case-screen';
export { MemberReviewScreen } from './screens/member-review-screen';
export { SuspendedMembersScreen } from './screens/suspended-members-screen';
