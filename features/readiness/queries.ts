import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  acceptNewRound,
  declineNewRound,
  deleteFeature,
  getApplication,
  getNewestAppReadiness,
  getReadiness,
  getTestPlan,
  invalidateTopics,
  listFeatureNotes,
  listReleases,
  recordConsoleCount,
  recordOutcome,
  replaceAppRequirements,
  saveApplicationAnswer,
  saveFeature,
  saveReleaseNotes,
  startRound,
  usePagedQuery,
  type ApplicationQuestion,
  type AppRequirements,
  type LiveTopic,
  type Outcome,
  type Readiness,
} from '@/shared/api';

/** Stays pending until the queries of `topics` are refetched, so that no screen shows the old value. */
function useInvalidatingMutation<Variables = void, Result = unknown>(
  topics: LiveTopic[],
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => invalidateTopics(queryClient, topics),
  });
}

const getReadinessKey = (appId = 'newest') => ['apps', appId, 'readiness'];

/** Without `appId`, the newest app's. That response is also the initial data for the app's id. */
export function useReadiness(appId?: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getReadinessKey(appId),
    queryFn: () => (appId ? getReadiness(appId) : getNewestAppReadiness()),
    initialData() {
      const readiness = queryClient.getQueryData<Readiness>(getReadinessKey());
      return readiness?.app.id === appId ? readiness : undefined;
    },
    initialDataUpdatedAt: 0,
  });
}

export function useRecordConsoleCount(appId: string) {
  return useInvalidatingMutation(['apps'], (testerCount: number) =>
    recordConsoleCount(appId, { testerCount }),
  );
}

export function useRecordOutcome(appId: string) {
  return useInvalidatingMutation(['apps'], (outcome: Outcome) => recordOutcome(appId, { outcome }));
}

export function useStartRound(appId: string) {
  return useInvalidatingMutation(['apps', 'me'], () => startRound(appId));
}

export function useReplaceRequirements(appId: string) {
  return useInvalidatingMutation(['apps'], (requirements: AppRequirements) =>
    replaceAppRequirements(appId, requirements),
  );
}

export function useTestPlan(appId: string) {
  return useQuery({ queryKey: ['apps', appId, 'test-plan'], queryFn: () => getTestPlan(appId) });
}

export function useFeatureNotes(appId: string) {
  return usePagedQuery({
    queryKey: ['apps', appId, 'feature-notes'],
    fetchPage: (cursor) => listFeatureNotes(appId, { cursor }),
  });
}

export function useSaveFeature(appId: string, featureId: string) {
  return useInvalidatingMutation(['apps'], (title: string) =>
    saveFeature(appId, featureId, { title }),
  );
}

export function useDeleteFeature(appId: string, featureId: string) {
  return useInvalidatingMutation(['apps'], () => deleteFeature(appId, featureId));
}

export function useReleases(appId: string) {
  return usePagedQuery({
    queryKey: ['apps', appId, 'releases'],
    async fetchPage(cursor) {
      const { items, nextCursor } = await listReleases(appId, { cursor });
      return { items: items.map((item) => ({ ...item, id: `${item.versionCode}` })), nextCursor };
    },
  });
}

export function useSaveReleaseNotes(appId: string, versionCode: number) {
  return useInvalidatingMutation(['apps'], (notes: string) =>
    saveReleaseNotes(appId, versionCode, { notes }),
  );
}

/** Without `round`, the current round's. */
export function useApplication(appId: string, round?: number) {
  return useQuery({
    queryKey: ['apps', appId, 'application', round ?? 'current'],
    queryFn: () => getApplication(appId, { round }),
  });
}

export function useSaveAnswer(appId: string, question: ApplicationQuestion) {
  return useInvalidatingMutation(['apps'], (answer: string) =>
    saveApplicationAnswer(appId, question, { answer }),
  );
}

export function useAcceptNewRound(assignmentId: string) {
  return useInvalidatingMutation(['assignments', 'me'], () => acceptNewRound(assignmentId));
}

export function useDeclineNewRound(assignmentId: string) {
  return useInvalidatingMutation(['assignments'], () => declineNewRound(assignmentId));
}
