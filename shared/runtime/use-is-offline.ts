import { useStore } from 'zustand';

import { useRuntime } from './runtime-provider';

export function useIsOffline(): boolean {
  return useStore(
    useRuntime().connectivity.store,
    (state) => !state.isConnected || !state.isReachable,
  );
}
