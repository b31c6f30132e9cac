import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  cancelReplacementRequest,
  fetchAllItems,
  listAppAssignments,
  updateApp,
  usePagedQuery,
  type AssignmentPage,
  type AssignmentScope,
  type AssignmentState,
  type SetupStep,
} from '@/shared/api';
import { listAppAssignmentsQueryLimitMax } from '@/shared/api/generated/limits/assignments';
import { appKeys, useRefreshApps } from '@/shared/queries';

/** The order of the testers on My App's overview. */
const OPEN_STATE_ORDER: AssignmentState[] = ['flagged', 'active', 'pending_optin'];

/** Loads all open assignments as one page, since a flagged one can be on the server's last. */
async function fetchCurrentTesters(appId: string): Promise<AssignmentPage> {
  const items = await fetchAllItems((cursor) =>
    listAppAssignments(appId, { scope: 'open', limit: listAppAssignmentsQueryLimitMax, cursor }),
  );
  items.sort(
    (first, second) =>
      OPEN_STATE_ORDER.indexOf(first.state) - OPEN_STATE_ORDER.indexOf(second.state) ||
      Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
  return { items, nextCursor: null };
}

export function useTesters(appId: string, scope: AssignmentScope) {
  return usePagedQuery({
    queryKey: [...appKeys.all, appId, 'testers', scope],
    fetchPage: (cursor) =>
      scope === 'open' ? fetchCurrentTesters(appId) : listAppAssignments(appId, { scope, cursor }),
  });
}

export function useSaveSetupSteps(appId: string) {
  return useMutation({
    mutationFn: (completedSetupSteps: SetupStep[]) => updateApp(appId, { completedSetupSteps }),
    onSuccess: useRefreshApps(),
    // Each request holds the whole list, so they must arrive in order.
    scope: { id: `setup-steps:${appId}` },
  });
}

export function useCancelReplacementRequest(requestId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => cancelReplacementRequest(requestId),
    onSettled: () => queryClient.invalidateQueries({ queryKey: appKeys.all }),
  });
}
