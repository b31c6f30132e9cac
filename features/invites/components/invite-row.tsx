import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppOverview, Invite } from '@/shared/api';
import {
  Button,
  ButtonRow,
  Column,
  confirm,
  CopyField,
  Row,
  showSnackbar,
  Text,
  useCopyText,
  useShowError,
} from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { isLiveApp } from '@/shared/queries';
import { useNow } from '@/shared/runtime';
import { useServices } from '@/shared/services';
import { createThemedStyles, spacing } from '@/shared/theme';

import { useCreateInvite, useRevokeInvite } from '../queries';

const DISPLAYED_TOKEN_LENGTH = 4;

type LinkAction = 'copy' | 'share';

/** A live app's invite link. The first copy or share creates it. */
export function InviteRow({ overview }: { overview: AppOverview }) {
  const { t } = useTranslation('invites');
  const styles = useStyles();
  const { app } = overview;
  const services = useServices();
  const copyText = useCopyText();
  const showError = useShowError();
  const now = useNow();
  const createInvite = useCreateInvite(app.id);
  const [lastAction, setLastAction] = useState<LinkAction>();
  // The overview can be a cached one, from before the invite expired.
  const invite = overview.invite && new Date(overview.invite.expiresAt) > now && overview.invite;

  function sendLink(action: LinkAction, { url }: Invite) {
    const message = t('row.shareMessage', { appName: app.name, url });
    (action === 'copy' ? copyText(url) : services.share(message)).catch(showError);
  }

  function startAction(action: LinkAction) {
    if (invite) return sendLink(action, invite);
    setLastAction(action);
    createInvite.mutate(undefined, {
      onSuccess: (createdInvite) => sendLink(action, createdInvite),
      onError: showError,
    });
  }

  if (!isLiveApp(app)) return null;
  return (
    <Column gap="none">
      <ButtonRow>
        {invite ? (
          <CopyField
            value={invite.url}
            displayValue={`…/invite/${invite.token.slice(0, DISPLAYED_TOKEN_LENGTH)}`}
            label={t('row.copyLabel')}
            style={styles.link}
          />
        ) : (
          <Button
            variant="secondary"
            icon={Copy}
            label={t('row.copy')}
            accessibilityLabel={t('row.copyLabel')}
            loading={createInvite.isPending && lastAction === 'copy'}
            onPress={() => startAction('copy')}
          />
        )}
        <Button
          variant="outline"
          icon={Share2}
          label={t('row.share')}
          loading={createInvite.isPending && lastAction === 'share'}
          onPress={() => startAction('share')}
        />
      </ButtonRow>
      {invite ? (
        <InviteStatus invite={invite} />
      ) : (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {t('row.hint')}
        </Text>
      )}
    </Column>
  );
}

function InviteStatus({ invite }: { invite: Invite }) {
  const { t } = useTranslation('invites');
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const showError = useShowError();
  const revokeInvite = useRevokeInvite(invite.appId);

  async function confirmRevocation() {
    const isConfirmed = await confirm({
      title: t('revoke.title'),
      message: t('revoke.message'),
      confirmLabel: t('revoke.confirm'),
      destructive: true,
    });
    // Success unmounts this component, upon which the callbacks of `mutate` would not run.
    if (isConfirmed)
      revokeInvite.mutateAsync().then(() => showSnackbar(t('revoke.done')), showError);
  }

  return (
    <Row gap="sm" justify="space-between" style={styles.status}>
      <Text variant="caption" color="textSecondary">
        {t('row.status', { count: invite.uses, date: formatDate(invite.expiresAt) })}
      </Text>
      <Button
        variant="text"
        label={t('revoke.action')}
        accessibilityLabel={t('revoke.label')}
        loading={revokeInvite.isPending}
        onPress={() => void confirmRevocation()}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: { paddingVertical: spacing.sm, gap: spacing.xs, backgroundColor: colors.surface },
  hint: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  // The button's touch target already leaves the space of a gap below the text.
  status: { paddingLeft: spacing.xs, marginBottom: -spacing.sm },
}));
