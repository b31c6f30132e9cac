import { router } from 'expo-router';
import { useEffect } from 'react';

import { meQuery, useRuntime } from '@/shared/runtime';

let onConsentScreenClosed: (() => void) | undefined;

/** Called by the consent screen. Resumes the waiting caller however the screen is left. */
export function useReportConsentScreenClosed() {
  useEffect(
    () => () => {
      onConsentScreenClosed?.();
      onConsentScreenClosed = undefined;
    },
    [],
  );
}

/**
 * Returns a function to await before starting a test. Without consent to the installed check it
 * opens the consent screen, and resolves to the member's answer once that has closed. An open
 * `BottomSheet` would cover that screen, so close it first.
 */
export function useEnsureConsent() {
  const { queryClient } = useRuntime();

  function hasConsent() {
    return queryClient.getQueryData(meQuery.queryKey)?.installCheckConsent ?? false;
  }

  return async function ensureConsent(): Promise<boolean> {
    if (hasConsent()) return true;
    await new Promise<void>((resolve) => {
      onConsentScreenClosed = resolve;
      router.navigate('/consent');
    });
    return hasConsent();
  };
}
