import { router, useLocalSearchParams } from 'expo-router';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useTranslation } from 'react-i18next';

import { START_ROUTES, useAccountState } from '@/features/auth';
import { isNotFoundError } from '@/shared/api';
import { EmptyState, QueryView, StackScreen } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

import { InviteSummary } from '../components/invite-summary';
import { JoinAction } from '../components/join-action';
import { useLeaveScreen } from '../hooks/use-leave-screen';
import { useKeepInvitePending } from '../hooks/use-pending-invite';
import { useReceivedInvite } from '../queries';

/** What an invite link opens, in every account state. */
export function InviteScreen() {
  const { t } = useTranslation('invites');
  const { token } = useLocalSearchParams<{ token: string }>();
  const { formatDate } = useFormatters();
  const accountState = useAccountState();
  const isMember = accountState === 'member';
  const leaveScreen = useLeaveScreen();
  const invite = useReceivedInvite(token, isMember);
  const isInvalid = isNotFoundError(invite.error);
  useKeepInvitePending(token, isMember, isInvalid);

  if (isInvalid) {
    return (
      <StackScreen onBack={leaveScreen}>
        <EmptyState
          icon={TicketX}
          title={t('invalid.title')}
          message={t('invalid.message')}
          action={{ label: t('invalid.pasteAnother'), onPress: () => router.replace('/join') }}
          secondaryAction={{
            label: t('invalid.leave'),
            onPress: () => router.dismissTo(START_ROUTES[accountState]),
          }}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={t('invite.title')}
      subtitle={
        invite.data && t('invite.validUntil', { date: formatDate(invite.data.preview.expiresAt) })
      }
      onBack={leaveScreen}
      onRefresh={invite.refetch}
      footer={invite.data && <JoinAction token={token} {...invite.data} />}
    >
      <QueryView query={invite}>
        {({ preview, eligibility }) => (
          <InviteSummary preview={preview} mismatches={eligibility?.mismatches ?? []} />
        )}
      </QueryView>
    </StackScreen>
  );
}
