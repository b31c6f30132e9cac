import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Member } from '@/shared/api';
import { formatAuthorization } from '@/shared/api/configure-http-client';

import { meQuery, serverConfigQuery } from './account-queries';
import type { AuthSession } from './auth';
import { useRuntime } from './runtime-provider';

export function useAuthSession(): AuthSession | null {
  return useStore(useRuntime().auth.store, (state) => state.session);
}

export function useAuthStatus(): 'signedIn' | 'signedOut' {
  return useAuthSession() ? 'signedIn' : 'signedOut';
}

export function useSignIn() {
  return useRuntime().auth.signIn;
}

export function useSignOut() {
  return useRuntime().auth.signOut;
}

export function useMe() {
  return useQuery({ ...meQuery, enabled: useAuthStatus() === 'signedIn' });
}

/** Returns the function that stores a member from a response as the result of `useMe`. */
export function useSetMe() {
  const { queryClient } = useRuntime();
  return useCallback(
    (member: Member) => void queryClient.setQueryData(meQuery.queryKey, member),
    [queryClient],
  );
}

export function useServerConfig() {
  return useQuery(serverConfigQuery);
}

/** The `source` of an image on the server. `path` is relative to the server's address. */
export function useApiImageSource(path: string | undefined) {
  const { apiUrl } = useRuntime().services;
  const session = useAuthSession();
  return useMemo(() => {
    if (!path) return undefined;
    const headers = session ? { Authorization: formatAuthorization(session.token) } : undefined;
    return { uri: apiUrl + path, headers };
  }, [apiUrl, path, session]);
}
