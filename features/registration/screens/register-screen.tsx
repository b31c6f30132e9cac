import { useTranslation } from 'react-i18next';

import { Skeleton, StackScreen } from '@/shared/components';

import { RegistrationForm } from '../components/registration-form';
import { useDraft } from '../draft/use-draft';

export function RegisterScreen() {
  const { t } = useTranslation('registration');
  const { store, draft, isLoaded, hasWriteFailed, serverRevision } = useDraft();

  if (!isLoaded) {
    return (
      <StackScreen title={t('title')}>
        <Skeleton variant="card" count={1} />
      </StackScreen>
    );
  }
  return (
    // A later edit from another phone restarts the form with its values.
    <RegistrationForm
      key={serverRevision}
      draft={draft}
      draftStore={store}
      hasWriteFailed={hasWriteFailed}
    />
  );
}
