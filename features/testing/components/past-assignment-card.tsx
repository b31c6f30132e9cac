import { router } from 'expo-router';
import { memo } from 'react';

import type { Assignment } from '@/shared/api';
import { Card } from '@/shared/components';

import { AssignmentHeading } from './assignment-heading';

export const PastAssignmentCard = memo(function PastAssignmentCard(props: {
  assignment: Assignment;
}) {
  const { assignment } = props;
  return (
    <Card onPress={() => router.push(`/assignments/${assignment.id}`)}>
      <AssignmentHeading
        item={{ assignment, status: 'ended', isOpenedToday: false, hasQueuedSession: false }}
        showsCredits={false}
      />
    </Card>
  );
});
