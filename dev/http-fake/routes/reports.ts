import type {
  BugReport,
  BugReportPage,
  BugReportStatusChange,
  BugReportSubmission,
} from '@/shared/api';

import { buildAssignment, buildBugReport, getTimeInHours } from '../builders';
import { defineRoute, findById, paginate, type FakeRequest } from '../route';

function paginateMatches(reports: BugReport[], query: FakeRequest['query']): BugReportPage {
  const matches = reports.filter(
    (report) =>
      (['type', 'status', 'assignmentId'] as const).every(
        (field) => query[field] === undefined || query[field] === report[field],
      ) &&
      (!query.unreadOnly || report.isUnread),
  );
  return paginate(matches, query);
}

export const reportRoutes = [
  defineRoute<BugReportPage>('GET /bugs', ({ data, query }) =>
    paginateMatches(
      data.reports.filter((report) => report.reporter.id === data.member.id),
      query,
    ),
  ),
  defineRoute<BugReportPage>('GET /apps/{id}/bugs', ({ data, params, query }) =>
    paginateMatches(
      data.reports.filter((report) => report.appId === params.id),
      query,
    ),
  ),
  defineRoute<BugReport, BugReportSubmission>('POST /bugs', ({ data, body }) => {
    const { id: clientId, assignmentId, type, title, steps, createdAt } = body;
    const assignment =
      data.assignments.find(({ id }) => id === assignmentId) ??
      buildAssignment({ id: assignmentId });
    const report = buildBugReport(assignment, { clientId, type, title, steps, createdAt });
    data.reports.unshift(report);
    return report;
  }),
  defineRoute<BugReport>('GET /bugs/{id}', ({ data, params }) => findById(data.reports, params.id)),
  defineRoute<void>('POST /bugs/{id}/read', ({ data, params }) => {
    findById(data.reports, params.id).isUnread = false;
  }),
  defineRoute<BugReport, BugReportStatusChange>(
    'PUT /bugs/{id}/status',
    ({ data, params, body: { status, fixedVersionCode, fixNote } }) => {
      const report = findById(data.reports, params.id);
      report.status = status;
      if (fixedVersionCode !== undefined) {
        report.fix = {
          versionCode: fixedVersionCode,
          note: fixNote,
          fixedAt: getTimeInHours(0),
          isInstalledByReporter: false,
        };
      }
      return report;
    },
  ),
];
