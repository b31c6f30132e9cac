import type {
  AssignmentPage,
  BlockedMemberPage,
  Dismissal,
  DismissalResult,
  FlagGroup,
  FlagGroupPage,
  MemberReview,
  ModerationActionPage,
  ModerationCase,
  ModerationCasePage,
  ModerationQueue,
  SuspendedMemberPage,
} from '@/shared/api';

import { buildMemberSummary, getTimeInHours } from '../builders';
import type { FakeData } from '../data';
import { defineRoute, findById, paginate } from '../route';

function listFlagGroups({ assignments }: FakeData): FlagGroup[] {
  const flagged = assignments.filter(({ flag }) => flag);
  const testers = new Map(flagged.map(({ tester }) => [tester.id, tester]));
  return [...testers.values()].map((tester) => ({
    id: tester.id,
    tester,
    assignments: flagged.filter(({ testerId }) => testerId === tester.id),
  }));
}

const ACKNOWLEDGED_ROUTES = [
  'DELETE /me',
  'PUT /blocks/{id}',
  'POST /abuse-reports',
  'POST /bugs/{id}/dispute',
  'POST /bugs/{id}/start-failure-review',
  'POST /admin/cases/{id}/decision',
  'POST /admin/members/{id}/suspend',
  'POST /admin/members/{id}/unsuspend',
  'POST /admin/assignments/{id}/reinstate',
  'POST /admin/apps/{id}/archive',
] as const;

export const moderationRoutes = [
  ...ACKNOWLEDGED_ROUTES.map((pattern) => defineRoute<void>(pattern, () => {})),
  defineRoute<BlockedMemberPage>('GET /blocks', ({ data, query }) =>
    paginate(data.blockedMembers, query),
  ),
  defineRoute<void>('DELETE /blocks/{id}', ({ data, params }) => {
    data.blockedMembers = data.blockedMembers.filter(({ id }) => id !== params.id);
  }),
  defineRoute<ModerationQueue>('GET /admin/queue', ({ data }) => ({
    caseCount: data.moderationCases.length,
    flagCount: data.assignments.filter(({ flag }) => flag).length,
  })),
  defineRoute<ModerationCasePage>('GET /admin/cases', ({ data, query }) =>
    paginate(
      data.moderationCases.filter(({ kind }) => kind === (query.kind ?? kind)),
      query,
    ),
  ),
  defineRoute<ModerationCase>('GET /admin/cases/{id}', ({ data, params }) =>
    findById(data.moderationCases, params.id),
  ),
  defineRoute<FlagGroupPage>('GET /admin/flags', ({ data, query }) =>
    paginate(listFlagGroups(data), query),
  ),
  defineRoute<DismissalResult, Dismissal>('POST /admin/dismissals', ({ body }) => ({
    dismissedCount: (body.caseIds?.length ?? 0) + (body.flagIds?.length ?? 0),
  })),
  defineRoute<AssignmentPage>('GET /admin/drops', ({ data, query }) =>
    paginate(
      data.assignments.filter(({ state }) => state === 'dropped'),
      query,
    ),
  ),
  defineRoute<SuspendedMemberPage>('GET /admin/suspensions', ({ data, query }) =>
    paginate(data.suspendedMembers, query),
  ),
  defineRoute<MemberReview>('GET /admin/members/{id}', ({ data, params }) => {
    const { id, displayName, reason } = findById(data.suspendedMembers, params.id);
    return {
      member: buildMemberSummary({ id, displayName }),
      isSuspended: true,
      suspensionReason: reason,
      apps: data.apps.filter(({ ownerId }) => ownerId === id),
      assignments: data.assignments.filter(({ testerId }) => testerId === id),
      createdAt: getTimeInHours(-48),
    };
  }),
  defineRoute<ModerationActionPage>('GET /admin/actions', ({ data, query }) =>
    paginate(data.moderationActions, query),
  ),
];
