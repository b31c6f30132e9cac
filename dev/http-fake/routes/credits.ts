import type { CreditCatalog, CreditTxPage } from '@/shared/api';

import { defineRoute, paginate } from '../route';

export const creditRoutes = [
  defineRoute<CreditTxPage>('GET /credits/transactions', ({ data, query }) =>
    paginate(data.creditTransactions, query),
  ),
  defineRoute<CreditCatalog>('GET /credits/packs', ({ data }) => data.creditCatalog),
];
