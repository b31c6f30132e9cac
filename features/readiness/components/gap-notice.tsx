import type { Readiness, ReadinessGap } from '@/shared/api';
import { Notice } from '@/shared/components';

import { useGapAdvice } from '../hooks/use-gap-advice';

export function GapNotice({ readiness, gap }: { readiness: Readiness; gap: ReadinessGap }) {
  return <Notice {...useGapAdvice(readiness, gap)} />;
}
