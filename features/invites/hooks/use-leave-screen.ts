import { router } from 'expo-router';

import { START_ROUTES, useAccountState } from '@/features/auth';

/** `navigateBack` for a screen that is also reachable where `/` is guarded. */
export function useLeaveScreen() {
  const startRoute = START_ROUTES[useAccountState()];
  return function leaveScreen() {
    if (router.canGoBack()) router.back();
    else router.replace(startRoute);
  };
}
