import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  removeOldestQuery,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { getMemberKey } from '@/shared/storage';

const STALE_TIME_MS = 30_000;
const MAX_CACHE_AGE_MS = 14 * 24 * 60 * 60_000;
const SAVE_INTERVAL_MS = 500;

/** Android cannot read back a value above 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
const MAX_CACHE_LENGTH = 600_000;

export function createQueryClient(): QueryClient {
  // `always` makes a request fail at once when offline instead of pausing. Nothing retries,
  // because the runtime refetches when the server is reachable again.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: MAX_CACHE_AGE_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Throws when the result is too long, upon which the persister leaves out the oldest query. */
function serializeCache(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      // An axios error holds its request, including the token.
      status: 'success',
      error: null,
      fetchFailureReason: null,
      // Restored data is shown at once and refetched on first use.
      isInvalidated: true,
    },
  }));
  const json = JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
  if (json.length > MAX_CACHE_LENGTH) {
    throw new Error(`Query cache length ${json.length} exceeds ${MAX_CACHE_LENGTH}.`);
  }
  return json;
}

/**
 * Restores the member's cached queries and saves every later change.
 * Resolves to the function that stops saving and deletes the stored cache.
 */
export async function persistQueryCache(queryClient: QueryClient, memberId: string) {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: getMemberKey(memberId, 'query-cache'),
    throttleTime: SAVE_INTERVAL_MS,
    serialize: serializeCache,
    retry: removeOldestQuery,
  });
  // Another version of the app may expect responses of another shape.
  const options = { queryClient, persister, buster: Constants.expoConfig?.version };

  // The library deletes a cache that it cannot read before it rejects.
  await persistQueryClientRestore({ ...options, maxAge: MAX_CACHE_AGE_MS }).catch(console.warn);
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    // The default leaves out a query whose refetch failed, which is every query when offline.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  });

  return async function deleteQueryCache() {
    unsubscribe();
    await persister.removeClient();
  };
}
