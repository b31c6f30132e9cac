import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { TryToday } from '@/features/readiness';
import { Card, Touchable } from '@/shared/components';

import type { TodayItem } from '../today';
import { AssignmentActions } from './assignment-actions';
import { AssignmentHeading } from './assignment-heading';
import { AssignmentNotices, UnreadMessagesNotice } from './assignment-notices';
import { AssignmentProgress } from './assignment-progress';

/** The item's fields are props of their own, so that `memo` compares them one by one. */
interface AssignmentCardProps extends TodayItem {
  showsCredits: boolean;
  /** Applies to a card that is done. Every other card is always expanded. */
  isExpanded: boolean;
  onExpand: (assignmentId: string | null) => void;
}

/** An open assignment on the Testing tab. It subscribes to nothing that every Session changes. */
export const AssignmentCard = memo(function AssignmentCard({
  showsCredits,
  isExpanded,
  onExpand,
  ...item
}: AssignmentCardProps) {
  const { t } = useTranslation('testing');
  const { assignment, status } = item;
  const isDone = status === 'done';
  const isCollapsed = isDone && !isExpanded;
  const hasProgress = status !== 'setup' && status !== 'flagged';

  function openDetails() {
    router.push(`/assignments/${assignment.id}`);
  }

  return (
    <Card tone={status === 'flagged' ? 'error' : undefined}>
      <Touchable
        aria-expanded={isDone ? isExpanded : undefined}
        onPress={isDone ? () => onExpand(isExpanded ? null : assignment.id) : openDetails}
      >
        <AssignmentHeading item={item} showsCredits={showsCredits} />
      </Touchable>
      {hasProgress && !isCollapsed && <AssignmentProgress item={item} />}
      {hasProgress && !isCollapsed && (
        <TryToday assignment={assignment} isOpenedToday={item.isOpenedToday} />
      )}
      <AssignmentNotices item={item} />
      <UnreadMessagesNotice assignment={assignment} />
      {!isCollapsed && (
        <AssignmentActions
          item={item}
          sideButton={isDone ? { label: t('actions.details'), onPress: openDetails } : undefined}
        />
      )}
    </Card>
  );
});
