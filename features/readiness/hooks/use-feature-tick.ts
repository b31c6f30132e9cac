import type { Assignment, FeatureSuggestion } from '@/shared/api';
import { useNow, useOfflineQueue, useQueueItems, useServerClock } from '@/shared/runtime';

type Tick = Pick<FeatureSuggestion, 'isTicked' | 'note'>;

/** Today's tick of `suggestion`, including a change that waits in the offline queue. */
export function useFeatureTick(assignment: Assignment, suggestion: FeatureSuggestion) {
  const queue = useOfflineQueue();
  const clock = useServerClock();
  const now = useNow();
  const assignmentId = assignment.id;
  const { featureId } = suggestion;

  const queuedTick = useQueueItems()
    .flatMap((item) => (item.kind === 'featureTick' && !item.refusal ? [item.body] : []))
    .filter((change) => change.assignmentId === assignmentId && change.featureId === featureId)
    .filter((change) => new Date(change.changedAt).toDateString() === now.toDateString())
    .at(-1);
  // Offline, the cached suggestion can hold the tick of an earlier day.
  const storedTick = now < new Date(assignment.todayEndsAt) ? suggestion : { isTicked: false };
  const tick: Tick = queuedTick ?? storedTick;

  function saveTick(newTick: Tick) {
    return queue.enqueue({
      kind: 'featureTick',
      appName: assignment.app.name,
      featureTitle: suggestion.title,
      body: { assignmentId, featureId, ...newTick, changedAt: clock.now().toISOString() },
    });
  }

  return { tick, saveTick };
}
