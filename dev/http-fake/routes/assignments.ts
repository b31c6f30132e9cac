import type {
  App,
  AppOverviewPage,
  Assignment,
  AssignmentPage,
  AssignmentScope,
  Session,
  SessionReport,
} from '@/shared/api';

import { getTimeInHours } from '../builders';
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
  defineRoute<AssignmentPage>('GET /assignments', ({ data, query }) => {
    const assignments = data.assignments.filter(({ testerId }) => testerId === data.member.id);
    return {
      ...paginateScope(assignments, query),
      roundOffers: assignments.filter(({ guidance }) => guidance?.followUp === 'new_round_offered'),
    };
  }),
  defineRoute<AssignmentPage>('GET /apps/{id}/assignments', ({ data, params, query }) =>
    paginateScope(
      data.assignments.filter((assignment) => assignment.appId === params.id),
      query,
    ),
  ),
  defineRoute<Assignment>('GET /assignments/{id}', ({ data, params }) =>
    findById(data.assignments, params.id),
  ),
  defineRoute<Assignment>('POST /assignments/{id}/opt-in', ({ data, params }) =>
    Object.assign(findById(data.assignments, params.id), { optedIn: true }),
  ),
  defineRoute<Assignment>('POST /assignments/{id}/leave', ({ data, params }) =>
    Object.assign(findById(data.assignments, params.id), {
      state: 'dropped',
      dropReason: 'left',
      endedAt: getTimeInHours(0),
    }),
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
  defineRoute<App>('POST /apps/{id}/boosts', ({ data, params }) => {
    const app = findById(
      data.overviews.map((overview) => overview.app),
      params.id,
    );
    if (app.settings) app.settings.boostedUntil = getTimeInHours(24);
    return Object.assign(app, { isBoosted: true });
  }),
  defineRoute<void>('POST /replacement-requests/{id}/cancel', ({ data, params }) => {
    for (const overview of data.overviews) {
      overview.replacementRequests = overview.replacementRequests.filter(
        ({ id }) => id !== params.id,
      );
    }
  }),
];
