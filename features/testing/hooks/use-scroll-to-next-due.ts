import { useEffect, useEffectEvent, useRef } from 'react';
import type { FlatList } from 'react-native';

import { useLaunchStore } from '../launch-store';
import { findNextDueIndex, type TestingRow } from '../testing-rows';

/** Returns props for the list. On return from an app under test, the next one due is in view. */
export function useScrollToNextDue(rows: TestingRow[]) {
  const listRef = useRef<FlatList<TestingRow>>(null);
  const launch = useLaunchStore((state) => state.returned);

  const scrollToNextDue = useEffectEvent(() => {
    const index = findNextDueIndex(rows);
    if (index === 0) listRef.current?.scrollToOffset({ offset: 0 });
    else listRef.current?.scrollToIndex({ index });
  });
  useEffect(() => {
    if (launch) scrollToNextDue();
  }, [launch]);

  /** The list calls this for a row that it has not measured yet. */
  function scrollToEstimatedOffset(row: { index: number; averageItemLength: number }) {
    listRef.current?.scrollToOffset({ offset: row.index * row.averageItemLength });
  }

  return { ref: listRef, onScrollToIndexFailed: scrollToEstimatedOffset };
}
