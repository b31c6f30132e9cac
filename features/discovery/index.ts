export { AppStatusChip } from './components/app-chips';
export { useInviteDeveloper } from './hooks/use-invite-developer';
export { AppDetailScreen } from './screens/app-detail-screen';
export { DiscoveryScreen } from './screens/discovery-screen';
export { MemberProfileScreen } from './screens/member-profile-screen';
