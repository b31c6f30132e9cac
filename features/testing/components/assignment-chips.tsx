import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import type { Assignment, AssignmentState } from '@/shared/api';
import { StatusChip } from '@/shared/components';
import type { Tone } from '@/shared/theme';

import type { TodayItem, TodayStatus } from '../today';

export const ASSIGNMENT_STATE_TONES: Record<AssignmentState, Tone> = {
  pending_optin: 'warning',
  active: 'success',
  flagged: 'error',
  dropped: 'neutral',
  completed: 'success',
};

const TODAY_TONES: Record<Exclude<TodayStatus, 'ended'>, Tone> = {
  flagged: 'error',
  due: 'warning',
  setup: 'primary',
  paused: 'neutral',
  done: 'success',
};

export function AssignmentStateChip({ assignment: { state } }: { assignment: Assignment }) {
  const { t } = useTranslation('testing');
  return <StatusChip tone={ASSIGNMENT_STATE_TONES[state]} label={t(`state.${state}`)} />;
}

export function TodayChip({ item }: { item: TodayItem }) {
  const { t } = useTranslation('testing');
  const { assignment, status, hasQueuedSession } = item;
  if (status === 'ended') return <AssignmentStateChip assignment={assignment} />;
  return (
    <StatusChip
      tone={TODAY_TONES[status]}
      icon={status === 'done' && hasQueuedSession ? CloudUpload : undefined}
      label={t(`status.${status}`)}
    />
  );
}
