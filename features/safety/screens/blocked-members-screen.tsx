import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import type { BlockedMember } from '@/shared/api';
import {
  Avatar,
  Button,
  Card,
  Column,
  EmptyState,
  Notice,
  PagedList,
  Row,
  showSnackbar,
  StackScreen,
  Text,
  useShowError,
} from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

import { useBlockedMembers, useUnblockMember } from '../queries';

export function BlockedMembersScreen() {
  const { t } = useTranslation('safety');
  const { formatDate } = useFormatters();
  const showError = useShowError();
  const query = useBlockedMembers();
  const unblockMutation = useUnblockMember();

  function renderMember({ id, displayName: name, blockedAt }: BlockedMember) {
    const unblock = () =>
      unblockMutation.mutate(id, {
        onSuccess: () => showSnackbar(t('blocked.done', { name })),
        onError: showError,
      });
    return (
      <Card>
        <Row>
          <Avatar name={name} />
          <Column fill gap="none">
            <Text variant="cardTitle">{name}</Text>
            <Text variant="caption" color="textSecondary">
              {t('blocked.since', { date: formatDate(blockedAt) })}
            </Text>
          </Column>
          <Button
            variant="secondary"
            label={t('blocked.unblock')}
            accessibilityLabel={t('blocked.unblockMember', { name })}
            loading={unblockMutation.isPending && unblockMutation.variables === id}
            onPress={unblock}
          />
        </Row>
      </Card>
    );
  }

  return (
    <StackScreen title={t('blocked.title')} body="list">
      <PagedList
        query={query}
        renderItem={renderMember}
        header={query.items.length > 0 && <Notice icon={Ban} message={t('blocked.explanation')} />}
        empty={
          <EmptyState
            icon={Ban}
            title={t('blocked.empty.title')}
            message={t('blocked.empty.message')}
          />
        }
      />
    </StackScreen>
  );
}
