import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { GuidanceNotices } from '@/features/readiness';
import { RetestPrompt } from '@/features/reports';
import type { Assignment, Flag } from '@/shared/api';
import { Notice, useOpenUrl } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

import { useConfirmedLeave } from '../hooks/use-confirmed-leave';
import { usePenaltyCredits } from '../hooks/use-penalty-credits';
import { useInstallStatus } from '../queries';
import type { TodayItem } from '../today';

function FlagNotice({ item, flag }: { item: TodayItem; flag: Flag }) {
  const { t } = useTranslation('testing');
  const duration = useFormatters().formatTimeUntil(flag.dropAt);
  const creditCount = usePenaltyCredits(item.assignment);
  const isInstalled = useInstallStatus(item.assignment.app.packageId) === 'installed';

  if (item.hasQueuedSession) {
    return <Notice tone="warning" message={t('flag.queued', { duration })} emphasis={duration} />;
  }
  const cause = flag.reason === 'uninstalled' && isInstalled ? 'reinstalled' : flag.reason;
  const purpose =
    creditCount > 0 ? t('flag.keepCredits', { count: creditCount }) : t('flag.keepTesting');
  return (
    <Notice tone="error" message={t(`flag.${cause}`, { duration, purpose })} emphasis={duration} />
  );
}

/** The pause or deadline that applies to an assignment without a flag. */
export function DeadlineNotice({ item: { assignment, status } }: { item: TodayItem }) {
  const { t } = useTranslation('testing');
  const { formatTimeUntil } = useFormatters();
  const { isPaused, pausedUntil, optInDeadlineAt, inactiveFlagAt, missedDays } = assignment;

  if (isPaused) {
    const duration = pausedUntil && formatTimeUntil(pausedUntil);
    const message = duration ? t('notice.paused', { duration }) : t('notice.ownerSuspended');
    return <Notice icon={CirclePause} message={message} emphasis={duration} />;
  }
  if (status === 'setup' && optInDeadlineAt) {
    const duration = formatTimeUntil(optInDeadlineAt);
    return <Notice message={t('notice.optInDeadline', { duration })} emphasis={duration} />;
  }
  if (status === 'due' && missedDays > 0 && inactiveFlagAt) {
    const duration = formatTimeUntil(inactiveFlagAt);
    return (
      <Notice tone="warning" message={t('notice.missedDay', { duration })} emphasis={duration} />
    );
  }
  return null;
}

/** Says why an app is still due although its card has shown day 14 of 14. */
function ExtraDaysNotice({ endAt }: { endAt: string }) {
  const { t } = useTranslation('testing');
  const date = useFormatters().formatDate(endAt);
  return <Notice message={t('notice.extraDays', { date })} emphasis={date} />;
}

/** Everything that the tester of an open assignment should know, the most urgent first. */
export function AssignmentNotices({ item }: { item: TodayItem }) {
  const { t } = useTranslation('testing');
  const openUrl = useOpenUrl();
  const { appId, flag, extraDaysEndAt, isInstalledFromPlay, leaveOutcome, storeUrl } =
    item.assignment;

  return (
    <>
      {flag ? <FlagNotice item={item} flag={flag} /> : <DeadlineNotice item={item} />}
      {isInstalledFromPlay === false && !flag && (
        <Notice
          tone="warning"
          message={t('notice.notFromPlay')}
          action={{ label: t('actions.install'), onPress: () => openUrl(storeUrl) }}
        />
      )}
      {leaveOutcome === 'completion' && <CommitmentNotice assignment={item.assignment} />}
      {leaveOutcome !== 'completion' && item.status === 'due' && extraDaysEndAt && (
        <ExtraDaysNotice endAt={extraDaysEndAt} />
      )}
      <GuidanceNotices assignment={item.assignment} />
      <RetestPrompt appId={appId} />
    </>
  );
}

function CommitmentNotice({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation('testing');
  const { requestLeave, isLeaving } = useConfirmedLeave(assignment);
  return (
    <Notice
      tone="success"
      message={t('notice.commitmentMet')}
      action={{ label: t('actions.finish'), onPress: requestLeave, loading: isLeaving }}
    />
  );
}

export function UnreadMessagesNotice({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation('testing');
  const { id, owner, unreadMessageCount } = assignment;
  if (!unreadMessageCount) return null;
  return (
    <Notice
      icon={MessageCircle}
      message={t('notice.unreadMessages', { count: unreadMessageCount, name: owner.displayName })}
      action={{ label: t('actions.read'), onPress: () => router.push(`/assignments/${id}/thread`) }}
    />
  );
}
