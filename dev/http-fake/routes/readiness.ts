import type {
  App,
  Application,
  ApplicationAnswerUpdate,
  AppRequirements,
  ConsoleCountUpdate,
  FeatureNotePage,
  FeatureTickUpdate,
  FeatureUpdate,
  OutcomeUpdate,
  Readiness,
  ReleasePage,
  ReleaseUpdate,
  TestPlan,
} from '@/shared/api';

import { getTimeInHours } from '../builders';
import type { FakeData } from '../data';
import { buildReadiness } from '../readiness-builders';
import { defineRoute, findById, paginate, requireItem } from '../route';

function findOwnApp(data: FakeData, appId: string | undefined): App {
  return requireItem(data.overviews.find(({ app }) => app.id === appId)).app;
}

function findSuggestion(data: FakeData, assignmentId: string | undefined) {
  return requireItem(findById(data.assignments, assignmentId).guidance?.suggestion);
}

export const readinessRoutes = [
  defineRoute<Readiness>(
    'GET /apps/{id}/readiness',
    ({ data, params }) => data.readiness ?? buildReadiness(findOwnApp(data, params.id)),
  ),
  defineRoute<Readiness>(
    'GET /me/readiness',
    ({ data }) => data.readiness ?? buildReadiness(requireItem(data.overviews[0]).app),
  ),
  defineRoute<void, ConsoleCountUpdate>(
    'PUT /apps/{id}/console-count',
    ({ data, params, body }) => {
      requireItem(data.readiness).consoleCount = {
        ...body,
        ownTesterCount: findOwnApp(data, params.id).testerCount,
        recordedAt: getTimeInHours(0),
      };
    },
  ),
  defineRoute<void>('DELETE /assignments/{id}/next-round', ({ data, params }) => {
    findById(data.assignments, params.id).guidance = { followUp: 'released' };
  }),
  defineRoute<void, OutcomeUpdate>('PUT /apps/{id}/outcome', ({ data, body }) => {
    Object.assign(requireItem(data.readiness), body, { outcomeAt: getTimeInHours(0) });
  }),
  defineRoute<App>('POST /apps/{id}/rounds', ({ data, params }) => {
    const app = findOwnApp(data, params.id);
    app.status = 'recruiting';
    data.readiness = buildReadiness(app, { round: requireItem(data.readiness).round + 1 });
    return app;
  }),
  defineRoute<App, AppRequirements>('PUT /apps/{id}/requirements', ({ data, params, body }) => {
    const app = findOwnApp(data, params.id);
    requireItem(app.settings).requirements = body;
    return app;
  }),

  defineRoute<TestPlan>('GET /apps/{id}/test-plan', ({ data }) => ({ features: data.features })),
  defineRoute<FeatureNotePage>('GET /apps/{id}/test-plan/notes', ({ data, query }) =>
    paginate(data.featureNotes, query),
  ),
  defineRoute<void, FeatureUpdate>(
    'PUT /apps/{id}/test-plan/features/{featureId}',
    ({ data, params: { featureId = '' }, body }) => {
      const feature = data.features.find(({ id }) => id === featureId);
      if (feature) feature.title = body.title;
      else data.features.push({ id: featureId, title: body.title, testerCount: 0 });
    },
  ),
  defineRoute<void>('DELETE /apps/{id}/test-plan/features/{featureId}', ({ data, params }) => {
    data.features = data.features.filter(({ id }) => id !== params.featureId);
  }),
  defineRoute<void, FeatureTickUpdate>(
    'PUT /assignments/{id}/feature-ticks/{featureId}',
    ({ data, params, body }) => {
      Object.assign(findSuggestion(data, params.id), { isTicked: true, note: body.note });
    },
  ),
  defineRoute<void>('DELETE /assignments/{id}/feature-ticks/{featureId}', ({ data, params }) => {
    Object.assign(findSuggestion(data, params.id), { isTicked: false, note: undefined });
  }),

  defineRoute<ReleasePage>('GET /apps/{id}/releases', ({ data, query }) =>
    paginate(data.releases, query),
  ),
  defineRoute<void, ReleaseUpdate>(
    'PUT /apps/{id}/releases/{versionCode}',
    ({ data, params, body }) => {
      const release = data.releases.find((item) => `${item.versionCode}` === params.versionCode);
      requireItem(release).notes = body.notes;
    },
  ),

  defineRoute<Application>('GET /apps/{id}/application', ({ data, query }) =>
    requireItem(data.applications.at(Number(query.round ?? 0) - 1)),
  ),
  defineRoute<void, ApplicationAnswerUpdate>(
    'PUT /apps/{id}/application/answers/{question}',
    ({ data, params, body }) => {
      const { drafts } = requireItem(data.applications.at(-1));
      const draft = requireItem(drafts.find(({ question }) => question === params.question));
      draft.answer = body.answer || undefined;
    },
  ),
];
