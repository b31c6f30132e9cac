import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';

import { ThreadRow } from '@/features/messages';
import type { Assignment } from '@/shared/api';
import {
  Card,
  DailyProgressBar,
  ListGroup,
  ListRow,
  MemberLine,
  Notice,
  REQUIRED_DAY_COUNT,
  Row,
  StatTile,
} from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

import { useTesterNote } from '../hooks/use-tester-note';
import { useOpenAssignments } from '../queries';
import { AssignmentStateChip } from './assignment-chips';

/** After a partner's drop, says that the owner no longer owes the test of that partner's app. */
function FreeLeaveNotice({ partnerId }: { partnerId: string }) {
  const { t } = useTranslation('testing');
  const ownAssignment = useOpenAssignments().data?.find(
    ({ owner, leaveOutcome }) => owner.id === partnerId && leaveOutcome === 'free',
  );
  if (!ownAssignment) return null;
  return (
    <Notice
      message={t('owner.freeLeave', { appName: ownAssignment.app.name })}
      action={{
        label: t('owner.openOwnTest'),
        onPress: () => router.push(`/assignments/${ownAssignment.id}`),
      }}
    />
  );
}

/** An assignment as the app's owner sees it, read-only. */
export function OwnerDetails({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation('testing');
  const { formatDate, formatRelativeTime } = useFormatters();
  const note = useTesterNote(assignment);
  const { tester, origin, joinedAt, lastSessionAt, endedAt, versionCode } = assignment;

  return (
    <>
      <Card>
        <MemberLine
          member={tester}
          trailing={<AssignmentStateChip assignment={assignment} />}
          onPress={() => router.push(`/members/${tester.id}`)}
        />
        <DailyProgressBar days={assignment.days} />
        {note && <Notice {...note} />}
        {assignment.state === 'dropped' && <FreeLeaveNotice partnerId={tester.id} />}
      </Card>
      <Row wrap align="stretch">
        <StatTile
          icon={CalendarDays}
          value={`${assignment.dayNumber}/${REQUIRED_DAY_COUNT}`}
          label={t('owner.day')}
        />
        <StatTile
          icon={CalendarCheck}
          value={assignment.countedDayCount}
          label={t('detail.countedDays', { count: assignment.countedDayCount })}
        />
      </Row>
      <ListGroup>
        <ListRow title={t('owner.joinedBy')} value={t(`owner.origin.${origin}`)} />
        {joinedAt && <ListRow title={t('owner.started')} value={formatDate(joinedAt)} />}
        {lastSessionAt && (
          <ListRow title={t('owner.lastOpened')} value={formatRelativeTime(lastSessionAt)} />
        )}
        {versionCode !== undefined && (
          <ListRow title={t('owner.versionCode')} value={String(versionCode)} />
        )}
        {endedAt && <ListRow title={t('owner.ended')} value={formatDate(endedAt)} />}
      </ListGroup>
      <ListGroup>
        <ThreadRow assignment={assignment} />
      </ListGroup>
    </>
  );
}
