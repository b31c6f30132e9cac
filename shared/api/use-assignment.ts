import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import { getAssignment, type Assignment, type AssignmentPage } from './generated/client';

/** The prefix of every `usePagedQuery` that lists the member's own assignments. */
export const ASSIGNMENT_LISTS_KEY = ['assignments', 'list'] as const;

function findListedAssignment(queryClient: QueryClient, id: string): Assignment | undefined {
  return queryClient
    .getQueriesData<InfiniteData<AssignmentPage>>({ queryKey: ASSIGNMENT_LISTS_KEY })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((assignment) => assignment.id === id);
}

/** One assignment. It starts from a cached list, so that its screens also open offline. */
export function useAssignment(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['assignments', 'detail', id],
    queryFn: () => getAssignment(id),
    initialData: () => findListedAssignment(queryClient, id),
    initialDataUpdatedAt: 0,
  });
}
