import { Stack } from 'expo-router';

import { useDeviceSync } from '@/features/auth';
import { usePurchaseRecovery } from '@/features/credits';
import { useResumePendingInvite } from '@/features/invites';
import { NotificationHost, useLiveUpdates } from '@/features/notifications';
import { CountedDayToast, useForegroundInstallChecks } from '@/features/testing';

/** A link into any screen has the tabs below it, so that Back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };

/** Mounted while a member is signed in, so hooks that run beside every screen are called here. */
export default function MemberLayout() {
  useDeviceSync();
  useLiveUpdates();
  useResumePendingInvite();
  useForegroundInstallChecks();
  usePurchaseRecovery();

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <CountedDayToast />
      <NotificationHost />
    </>
  );
}
