import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo } from 'react';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  /** `cursor` is undefined for the first page. */
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  enabled?: boolean;
  /** Keeps the current items on screen while those of a new `queryKey` load, as a search needs. */
  keepsPreviousItems?: boolean;
}

/** An infinite query over a cursor-paginated list, with its pages flattened into `items`. */
export function usePagedQuery<Item extends { id: string }>(options: PagedQueryOptions<Item>) {
  const query = useInfiniteQuery({
    queryKey: options.queryKey,
    queryFn: ({ pageParam }) => options.fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    enabled: options.enabled,
    placeholderData: options.keepsPreviousItems ? keepPreviousData : undefined,
  });

  const pages = query.data?.pages;
  const items = useMemo(() => {
    // A row whose sort key changed between two requests can appear on both pages.
    const allItems = pages?.flatMap((page) => page.items) ?? [];
    return [...new Map(allItems.map((item) => [item.id, item])).values()];
  }, [pages]);

  /** For a list's `onEndReached`. A page that is loading is not requested again. */
  function loadMore() {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return { ...query, items, loadMore };
}

/** Finds an item in the cached pages of every paged query whose key starts with `listsKey`. */
export function findListedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  listsKey: QueryKey,
  id: string,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: listsKey })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === id);
}

/** Fetches every page. Only for a list whose length the server limits. */
export async function fetchAllItems<Item>(
  fetchPage: PagedQueryOptions<Item>['fetchPage'],
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await fetchPage(cursor);
  return nextCursor ? [...items, ...(await fetchAllItems(fetchPage, nextCursor))] : items;
}
