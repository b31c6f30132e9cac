import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Assignment } from '@/shared/api';
import { Card, Notice } from '@/shared/components';

import { AssignmentHeading } from './assignment-heading';

export const PastAssignmentCard = memo(function PastAssignmentCard(props: {
  assignment: Assignment;
}) {
  const { t } = useTranslation('testing');
  const { assignment } = props;
  return (
    <Card onPress={() => router.push(`/assignments/${assignment.id}`)}>
      <AssignmentHeading
        item={{ assignment, status: 'ended', isOpenedToday: false, hasQueuedSession: false }}
        showsCredits={false}
      />
      {assignment.guidance?.followUp === 'stay_opted_in' && (
        <Notice message={t('notice.stayOptedIn')} />
      )}
    </Card>
  );
});
