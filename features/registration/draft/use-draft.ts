import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAuthSession, useIsOffline, useOnForeground, useRuntime } from '@/shared/runtime';

import { getDraftStore } from './draft-store';

/**
 * The member's draft and its store.
 * While `isSyncEnabled`, syncs on mount, on reconnect and in the foreground.
 */
export function useDraft({ isSyncEnabled = true } = {}) {
  const runtime = useRuntime();
  // Kept from the first render, because a screen can render once more after a sign-out.
  const [session] = useState(useAuthSession());
  if (!session) throw new Error('useDraft was called without an auth session.');
  const store = getDraftStore(runtime, session);
  const { record, ...status } = useStore(store.state);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isSyncEnabled && !isOffline) void store.sync();
  }, [isSyncEnabled, isOffline, store]);
  useOnForeground(() => {
    if (isSyncEnabled) void store.sync();
  });

  return { store, draft: record.draft, ...status };
}
