import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  archiveAppAsModerator,
  decideModerationCase,
  dismissQueueItems,
  getMemberReview,
  getModerationCase,
  getModerationQueue,
  listAutomaticDrops,
  listFlagGroups,
  listModerationActions,
  listModerationCases,
  listSuspendedMembers,
  reinstateAssignment,
  suspendMember,
  unsuspendMember,
  usePagedQuery,
  type CaseKind,
  type FlagReason,
  type ModerationActionType,
} from '@/shared/api';

const SEND_BY_TYPE = {
  suspend: suspendMember,
  unsuspend: unsuspendMember,
  reinstate: reinstateAssignment,
  archive_app: archiveAppAsModerator,
};

/** An action that still needs its reason. `subject` names who or what it applies to. */
export type ActionRequest = { subject: string } & (
  | { type: ModerationActionType; caseId: string }
  | { type: 'dismiss_case' | 'dismiss_flag'; ids: string[] }
  | { type: keyof typeof SEND_BY_TYPE; targetId: string }
);

async function sendAction(request: ActionRequest, reason: string): Promise<void> {
  if ('caseId' in request) {
    await decideModerationCase(request.caseId, { action: request.type, reason });
  } else if ('ids' in request) {
    const field = request.type === 'dismiss_case' ? 'caseIds' : 'flagIds';
    await dismissQueueItems({ [field]: request.ids, reason });
  } else {
    await SEND_BY_TYPE[request.type](request.targetId, { reason });
  }
}

/** Returns the function that refetches the lists and their counts. */
export function useRefreshQueue() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ['moderation'] });
}

/** Refetches after a refusal too, because another moderator may have acted first. */
export function useTakeAction(request: ActionRequest) {
  return useMutation({
    mutationFn: (reason: string) => sendAction(request, reason),
    onSettled: useRefreshQueue(),
  });
}

export function useQueueCounts() {
  return useQuery({ queryKey: ['moderation', 'queue'], queryFn: () => getModerationQueue() });
}

export function useCases(kind: CaseKind | undefined) {
  return usePagedQuery({
    queryKey: ['moderation', 'cases', { kind }],
    fetchPage: (cursor) => listModerationCases({ kind, cursor }),
  });
}

export function useCase(id: string) {
  return useQuery({ queryKey: ['moderation', 'case', id], queryFn: () => getModerationCase(id) });
}

export function useFlagGroups(reason: FlagReason | undefined) {
  return usePagedQuery({
    queryKey: ['moderation', 'flags', { reason }],
    fetchPage: (cursor) => listFlagGroups({ reason, cursor }),
  });
}

export function useDrops() {
  return usePagedQuery({
    queryKey: ['moderation', 'drops'],
    fetchPage: (cursor) => listAutomaticDrops({ cursor }),
  });
}

export function useMemberReview(id: string) {
  return useQuery({ queryKey: ['moderation', 'member', id], queryFn: () => getMemberReview(id) });
}

export function useSuspendedMembers() {
  return usePagedQuery({
    queryKey: ['moderation', 'suspended'],
    fetchPage: (cursor) => listSuspendedMembers({ cursor }),
  });
}

export function useAuditLog() {
  return usePagedQuery({
    queryKey: ['moderation', 'actions'],
    fetchPage: (cursor) => listModerationActions({ cursor }),
  });
}
