import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { usePagedQuery, type Page } from './use-paged-query';

async function loadTwoPages(secondPageIds: string[]) {
  const fetchPage = async (cursor?: string): Promise<Page<{ id: string }>> =>
    cursor === 'second'
      ? { items: secondPageIds.map((id) => ({ id })), nextCursor: null }
      : { items: [{ id: 'a' }, { id: 'b' }], nextCursor: 'second' };
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const { result } = renderHook(() => usePagedQuery({ queryKey: ['apps'], fetchPage }), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });
  await waitFor(() => expect(result.current.hasNextPage).toBe(true));
  act(() => result.current.loadMore());
  await waitFor(() => expect(result.current.hasNextPage).toBe(false));
  return result.current.items.map(({ id }) => id);
}

test('appends the page that the cursor names', async () => {
  expect(await loadTwoPages(['c'])).toEqual(['a', 'b', 'c']);
});

test('lists a row that moved between pages once', async () => {
  expect(await loadTwoPages(['a', 'c'])).toEqual(['a', 'b', 'c']);
});
