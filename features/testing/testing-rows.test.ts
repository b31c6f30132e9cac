import { buildAssignment, buildFlag } from '@/dev/http-fake';

import { buildTestingRows, findNextDueIndex } from './testing-rows';
import { createTodayItem } from './today';

test('the next app due skips one that must be reinstalled first', () => {
  const assignments = [buildAssignment({ state: 'flagged', flag: buildFlag() }), buildAssignment()];
  const items = assignments.map((assignment) => createTodayItem(assignment, [], new Date()));

  expect(findNextDueIndex(buildTestingRows(items, [], []))).toBe(1);
});
