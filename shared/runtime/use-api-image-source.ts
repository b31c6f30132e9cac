import { useMemo } from 'react';

import { formatAuthorization } from '@/shared/api/configure-http-client';

import { useAuthSession } from './auth-hooks';
import { useRuntime } from './runtime-provider';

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
