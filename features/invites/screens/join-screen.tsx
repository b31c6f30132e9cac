import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Ticket from 'lucide-react-native/icons/ticket';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Intro } from '@/features/auth';
import { Button, Card, FormTextField, StackScreen } from '@/shared/components';
import { useServices } from '@/shared/services';

import { useLeaveScreen } from '../hooks/use-leave-screen';
import { joinSchema } from '../invite-token';

/** Takes an invite that did not open the app by itself. */
export function JoinScreen() {
  const { t } = useTranslation(['invites', 'common']);
  const { clipboard } = useServices();
  const leaveScreen = useLeaveScreen();
  const form = useForm({ resolver: zodResolver(joinSchema), defaultValues: { invite: '' } });

  const submit = form.handleSubmit(({ invite: token }) => router.replace(`/invite/${token}`));

  async function pasteInvite() {
    const text = await clipboard.read();
    if (!text) return form.setError('invite', { message: 'clipboard_empty' });
    form.setValue('invite', text);
    await submit();
  }

  return (
    <StackScreen
      onBack={leaveScreen}
      footer={<Button size="large" label={t('common:actions.continue')} onPress={submit} />}
    >
      <Intro icon={Ticket} title={t('join.title')} message={t('join.message')} />
      <Card>
        <FormTextField
          control={form.control}
          name="invite"
          label={t('join.label')}
          placeholder={t('join.placeholder')}
          keyboardType="url"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => submit()}
        />
        <Button
          variant="secondary"
          icon={ClipboardPaste}
          label={t('join.paste')}
          onPress={() => void pasteInvite()}
        />
      </Card>
    </StackScreen>
  );
}
