import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, MemberLine, PagedList } from '@/shared/components';

import type { RequestAction } from '../hooks/use-action-sheet';
import { useDrops, useRefreshQueue } from '../queries';
import { AssignmentAction } from './assignment-action';
import { AssignmentEvidence } from './assignment-evidence';

interface DropListProps {
  header: ReactNode;
  requestAction: RequestAction;
}

export function DropList({ header, requestAction }: DropListProps) {
  const { t } = useTranslation('admin');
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
      empty={
        <EmptyState
          icon={RotateCcw}
          title={t('empty.drops.title')}
          message={t('empty.drops.message')}
        />
      }
    />
  );
}
