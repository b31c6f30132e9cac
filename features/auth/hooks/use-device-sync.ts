import { useEffect, useEffectEvent } from 'react';

import { useIsOffline, useMe, useOnForeground } from '@/shared/runtime';
import { useServices } from '@/shared/services';

import { useUpdateMe } from '../queries';

/**
 * Reports a changed time zone or Android version at start, on reconnect and in the foreground.
 * A changed member triggers nothing, or two phones in different zones would overwrite each other
 * in a loop.
 */
export function useDeviceSync() {
  const services = useServices();
  const isOffline = useIsOffline();
  const { data: member } = useMe();
  const updateMe = useUpdateMe();

  function syncDevice() {
    if (!member || isOffline || updateMe.isPending) return;
    const { timeZone, androidApiLevel } = services.getDeviceInfo();
    if (timeZone !== member.timeZone || androidApiLevel !== member.androidApiLevel) {
      updateMe.mutate({ timeZone, androidApiLevel });
    }
  }

  useOnForeground(syncDevice);

  const handleConnectivityChange = useEffectEvent(syncDevice);
  useEffect(() => handleConnectivityChange(), [isOffline]);
}
