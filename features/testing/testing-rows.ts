import type { Assignment } from '@/shared/api';

import { isDue, type TodayItem } from './today';

export type TestingRow =
  | { id: string; type: 'open'; item: TodayItem }
  | { id: string; type: 'past' | 'roundOffer'; assignment: Assignment }
  | { id: string; type: 'empty' | 'hint' | 'pastHeading' };

function createOpenRow(item: TodayItem): TestingRow {
  return { id: item.assignment.id, type: 'open', item };
}

function createRoundOfferRow(assignment: Assignment): TestingRow {
  return { id: `roundOffer-${assignment.id}`, type: 'roundOffer', assignment };
}

/** `offerRows` follow what is due today, so that they are at the top once that is done. */
function buildOpenRows(items: TodayItem[], offerRows: TestingRow[]): TestingRow[] {
  if (items.length === 0) {
    return offerRows.length > 0 ? offerRows : [{ id: 'empty', type: 'empty' }];
  }
  return [
    ...items.filter(({ status }) => status !== 'done').map(createOpenRow),
    ...offerRows,
    { id: 'hint', type: 'hint' },
    ...items.filter(({ status }) => status === 'done').map(createOpenRow),
  ];
}

/** The rows of the Testing list. `items` are already sorted. */
export function buildTestingRows(
  items: TodayItem[],
  endedAssignments: Assignment[],
  roundOffers: Assignment[],
): TestingRow[] {
  // The two lists load separately, so an assignment that has just ended can be in both.
  const openIds = new Set(items.map(({ assignment }) => assignment.id));
  const pastRows = endedAssignments
    .filter(({ id }) => !openIds.has(id))
    .map((assignment): TestingRow => ({ id: assignment.id, type: 'past', assignment }));
  const openRows = buildOpenRows(items, roundOffers.map(createRoundOfferRow));

  if (pastRows.length === 0) return items.length + roundOffers.length === 0 ? [] : openRows;
  return [...openRows, { id: 'pastHeading', type: 'pastHeading' }, ...pastRows];
}

/** The index of the first app that one tap opens, which skips those to reinstall; otherwise 0. */
export function findNextDueIndex(rows: TestingRow[]): number {
  const index = rows.findIndex(
    (row) =>
      row.type === 'open' && isDue(row.item) && row.item.assignment.flag?.reason !== 'uninstalled',
  );
  return Math.max(index, 0);
}
