import { router } from 'expo-router';
import Bug from 'lucide-react-native/icons/bug';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Coins from 'lucide-react-native/icons/coins';
import FlagIcon from 'lucide-react-native/icons/flag';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { useTranslation } from 'react-i18next';

import { ThreadRow } from '@/features/messages';
import { FollowUpCard, TryToday } from '@/features/readiness';
import type { Assignment } from '@/shared/api';
import { Button, Card, ListGroup, ListRow, MemberLine, Row, StatTile } from '@/shared/components';
import { useMe } from '@/shared/runtime';

import { useConfirmedLeave } from '../hooks/use-confirmed-leave';
import { useCreateTodayItem } from '../hooks/use-today';
import { AccessNotes } from './access-notes';
import { AssignmentActions } from './assignment-actions';
import { AssignmentHeading } from './assignment-heading';
import { AssignmentNotices } from './assignment-notices';
import { AssignmentProgress } from './assignment-progress';
import { EndingNotice } from './ending-notice';
import { HomeScreenHint } from './home-screen-hint';

function LeaveButton({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation('testing');
  const { action, requestLeave, isLeaving } = useConfirmedLeave(assignment);
  return (
    <Button
      variant="secondary"
      icon={action === 'finish' ? FlagIcon : LogOut}
      label={t(`leave.${action}.label`)}
      loading={isLeaving}
      onPress={requestLeave}
    />
  );
}

/** An assignment as its tester sees it. */
export function TesterDetails({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation('testing');
  const showsCredits = !useMe().data?.isExternalOnly;
  const item = useCreateTodayItem()(assignment);
  const { id, owner, joinedAt, countedDayCount, earnedCredits } = assignment;
  const isOpen = item.status !== 'ended';
  const canReportAfterEnd =
    assignment.state === 'completed' && assignment.app.status !== 'archived';

  return (
    <>
      <Card>
        <AssignmentHeading item={item} showsCredits={showsCredits} />
        {joinedAt && <AssignmentProgress item={item} />}
        {isOpen ? (
          <>
            <TryToday assignment={assignment} isOpenedToday={item.isOpenedToday} />
            <AssignmentNotices item={item} />
            <AssignmentActions item={item} />
          </>
        ) : (
          <EndingNotice assignment={assignment} showsCredits={showsCredits} />
        )}
      </Card>
      {isOpen ? <HomeScreenHint /> : <FollowUpCard assignment={assignment} />}
      {joinedAt && !assignment.isPenalized && (
        <Row wrap align="stretch">
          <StatTile
            icon={CalendarCheck}
            value={countedDayCount}
            label={t('detail.countedDays', { count: countedDayCount })}
          />
          {showsCredits && (
            <StatTile
              icon={Coins}
              value={earnedCredits}
              label={t('detail.earnedCredits', { count: earnedCredits })}
            />
          )}
        </Row>
      )}
      <AccessNotes assignment={assignment} />
      {showsCredits && (
        <Card>
          <MemberLine member={owner} onPress={() => router.push(`/members/${owner.id}`)} />
        </Card>
      )}
      <ListGroup>
        <ThreadRow assignment={assignment} />
        {canReportAfterEnd && (
          <ListRow
            icon={MessageSquarePlus}
            title={t('actions.reportBug')}
            onPress={() => router.push(`/assignments/${id}/report`)}
          />
        )}
        <ListRow
          icon={Bug}
          title={t('actions.myReports')}
          onPress={() => router.push({ pathname: '/reports', params: { assignmentId: id } })}
        />
        {isOpen && (
          <ListRow
            icon={LifeBuoy}
            title={t('actions.troubleshoot')}
            onPress={() => router.push(`/assignments/${id}/troubleshoot`)}
          />
        )}
      </ListGroup>
      {isOpen && <LeaveButton assignment={assignment} />}
    </>
  );
}
