import {
  Column,
  QueryPlaceholder,
  Skeleton,
  SkeletonBlock,
  StackScreen,
} from '@/shared/components';
import { useMe } from '@/shared/runtime';
import { typography } from '@/shared/theme';

import { SignOutButton } from '../components/sign-out-button';

/** Has the outline of the tab that follows, so that its content does not jump. */
function TabSkeleton() {
  return (
    <Column gap="xl">
      <Column gap="sm">
        <SkeletonBlock width="45%" height={typography.title.fontSize} />
        <SkeletonBlock width="60%" />
      </Column>
      <Skeleton />
    </Column>
  );
}

/** Shown while the phone has a token but no cached member, so no guard can be decided. */
export function AccountLoadingScreen() {
  const meQuery = useMe();
  const hasFailed = meQuery.isError || meQuery.isPaused;
  return (
    <StackScreen title="" onBack={null} footer={hasFailed && <SignOutButton />}>
      <QueryPlaceholder query={meQuery} skeleton={<TabSkeleton />} />
    </StackScreen>
  );
}
