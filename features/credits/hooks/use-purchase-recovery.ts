import { useEffect } from 'react';

import { useIsOffline, useMe, useOnForeground } from '@/shared/runtime';

import { useRecoverPurchases } from '../queries';

/**
 * Settles unfinished purchases at start, in the foreground and on reconnect. It also does so when
 * the balance changes, since the server's retry may have credited one that can now be finished.
 */
export function usePurchaseRecovery(): void {
  const { mutate: recover } = useRecoverPurchases();
  const isOffline = useIsOffline();
  const balance = useMe().data?.credits;

  useOnForeground(() => recover());
  useEffect(() => {
    if (!isOffline) recover();
  }, [isOffline, balance, recover]);
}
