export { InviteRow } from './components/invite-row';
export { useResumePendingInvite, useSignInInvite } from './hooks/use-pending-invite';
export { InviteScreen } from './screens/invite-screen';
export { JoinScreen } from './screens/join-screen';
