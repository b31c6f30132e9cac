import type { Assignment } from '@/shared/api';
import { useMe } from '@/shared/runtime';

/** The credits that a penalty would take now. 0 for an external-only member, who sees no credits. */
export function usePenaltyCredits({ earnedCredits, leaveOutcome }: Assignment): number {
  const { data: member } = useMe();
  if (!member || member.isExternalOnly || leaveOutcome === 'completion') return 0;
  return Math.min(earnedCredits, member.credits);
}
