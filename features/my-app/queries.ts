import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useCreditCatalog } from '@/features/credits';
import {
  boostApp,
  cancelReplacementRequest,
  listAppAssignments,
  updateApp,
  usePagedQuery,
  type AssignmentScope,
  type SetupStep,
} from '@/shared/api';
import { appKeys, useRefreshApps } from '@/shared/queries';

export function useTesters(appId: string, scope: AssignmentScope) {
  return usePagedQuery({
    queryKey: [...appKeys.all, appId, 'testers', scope],
    fetchPage: (cursor) => listAppAssignments(appId, { scope, cursor }),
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

/** Keeps the request's id until it succeeds, so that a retry after a lost response charges once. */
export function useBoostApp(appId: string) {
  const queryClient = useQueryClient();
  const refreshApps = useRefreshApps();
  const [requestId, setRequestId] = useState(randomUUID);
  return useMutation({
    mutationFn: () => boostApp(appId, { id: requestId }),
    async onSuccess(app) {
      setRequestId(randomUUID());
      await refreshApps(app);
    },
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: ['me'] });
      void queryClient.invalidateQueries({ queryKey: ['credits'] });
    },
  });
}

export function useCancelReplacementRequest(requestId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => cancelReplacementRequest(requestId),
    onSettled: () => queryClient.invalidateQueries({ queryKey: appKeys.all }),
  });
}
