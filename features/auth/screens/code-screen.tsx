import { Redirect } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  showSnackbar,
  StackScreen,
  Text,
  TextField,
  useShowError,
} from '@/shared/components';
import { useProblemMessages } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import { Intro } from '../components/intro';
import { useCooldown } from '../hooks/use-cooldown';
import { pendingSignInStore, type PendingSignIn } from '../pending-sign-in';
import { useSendCode, useVerifyCode } from '../queries';
import { CODE_LENGTH, extractDigits } from '../schemas';

/** A new code replaces the old one, so an early resend would invalidate an undelivered email. */
const RESEND_COOLDOWN_SECONDS = 30;

export function CodeScreen() {
  const [pending] = useState(() => pendingSignInStore.getState().pending);
  return pending ? <CodeForm pending={pending} /> : <Redirect href="/sign-in" />;
}

function CodeForm({ pending }: { pending: PendingSignIn }) {
  const { t } = useTranslation('auth');
  const { getErrorMessage, getFieldMessage } = useProblemMessages();
  const showError = useShowError();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const verifyCode = useVerifyCode(pending);
  const sendCode = useSendCode();
  const cooldown = useCooldown(RESEND_COOLDOWN_SECONDS);

  function submitCode(digits: string) {
    if (verifyCode.isPending) return;
    if (digits.length !== CODE_LENGTH) {
      setErrorMessage(getFieldMessage('code', digits === '' ? 'required' : 'invalid'));
      return;
    }
    verifyCode.mutate(digits, { onError: (error) => setErrorMessage(getErrorMessage(error)) });
  }

  function changeCode(text: string) {
    const digits = extractDigits(text);
    // A typed space changes nothing, and must not submit the same code again: attempts are limited.
    if (digits === code) return;
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === CODE_LENGTH) submitCode(digits);
  }

  function resendCode() {
    sendCode.mutate(pending, {
      onError: showError,
      onSuccess() {
        changeCode('');
        cooldown.restart();
        showSnackbar(t('code.resent'));
      },
    });
  }

  return (
    <StackScreen
      footer={
        <Button
          label={t('code.submit')}
          size="large"
          loading={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Intro
        icon={MailCheck}
        title={t('code.title')}
        message={t(pending.googleIdToken ? 'code.googleMessage' : 'code.message', {
          email: pending.email,
        })}
        emphasis={pending.email}
      />
      <TextField
        variant="code"
        label={t('code.label')}
        hint={t('code.hint')}
        error={errorMessage}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
      />
      {cooldown.isRunning ? (
        <Text color="textSecondary" align="center" style={{ paddingVertical: spacing.md }}>
          {t('code.resendIn', { seconds: cooldown.remainingSeconds })}
        </Text>
      ) : (
        <Button
          variant="text"
          label={t('code.resend')}
          loading={sendCode.isPending}
          onPress={resendCode}
        />
      )}
    </StackScreen>
  );
}
