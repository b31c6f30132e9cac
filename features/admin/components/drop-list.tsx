import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card, MemberLine, PagedList } from '@/shared/components';

import type { RequestAction } from '../hooks/use-action-sheet';
import { useDrops, useRefreshQueue } from '../queries';
import { AssignmentAction } from './assignment-action';
import { AssignmentEvidence } from './assignment-evidence';
import { QueueEmptyState } from './queue-empty-state';

interface DropListProps {
  header: ReactNode;
  requestAction: RequestAction;
}

export function DropList({ header, requestAction }: DropListProps) {
  return (
    <PagedList
      query={useDrops()}
      onRefresh={useRefreshQueue()}
      header={header}
      renderItem={(assignment) => (
        <Card>
          <MemberLine
            member={assignment.tester}
            onPress={() => router.push(`/admin/members/${assignment.testerId}`)}
          />
          <Card variant="inset">
            <AssignmentEvidence assignment={assignment} />
          </Card>
          <AssignmentAction assignment={assignment} requestAction={requestAction} />
        </Card>
      )}
      empty={<QueueEmptyState segment="drops" />}
    />
  );
}
