import { createStore } from 'zustand';

import type { Network } from '@/shared/services';

const MIN_PROBE_DELAY_MS = 2_000;
const MAX_PROBE_DELAY_MS = 30_000;

/** After this long without a failure, the next failure starts again at the minimum delay. */
const BACKOFF_RESET_MS = 2 * MAX_PROBE_DELAY_MS;

interface ConnectivityOptions {
  network: Network;
  /** Sends a cheap request, whose outcome arrives through `reportReachability` like any other. */
  probe(): Promise<unknown>;
  onRecovery(): void;
}

export type Connectivity = ReturnType<typeof createConnectivity>;

/**
 * Offline means that the phone has no network or that the last request did not reach the server.
 * Only a probe triggers `onRecovery`, so one route that keeps failing cannot cause a refetch loop.
 */
export function createConnectivity({ network, probe, onRecovery }: ConnectivityOptions) {
  const store = createStore(() => ({ isConnected: true, isReachable: true }));
  let isWatching = false;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let probeDelayMs = MIN_PROBE_DELAY_MS;
  let lastFailureMs = 0;

  function cancelProbe() {
    clearTimeout(probeTimer);
    probeTimer = undefined;
  }

  async function runProbe() {
    cancelProbe();
    // A failed probe has already scheduled the next one, through `reportReachability`.
    await probe().then(onRecovery, () => {});
  }

  function scheduleProbe() {
    if (!isWatching || probeTimer !== undefined || !store.getState().isConnected) return;
    const isNewOutage = Date.now() - lastFailureMs > BACKOFF_RESET_MS;
    probeDelayMs = isNewOutage
      ? MIN_PROBE_DELAY_MS
      : Math.min(probeDelayMs * 2, MAX_PROBE_DELAY_MS);
    lastFailureMs = Date.now();
    probeTimer = setTimeout(runProbe, probeDelayMs);
  }

  return {
    store,

    reportReachability(isReachable: boolean): void {
      store.setState({ isReachable });
      if (!isReachable) scheduleProbe();
    },

    /** Follows the network and probes after failures, until the returned function is called. */
    watch(): () => void {
      isWatching = true;
      if (!store.getState().isReachable) scheduleProbe();
      const unsubscribe = network.subscribe((isConnected) => {
        const hasReconnected = isConnected && !store.getState().isConnected;
        store.setState({ isConnected });
        if (hasReconnected) void runProbe();
      });
      return () => {
        isWatching = false;
        cancelProbe();
        unsubscribe();
      };
    },
  };
}
