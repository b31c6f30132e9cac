import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components';

interface TestingEmptyStateProps {
  isExternalOnly: boolean;
  hasPastTests: boolean;
}

/** An external-only member is never prompted to test back. */
export function TestingEmptyState({ isExternalOnly, hasPastTests }: TestingEmptyStateProps) {
  const { t } = useTranslation('testing');
  const browse = { label: t('empty.browse'), onPress: () => router.navigate('/') };
  const join = { label: t('empty.join'), onPress: () => router.push('/join') };
  return (
    <EmptyState
      icon={Play}
      title={t(hasPastTests ? 'empty.titleAfterTests' : 'empty.title')}
      message={isExternalOnly ? t('empty.externalMessage') : t('empty.message')}
      action={isExternalOnly ? join : browse}
      secondaryAction={isExternalOnly ? undefined : join}
    />
  );
}
