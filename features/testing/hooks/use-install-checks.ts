import { isAxiosError } from 'axios';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useOnForeground, useRuntime } from '@/shared/runtime';

import { queueInstallChecks } from '../install-checks';

function useRunInstallChecks() {
  const runtime = useRuntime();
  return useCallback(() => {
    queueInstallChecks(runtime).catch((error: unknown) => {
      // The Testing list already shows a failed request for the assignments.
      if (!isAxiosError(error)) console.warn('Installed check failed:', String(error));
    });
  }, [runtime]);
}

export function useForegroundInstallChecks() {
  useOnForeground(useRunInstallChecks());
}

/** Runs the installed check each time the calling screen opens. */
export function useFocusInstallChecks() {
  useFocusEffect(useRunInstallChecks());
}
