import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Member } from '@/shared/api';

import { meQuery, serverConfigQuery } from './account-queries';
import { useAuthStatus } from './auth-hooks';
import { useRuntime } from './runtime-provider';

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
