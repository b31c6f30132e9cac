import type { EligibilityEstimate } from '@/shared/api';

/** True while the estimate has a date to apply that is still in the future. */
export function isAwaitingDate({ outlook }: EligibilityEstimate): boolean {
  return outlook === 'on_track' || outlook === 'at_risk';
}
