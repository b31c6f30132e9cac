import type { App, AppPage, Draft } from '@/shared/api';

import { defineRoute, findById, paginate, ProblemError } from '../route';

export const appRoutes = [
  defineRoute<AppPage>('GET /apps', ({ data, query }) => paginate(data.apps, query)),
  defineRoute<App>('GET /apps/{id}', ({ data, params }) =>
    findById([...data.apps, ...data.overviews.map((overview) => overview.app)], params.id),
  ),
  defineRoute<Draft>('GET /draft', ({ data }) => {
    if (!data.draft) throw new ProblemError(404, 'not_found');
    return data.draft;
  }),
];
