import { DailyProgressBar } from '@/shared/components';

import type { TodayItem } from '../today';

/** The tester's days, in which a queued Session already fills today's cell. */
export function AssignmentProgress({ item }: { item: TodayItem }) {
  const days = item.assignment.days.map((day) =>
    day === 'today' && item.isOpenedToday ? 'counted' : day,
  );
  return <DailyProgressBar days={days} />;
}
