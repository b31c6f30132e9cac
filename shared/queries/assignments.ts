import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { findListedItem, getAssignment, type Assignment } from '@/shared/api';

/** The prefix of every `usePagedQuery` that lists the member's own assignments. */
export const ASSIGNMENT_LISTS_KEY = ['assignments', 'list'] as const;

/** One assignment. It starts from a cached list, so that its screens also open offline. */
export function useAssignment(id: string | undefined) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['assignments', 'detail', id],
    queryFn: id ? () => getAssignment(id) : skipToken,
    initialData: () =>
      id ? findListedItem<Assignment>(queryClient, ASSIGNMENT_LISTS_KEY, id) : undefined,
    initialDataUpdatedAt: 0,
  });
}
