import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOffline, useRuntime } from '@/shared/runtime';

import { registerForNotifications } from '../delivery';
import { useNotificationPermission } from './use-notification-permission';

/** Registers this phone once it has the permission, and again after each time offline. */
export function useDeviceRegistration(): void {
  const runtime = useRuntime();
  const permission = useNotificationPermission();
  const isOffline = useIsOffline();
  const { mutate: register } = useMutation({ mutationFn: () => registerForNotifications(runtime) });

  useEffect(() => {
    if (permission === 'granted' && !isOffline) register();
  }, [permission, isOffline, register]);
}
