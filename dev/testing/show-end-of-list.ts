import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, ScrollView } from 'react-native';

import { advanceTime } from './render-app';

const VIEWPORT = { x: 0, y: 0, width: 400, height: 900 };
const BATCH_INTERVAL_MS = 100;
const BATCH_COUNT = 4;

/** Brings the end of the screen's list into view. Without a layout, a list renders only 10 rows. */
export async function showEndOfList(): Promise<void> {
  const scrollView = screen.UNSAFE_getByType(FlatList).findByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent(scrollView, 'contentSizeChange', VIEWPORT.width, VIEWPORT.height);
  for (let batchIndex = 0; batchIndex < BATCH_COUNT; batchIndex += 1) {
    await advanceTime(BATCH_INTERVAL_MS);
  }
}
