import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { invalidateTopics } from './invalidate-topics';

const QUERY_KEY = ['apps', 'own'];

/** Starts a fetch that answers `old` on `finishFetch`. Every later fetch answers `new`. */
function startSlowFetch(initialData?: string) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  let finishFetch = () => {};
  const slowResponse = new Promise((resolve) => (finishFetch = () => resolve('old')));
  const queryFn = jest.fn().mockReturnValueOnce(slowResponse).mockResolvedValue('new');
  const observer = new QueryObserver(queryClient, { queryKey: QUERY_KEY, queryFn, initialData });
  return { queryClient, finishFetch, unsubscribe: observer.subscribe(() => {}) };
}

test('refetches a query that changed during its first load', async () => {
  const { queryClient, finishFetch } = startSlowFetch();

  const invalidation = invalidateTopics(queryClient, ['apps']);
  finishFetch();
  await invalidation;

  expect(queryClient.getQueryData(QUERY_KEY)).toBe('new');
});

test('keeps an unobserved query invalidated after its older response arrives', async () => {
  const { queryClient, finishFetch, unsubscribe } = startSlowFetch('cached');
  unsubscribe();

  const invalidation = invalidateTopics(queryClient, ['apps']);
  finishFetch();
  await invalidation;

  expect(queryClient.getQueryState(QUERY_KEY)).toMatchObject({ data: 'old', isInvalidated: true });
});
