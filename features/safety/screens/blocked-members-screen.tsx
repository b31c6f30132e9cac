import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import type { BlockedMember } from '@/shared/api';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  navigateBack,
  Notice,
  PagedList,
  Row,
  showSnackbar,
  StackScreen,
  Text,
  TextColumn,
  useShowError,
} from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

import { useBlockedMembers, useUnblockMember } from '../queries';

function BlockedMemberCard({ member }: { member: BlockedMember }) {
  const { t } = useTranslation('safety');
  const { formatDate } = useFormatters();
  const showError = useShowError();
  const unblockMutation = useUnblockMember();
  const { id, displayName: name, blockedAt } = member;

  function unblockMember() {
    // The callbacks of `mutate` would not run, because the refetch unmounts this card.
    unblockMutation
      .mutateAsync(id)
      .then(() => showSnackbar(t('blocked.done', { name })), showError);
  }

  return (
    <Card>
      <Row wrap justify="flex-end">
        <Avatar name={name} />
        <TextColumn>
          <Text variant="cardTitle">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {t('blocked.since', { date: formatDate(blockedAt) })}
          </Text>
        </TextColumn>
        <Button
          variant="secondary"
          label={t('blocked.unblock')}
          accessibilityLabel={t('blocked.unblockMember', { name })}
          loading={unblockMutation.isPending}
          onPress={unblockMember}
        />
      </Row>
    </Card>
  );
}

export function BlockedMembersScreen() {
  const { t } = useTranslation(['safety', 'common']);
  const query = useBlockedMembers();
  return (
    <StackScreen title={t('blocked.title')} body="list">
      <PagedList
        query={query}
        renderItem={(member) => <BlockedMemberCard member={member} />}
        header={query.items.length > 0 && <Notice icon={Ban} message={t('blocked.explanation')} />}
        empty={
          <EmptyState
            icon={Ban}
            title={t('blocked.empty.title')}
            message={t('blocked.empty.message')}
            action={{ label: t('common:actions.done'), variant: 'outline', onPress: navigateBack }}
          />
        }
      />
    </StackScreen>
  );
}
