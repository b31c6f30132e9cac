import type {
  App,
  AppPage,
  AppRegistration,
  AppUpdate,
  Draft,
  DraftUpdate,
  MemberProfile,
} from '@/shared/api';

import { buildAppOverview, buildOwnApp } from '../builders';
import type { FakeData } from '../data';
import { defineRoute, findById, paginate, requireItem } from '../route';

function findApp(data: FakeData, id: string | undefined): App {
  return findById([...data.apps, ...data.overviews.map((overview) => overview.app)], id);
}

export const appRoutes = [
  defineRoute<AppPage>('GET /apps', ({ data, query }) => paginate(data.apps, query)),
  defineRoute<App, AppRegistration>('POST /apps', ({ data, body }) => {
    const { id, name, packageId, description } = body;
    const app = buildOwnApp({ id, name, packageId, description });
    data.overviews.unshift(buildAppOverview({ app }));
    data.draft = undefined;
    return app;
  }),
  defineRoute<App>('GET /apps/{id}', ({ data, params }) => findApp(data, params.id)),
  defineRoute<App, AppUpdate>('PATCH /apps/{id}', ({ data, params, body }) => {
    const { completedSetupSteps, ...fields } = body;
    const app = Object.assign(findApp(data, params.id), fields);
    if (app.settings && completedSetupSteps) app.settings.completedSetupSteps = completedSetupSteps;
    return app;
  }),
  defineRoute<App>('PUT /apps/{id}/icon', ({ data, params }) =>
    Object.assign(findApp(data, params.id), { iconUrl: `/icons/${params.id}.png` }),
  ),
  defineRoute<App>('DELETE /apps/{id}/icon', ({ data, params }) =>
    Object.assign(findApp(data, params.id), { iconUrl: undefined }),
  ),
  defineRoute<App>('POST /apps/{id}/archive', ({ data, params }) => {
    const app = findApp(data, params.id);
    app.status = 'archived';
    data.overviews = data.overviews.filter((overview) => overview.app !== app);
    return app;
  }),

  defineRoute<Draft>('GET /draft', ({ data }) => requireItem(data.draft)),
  defineRoute<Draft, DraftUpdate>('PUT /draft', ({ data, body }) => {
    data.draft = { ...body, memberId: data.member.id, reminderSent: false };
    return data.draft;
  }),
  defineRoute<void>('DELETE /draft', ({ data }) => {
    data.draft = undefined;
  }),

  defineRoute<MemberProfile>('GET /members/{id}', ({ data, params }) => {
    const owners = data.apps.map((app) => app.owner);
    return {
      member: findById(owners, params.id),
      activityScore: 0,
      openAssignmentCount: 0,
      apps: data.apps.filter((app) => app.ownerId === params.id),
      createdAt: data.member.createdAt,
    };
  }),
];
