import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { isUnreachableError } from '@/shared/api';
import { useOnForeground, useRuntime } from '@/shared/runtime';

import { queueInstallChecks } from '../install-checks';

function useRunInstallChecks() {
  const runtime = useRuntime();
  return useCallback(() => {
    queueInstallChecks(runtime).catch((error: unknown) => {
      if (!isUnreachableError(error)) console.warn('Installed check failed:', String(error));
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
