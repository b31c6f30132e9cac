import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import {
  confirmOptIn,
  invalidateTopics,
  leaveAssignment,
  listAssignments,
  usePagedQuery,
  type Assignment,
  type AssignmentPage,
} from '@/shared/api';
import { listAssignmentsQueryLimitMax } from '@/shared/api/generated/limits/assignments';
import { ASSIGNMENT_LISTS_KEY } from '@/shared/queries';
import { useMe } from '@/shared/runtime';
import { useServices } from '@/shared/services';

/** One page holds them all: a member has fewer open assignments than the maximum page size. */
const openAssignmentsQuery = infiniteQueryOptions({
  queryKey: [...ASSIGNMENT_LISTS_KEY, 'open'],
  queryFn: () => listAssignments({ scope: 'open', limit: listAssignmentsQueryLimitMax }),
  initialPageParam: null,
  getNextPageParam: () => null,
});

function selectAssignments({ pages }: InfiniteData<AssignmentPage>): Assignment[] {
  return pages.flatMap((page) => page.items);
}

/** The member's `pending_optin`, `active` and `flagged` assignments, as `data`. */
export function useOpenAssignments() {
  return useInfiniteQuery({ ...openAssignmentsQuery, select: selectAssignments });
}

/** For list rows. The tab bar keeps the assignments current, so a row does not refetch them. */
export function useHasOpenAssignment(appId: string): boolean {
  const { data = false } = useInfiniteQuery({
    ...openAssignmentsQuery,
    refetchOnMount: false,
    select: (pages) => selectAssignments(pages).some((assignment) => assignment.appId === appId),
  });
  return data;
}

/** For code outside screens. Falls back to the cache, and rejects only if that is empty too. */
export async function fetchOpenAssignments(queryClient: QueryClient): Promise<Assignment[]> {
  await queryClient.prefetchInfiniteQuery(openAssignmentsQuery);
  return selectAssignments(await queryClient.ensureInfiniteQueryData(openAssignmentsQuery));
}

/** `roundOffers` includes those on pages that are not loaded. */
export function useEndedAssignments() {
  const query = usePagedQuery({
    queryKey: [...ASSIGNMENT_LISTS_KEY, 'ended'],
    fetchPage: (cursor) => listAssignments({ scope: 'ended', cursor }),
  });
  const firstPage: AssignmentPage | undefined = query.data?.pages[0];
  return { ...query, roundOffers: firstPage?.roundOffers ?? [] };
}

/**
 * Asks the phone again on each return to the foreground. Undefined until the first result, and
 * `unknown` without consent.
 */
export function useInstallStatus(packageId: string) {
  const { installedCheck } = useServices();
  const hasConsent = useMe().data?.installCheckConsent ?? false;
  const { data } = useQuery({
    queryKey: ['install-status', packageId],
    queryFn: () => installedCheck.check(packageId),
    enabled: hasConsent,
    staleTime: 0,
  });
  return hasConsent ? data?.status : 'unknown';
}

/** Also refetches after a refusal, which means that the assignment has changed meanwhile. */
function useAssignmentMutation(mutationFn: () => Promise<Assignment>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => invalidateTopics(queryClient, ['assignments', 'me', 'credits', 'apps']),
  });
}

export function useConfirmOptIn(assignmentId: string) {
  return useAssignmentMutation(() => confirmOptIn(assignmentId));
}

export function useLeaveAssignment(assignmentId: string) {
  return useAssignmentMutation(() => leaveAssignment(assignmentId));
}
