import { useEffect } from 'react';

import type { Assignment } from '@/shared/api';
import { useNow, useQueueItems } from '@/shared/runtime';

import { useOpenAssignments } from '../queries';
import { compareTodayItems, countTodayItems, createTodayItem, hasCachedDayEnded } from '../today';

/** Returns the function that combines an assignment with the clock and the offline queue. */
export function useCreateTodayItem() {
  const queueItems = useQueueItems();
  const now = useNow();
  return (assignment: Assignment) => createTodayItem(assignment, queueItems, now);
}

/** The open assignments in the order of the Testing list. Refetches after the tester's midnight. */
export function useTodayItems() {
  const query = useOpenAssignments();
  const { data: assignments = [], refetch } = query;
  const items = assignments.map(useCreateTodayItem()).sort(compareTodayItems);

  const now = useNow();
  const hasDayEnded = assignments.some((assignment) => hasCachedDayEnded(assignment, now));
  useEffect(() => {
    if (hasDayEnded) void refetch({ cancelRefetch: false });
  }, [hasDayEnded, refetch]);

  return { query, items, ...countTodayItems(items) };
}

export function useDueTodayCount(): number {
  return useTodayItems().dueCount;
}
