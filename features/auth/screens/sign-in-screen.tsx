import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Column,
  FormTextField,
  Icon,
  Notice,
  Row,
  StackScreen,
  Text,
} from '@/shared/components';
import { applyServerFieldErrors } from '@/shared/forms';
import { useProblemMessages } from '@/shared/i18n';
import { sizes, spacing } from '@/shared/theme';

import { BrandHeader } from '../components/brand-header';
import { GoogleButton } from '../components/google-button';
import { useSendCode } from '../queries';
import { signInSchema } from '../schemas';

/** Room below the email field for its error and the submit button, above the keyboard. */
const SUBMIT_AREA_HEIGHT = sizes.mainButton + spacing.md;

/** `invitedAppName` is set while an invite waits for this sign-in. */
export function SignInScreen({ invitedAppName }: { invitedAppName?: string }) {
  const { t } = useTranslation('auth');
  const { getErrorMessage } = useProblemMessages();
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email: '' } });
  const sendCode = useSendCode();
  const requestError = form.formState.errors.root?.message;

  const submit = form.handleSubmit(({ email }) => {
    if (sendCode.isPending) return;
    sendCode.mutate(
      { email },
      {
        onSuccess: () => router.push('/sign-in/code'),
        onError(error) {
          if (applyServerFieldErrors(error, form)) return;
          form.setError('root', { message: getErrorMessage(error) });
        },
      },
    );
  });

  return (
    <StackScreen onBack={null} keyboardClearance={SUBMIT_AREA_HEIGHT}>
      <BrandHeader invitedAppName={invitedAppName} />
      <Column style={styles.form}>
        <FormTextField
          control={form.control}
          name="email"
          label={t('signIn.email')}
          placeholder={t('signIn.emailPlaceholder')}
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => submit()}
        />
        {requestError ? <Notice tone="error" message={requestError} /> : null}
        <Button
          label={t('signIn.sendCode')}
          size="large"
          loading={sendCode.isPending}
          onPress={submit}
        />
        <GoogleButton />
        {!invitedAppName && (
          <Button
            variant="text"
            icon={Ticket}
            label={t('signIn.joinWithInvite')}
            onPress={() => router.push('/join')}
          />
        )}
        <Row justify="center" gap="sm">
          <Icon icon={ShieldCheck} size={sizes.iconSmall} />
          <Text variant="caption" color="textSecondary">
            {t('signIn.noConsoleAccess')}
          </Text>
        </Row>
      </Column>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 0.5 },
});
