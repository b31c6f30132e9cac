import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  CopyField,
  Notice,
  QueryView,
  Row,
  SectionHeader,
  Skeleton,
  StackScreen,
  useOpenUrl,
} from '@/shared/components';
import { useMe, useServerConfig } from '@/shared/runtime';

import { Intro } from '../components/intro';
import { SignOutButton } from '../components/sign-out-button';

export function SuspendedScreen() {
  const { t } = useTranslation('auth');
  const { data: member, refetch } = useMe();
  const configQuery = useServerConfig();
  const openUrl = useOpenUrl();

  return (
    <StackScreen
      onBack={null}
      onRefresh={refetch}
      footer={
        <Row wrap justify="space-evenly">
          <SignOutButton />
          <Button
            variant="text"
            label={t('suspended.deleteAccount')}
            onPress={() => router.push('/settings/delete-account')}
          />
        </Row>
      }
    >
      <Intro
        icon={ShieldAlert}
        tone="error"
        title={t('suspended.title')}
        message={t('suspended.message')}
      />
      {member?.suspensionReason ? (
        <Notice tone="error" title={t('suspended.reason')} message={member.suspensionReason} />
      ) : null}
      <QueryView query={configQuery} skeleton={<Skeleton variant="card" count={1} />}>
        {({ supportEmail }) => (
          <Card>
            <SectionHeader title={t('suspended.appeal')} description={t('suspended.appealHint')} />
            <CopyField value={supportEmail} label={t('suspended.copyAddress')} />
            <Button
              icon={Mail}
              label={t('suspended.emailSupport')}
              onPress={() => openUrl(`mailto:${supportEmail}`)}
            />
          </Card>
        )}
      </QueryView>
    </StackScreen>
  );
}
