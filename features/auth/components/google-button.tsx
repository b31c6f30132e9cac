import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Text } from '@/shared/components';
import { useProblemMessages } from '@/shared/i18n';
import { useServerConfig } from '@/shared/runtime';
import { useServices } from '@/shared/services';

import { useGoogleSignIn } from '../queries';

/** Renders nothing unless both this build and the server support Google sign-in. */
export function GoogleButton() {
  const { t } = useTranslation('auth');
  const { getErrorMessage } = useProblemMessages();
  const { googleSignIn } = useServices();
  const { data: config } = useServerConfig();
  const mutation = useGoogleSignIn();

  if (!googleSignIn || !config?.googleSignInEnabled) return null;
  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {t('signIn.or')}
      </Text>
      <Button
        label={t('signIn.google')}
        variant="outline"
        size="large"
        loading={mutation.isPending}
        onPress={() =>
          mutation.mutate(googleSignIn, {
            onSuccess(outcome) {
              if (outcome === 'codeSent') router.push('/sign-in/code');
            },
          })
        }
      />
      {mutation.data === 'failed' && <Notice tone="error" message={t('signIn.googleFailed')} />}
      {mutation.isError && <Notice tone="error" message={getErrorMessage(mutation.error)} />}
    </>
  );
}
