import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { START_ROUTES, useAccountState, useEnsureConsent } from '@/features/auth';
import type { InviteEligibility, InvitePreview } from '@/shared/api';
import { Button, Notice, Text, useShowError } from '@/shared/components';
import { useProblemMessages } from '@/shared/i18n';

import { savePendingToken } from '../pending-invite';
import { useAcceptInvite } from '../queries';

/** Replaces the invite with `route`. After a cold start, the anchor puts the tabs below it. */
async function openAssignment(route: `/assignments/${string}`) {
  await savePendingToken(null);
  router.dismissTo(route, { withAnchor: true });
}

interface JoinActionProps {
  token: string;
  preview: InvitePreview;
  /** Absent unless the viewer is a member with a profile. */
  eligibility: InviteEligibility | undefined;
}

/** The one next step that an invite offers its viewer. */
export function JoinAction({ token, preview, eligibility }: JoinActionProps) {
  const { t } = useTranslation('invites');
  const { getCodeMessage } = useProblemMessages();
  const accountState = useAccountState();
  const ensureConsent = useEnsureConsent();
  const acceptInvite = useAcceptInvite(token);
  const showError = useShowError();

  async function joinTest() {
    if (!(await ensureConsent())) return;
    acceptInvite.mutate(undefined, {
      onSuccess: ({ id }) => void openAssignment(`/assignments/${id}/setup`),
      onError: showError,
    });
  }

  const noObligationNote = (
    <Text variant="caption" color="textSecondary" align="center">
      {t('invite.noObligation')}
    </Text>
  );

  if (!eligibility) {
    return (
      <>
        <Button
          size="large"
          label={t('invite.continue', { context: accountState })}
          onPress={() => router.dismissTo(START_ROUTES[accountState])}
        />
        {noObligationNote}
      </>
    );
  }

  const { assignmentId, refusalCode } = eligibility;
  if (assignmentId && acceptInvite.isIdle) {
    return (
      <>
        <Notice tone="success" icon={CircleCheck} message={t('invite.alreadyJoined')} />
        <Button
          size="large"
          label={t('invite.openTest')}
          onPress={() => void openAssignment(`/assignments/${assignmentId}`)}
        />
      </>
    );
  }
  if (refusalCode === 'own_app') {
    return (
      <>
        <Notice message={t('invite.ownApp')} />
        <Button
          size="large"
          label={t('invite.openMyApp')}
          onPress={() => router.dismissTo(`/my-app?appId=${preview.app.id}`)}
        />
      </>
    );
  }
  return (
    <>
      <Button
        size="large"
        label={t('invite.join')}
        loading={acceptInvite.isPending || acceptInvite.isSuccess}
        disabledReason={refusalCode && getCodeMessage(refusalCode)}
        onPress={() => void joinTest()}
      />
      {!refusalCode && noObligationNote}
    </>
  );
}
