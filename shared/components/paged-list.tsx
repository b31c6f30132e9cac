import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { spacing } from '@/shared/theme';

import type { ErrorStateProps } from './error-state';
import { Notice } from './notice';
import { QueryPlaceholder, type QueryStatus } from './query-view';
import { useRefreshControl, useScreenContentStyle } from './screen-body';
import { Skeleton } from './skeleton';

/** The part of `usePagedQuery`'s result that the list reads. */
interface PagedQueryStatus<Item> extends QueryStatus {
  data: unknown;
  items: readonly Item[];
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  loadMore: () => void;
}

interface PagedListProps<Item> {
  /** To show other rows than the fetched ones, pass `{ ...query, items: rows }`. */
  query: PagedQueryStatus<Item>;
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** Usually an `EmptyState`. */
  empty: ReactElement;
  /** Scrolls with the list and shows in every state. Its children are a row gap apart. */
  header?: ReactNode;
  /** Shown after the last page. */
  footer?: ReactNode;
  skeleton?: ReactNode;
  errorVariant?: ErrorStateProps['variant'];
  /** Replaces `query.refetch`, for a screen that shows more than one query. */
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlatList<Item>>;
  onScrollToIndexFailed?: FlatListProps<Item>['onScrollToIndexFailed'];
}

/** The body of a screen with `body="list"`: skeleton, empty state, error, refresh and paging. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  footer,
  skeleton = <Skeleton />,
  errorVariant,
  onRefresh = query.refetch,
  ref,
  onScrollToIndexFailed,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const contentStyle = useScreenContentStyle();
  const refreshControl = useRefreshControl(onRefresh);

  function renderFooter() {
    if (!query.hasNextPage) return query.data === undefined ? null : footer;
    const hasStopped = query.isPaused || (query.isFetchNextPageError && !query.isFetching);
    if (!hasStopped) return <Skeleton count={1} />;
    return (
      <Notice
        message={t('errorState.nextPage')}
        action={{ label: t('actions.retry'), onPress: query.loadMore }}
      />
    );
  }

  // Not FlashList: version 2 throws when its data shrinks (Shopify/flash-list#2291 and #2440).
  return (
    <FlatList
      ref={ref}
      data={query.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View style={styles.row}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header ? <View style={styles.row}>{header}</View> : null}
      ListEmptyComponent={
        query.data === undefined ? (
          <QueryPlaceholder query={query} skeleton={skeleton} errorVariant={errorVariant} />
        ) : (
          empty
        )
      }
      ListFooterComponent={<View style={styles.footer}>{renderFooter()}</View>}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      onScrollToIndexFailed={onScrollToIndexFailed}
      // On Android, clipping takes the focus from a text field in the header.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Growing centres the empty and error states, as on a screen without a list.
      contentContainerStyle={{ ...contentStyle, flexGrow: query.items.length === 0 ? 1 : 0 }}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md },
});
