import type {
  AppOverviewPage,
  Assignment,
  AssignmentPage,
  AssignmentScope,
  Session,
  SessionReport,
} from '@/shared/api';

import { defineRoute, findById, paginate, type FakeRequest } from '../route';

function getScope({ state }: Assignment): AssignmentScope {
  return state === 'dropped' || state === 'completed' ? 'ended' : 'open';
}

function paginateScope(assignments: Assignment[], query: FakeRequest['query']): AssignmentPage {
  return paginate(
    assignments.filter((assignment) => !query.scope || getScope(assignment) === query.scope),
    query,
  );
}

export const assignmentRoutes = [
  defineRoute<AssignmentPage>('GET /assignments', ({ data, query }) =>
    paginateScope(
      data.assignments.filter((assignment) => assignment.testerId === data.member.id),
      query,
    ),
  ),
  defineRoute<AssignmentPage>('GET /apps/{id}/assignments', ({ data, params, query }) =>
    paginateScope(
      data.assignments.filter((assignment) => assignment.appId === params.id),
      query,
    ),
  ),
  defineRoute<Assignment>('GET /assignments/{id}', ({ data, params }) =>
    findById(data.assignments, params.id),
  ),
  defineRoute<Session, SessionReport>('POST /sessions', ({ data, body }) => {
    const assignment = data.assignments.find(({ id }) => id === body.assignmentId);
    if (assignment && body.installed) assignment.isTodayCounted = true;
    return { ...body, day: body.openedAt.slice(0, 'YYYY-MM-DD'.length), counted: body.installed };
  }),
  defineRoute<void>('POST /install-checks', () => {}),
  defineRoute<AppOverviewPage>('GET /me/apps', ({ data, query }) =>
    paginate(data.overviews, query),
  ),
];
