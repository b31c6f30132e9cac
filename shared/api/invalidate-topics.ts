import type { QueryClient } from '@tanstack/react-query';

import type { LiveTopic } from './generated/client';

/** Invalidates each query whose key starts with one of `topics`. Resolves after the refetches. */
export function invalidateTopics(queryClient: QueryClient, topics: LiveTopic[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => topics.some((topic) => topic === queryKey[0]),
  });
}
