import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  changeBugReportStatus,
  findListedItem,
  getBugReport,
  invalidateTopics,
  listAppBugReports,
  listOwnBugReports,
  markBugReportRead,
  usePagedQuery,
  type BugReport,
  type BugReportStatusChange,
  type ListAppBugReportsParams,
  type ListOwnBugReportsParams,
} from '@/shared/api';
import { listOwnBugReportsQueryLimitMax } from '@/shared/api/generated/limits/reports';

const REPORT_LISTS_KEY = ['reports', 'list'];
const getReportKey = (id: string) => ['reports', 'detail', id];

export type AppReportFilter = Pick<ListAppBugReportsParams, 'type' | 'status' | 'unreadOnly'>;

export function useAppReports(appId: string, filter: AppReportFilter) {
  return usePagedQuery({
    queryKey: [...REPORT_LISTS_KEY, 'app', appId, filter],
    fetchPage: (cursor) => listAppBugReports(appId, { ...filter, cursor }),
  });
}

export function useOwnReports(filter: Omit<ListOwnBugReportsParams, 'cursor'>) {
  return usePagedQuery({
    queryKey: [...REPORT_LISTS_KEY, 'own', filter],
    fetchPage: (cursor) => listOwnBugReports({ ...filter, cursor }),
  });
}

/** The member's reports that are marked as fixed, on all apps. */
export function useFixedReports() {
  return useOwnReports({ status: 'fixed', limit: listOwnBugReportsQueryLimitMax });
}

/** Starts from a cached list, so that a listed report opens at once and offline. */
export function useReport(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getReportKey(id),
    queryFn: () => getBugReport(id),
    initialData: () => findListedItem<BugReport>(queryClient, REPORT_LISTS_KEY, id),
    initialDataUpdatedAt: 0,
  });
}

/** Refetches the reports, and the counts that My App shows. */
function useInvalidateReports() {
  const queryClient = useQueryClient();
  return function invalidateReports() {
    void invalidateTopics(queryClient, ['reports', 'apps']);
  };
}

export function useChangeReportStatus(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (change: BugReportStatusChange) => changeBugReportStatus(id, change),
    onSuccess: (report) => queryClient.setQueryData(getReportKey(id), report),
    onSettled: useInvalidateReports(),
  });
}

/** Marks the report as read once its owner sees it. */
export function useMarkReportRead({ id, isUnread }: BugReport) {
  const { mutate } = useMutation({
    mutationFn: (reportId: string) => markBugReportRead(reportId),
    onSuccess: useInvalidateReports(),
  });
  useEffect(() => {
    if (isUnread) mutate(id);
  }, [id, isUnread, mutate]);
}
