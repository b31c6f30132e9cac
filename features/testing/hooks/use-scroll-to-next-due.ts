import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useLaunchStore } from '../launch-store';
import { findNextDueIndex, type TestingRow } from '../testing-rows';

/** Returns the list's ref. On return from an app under test, the next one due scrolls into view. */
export function useScrollToNextDue(rows: TestingRow[]) {
  const listRef = useRef<FlashListRef<TestingRow>>(null);
  const launch = useLaunchStore((state) => state.returned);

  const scrollToNextDue = useEffectEvent(() => {
    const index = findNextDueIndex(rows);
    if (index === 0) listRef.current?.scrollToTop({ animated: true });
    else void listRef.current?.scrollToIndex({ index, animated: true });
  });
  useEffect(() => {
    if (launch) scrollToNextDue();
  }, [launch]);

  return listRef;
}
