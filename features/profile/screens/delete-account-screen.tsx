import { useMutation } from '@tanstack/react-query';
import Coins from 'lucide-react-native/icons/coins';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Play from 'lucide-react-native/icons/play';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { useOpenLegalPage } from '@/features/auth';
import { deleteMe } from '@/shared/api';
import {
  Button,
  Column,
  confirm,
  ListGroup,
  ListRow,
  Notice,
  showSnackbar,
  StackScreen,
  Text,
  useShowError,
} from '@/shared/components';
import { useMe, useRuntime } from '@/shared/runtime';

const CONSEQUENCES = [
  { name: 'profile', icon: UserRound },
  { name: 'apps', icon: LayoutGrid },
  { name: 'tests', icon: Play },
  { name: 'content', icon: MessageCircle },
  { name: 'credits', icon: Coins },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation('profile');
  const showError = useShowError();
  const openLegalPage = useOpenLegalPage();
  const { auth } = useRuntime();
  const { data: member } = useMe();

  // All steps are in the mutation, because the end of the auth session unmounts this screen.
  const deletion = useMutation({
    mutationFn: async (memberId: string) => {
      await deleteMe();
      await auth.forgetMember(memberId);
      showSnackbar(t('deletion.done'));
    },
    onError: showError,
  });

  if (!member) return null;

  async function confirmDeletion(memberId: string) {
    const isConfirmed = await confirm({
      title: t('deletion.confirm.title'),
      message: t('deletion.confirm.message'),
      confirmLabel: t('deletion.confirm.action'),
      cancelLabel: t('deletion.confirm.cancel'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate(memberId);
  }

  return (
    <StackScreen
      title={t('deletion.title')}
      footer={
        <Button
          size="large"
          variant="destructive"
          label={t('deletion.submit')}
          loading={deletion.isPending}
          onPress={() => void confirmDeletion(member.id)}
        />
      }
    >
      <Column gap="xs">
        <Text role="heading" variant="section">
          {t('deletion.heading')}
        </Text>
        <Text color="textSecondary" emphasis={member.email}>
          {t('deletion.message', { email: member.email })}
        </Text>
      </Column>
      {member.status === 'suspended' && <Notice tone="warning" message={t('deletion.suspended')} />}
      <ListGroup>
        {CONSEQUENCES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`deletion.${name}.title`, { count: member.credits })}
            description={t(`deletion.${name}.description`)}
          />
        ))}
      </ListGroup>
      <Button variant="text" label={t('deletion.kept')} onPress={() => openLegalPage('privacy')} />
    </StackScreen>
  );
}
