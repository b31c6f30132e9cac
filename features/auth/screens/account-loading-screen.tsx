import { QueryPlaceholder, Skeleton, StackScreen } from '@/shared/components';
import { useMe } from '@/shared/runtime';

import { SignOutButton } from '../components/sign-out-button';

/** Shown while the phone has a token but no cached member, so no guard can be decided. */
export function AccountLoadingScreen() {
  const meQuery = useMe();
  const hasFailed = meQuery.isError || meQuery.isPaused;
  return (
    <StackScreen title="" onBack={null} footer={hasFailed && <SignOutButton />}>
      <QueryPlaceholder query={meQuery} skeleton={<Skeleton />} />
    </StackScreen>
  );
}
