import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/shared/components';

import { useConfirmedSignOut } from '../hooks/use-confirmed-sign-out';

export function SignOutButton({ variant = 'text' }: Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation('auth');
  const { requestSignOut, isSigningOut } = useConfirmedSignOut();
  return (
    <Button
      label={t('signOut.action')}
      variant={variant}
      loading={isSigningOut}
      onPress={requestSignOut}
    />
  );
}
