import type { Query, QueryClient } from '@tanstack/react-query';

import type { LiveTopic } from './generated/client';

/** `invalidateQueries` does not restart such a fetch, and its older response then counts as fresh. */
function hasUninterruptibleFetch(query: Query): boolean {
  const { fetchStatus, data } = query.state;
  return fetchStatus === 'fetching' && (data === undefined || !query.isActive());
}

/**
 * Invalidates each query whose key starts with one of `topics`, and every query for `resync`.
 * Resolves after the refetches.
 */
export async function invalidateTopics(queryClient: QueryClient, topics: LiveTopic[]) {
  const predicate = ({ queryKey }: Query) =>
    topics.some((topic) => topic === 'resync' || topic === queryKey[0]);
  const fetchingQueries = queryClient
    .getQueryCache()
    .findAll({ predicate })
    .filter(hasUninterruptibleFetch);

  await Promise.all([
    queryClient.invalidateQueries({ predicate }),
    ...fetchingQueries.map(async ({ promise, queryKey }) => {
      await Promise.allSettled([promise]);
      await queryClient.invalidateQueries({ queryKey, exact: true });
    }),
  ]);
}
