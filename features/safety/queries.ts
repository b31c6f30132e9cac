import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  blockMember,
  disputeBugReport,
  listBlockedMembers,
  reportAbuse,
  requestStartFailureReview,
  unblockMember,
  usePagedQuery,
  type AbuseReport,
  type CaseRequest,
} from '@/shared/api';

const SEND_BY_CASE_KIND = { dispute: disputeBugReport, start_failure: requestStartFailureReview };

/** The kinds of case that are opened from a bug report. */
export type ReportCaseKind = keyof typeof SEND_BY_CASE_KIND;

export function useBlockedMembers() {
  return usePagedQuery({
    queryKey: ['moderation', 'blocks'],
    fetchPage: (cursor) => listBlockedMembers({ cursor }),
  });
}

/** A block changes nearly every list, so every query is outdated. */
export function useBlockMember() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (memberId: string) => blockMember(memberId),
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

export function useUnblockMember() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (memberId: string) => unblockMember(memberId),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

export function useReportAbuse() {
  return useMutation({ mutationFn: (report: AbuseReport) => reportAbuse(report) });
}

export function useOpenReportCase(kind: ReportCaseKind, reportId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: CaseRequest) => SEND_BY_CASE_KIND[kind](reportId, request),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['reports'] }),
  });
}
