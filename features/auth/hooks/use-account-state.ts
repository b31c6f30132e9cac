import { useAuthStatus, useMe } from '@/shared/runtime';

type AccountState = 'signedOut' | 'loading' | 'suspended' | 'profileIncomplete' | 'member';

/** Decides which routes are reachable. `loading` means a token without a cached member. */
export function useAccountState(): AccountState {
  const authStatus = useAuthStatus();
  const { data: member } = useMe();
  if (authStatus === 'signedOut') return 'signedOut';
  if (!member) return 'loading';
  if (member.status === 'suspended') return 'suspended';
  return member.isProfileComplete ? 'member' : 'profileIncomplete';
}

/** The router ignores a navigation to a guarded route, so each state has its own start. */
export const START_ROUTES = {
  signedOut: '/sign-in',
  loading: '/',
  suspended: '/suspended',
  profileIncomplete: '/profile-setup',
  member: '/',
} as const satisfies Record<AccountState, string>;
