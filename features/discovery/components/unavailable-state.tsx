import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components';

/** Replaces an app or member that the server answers with 404, even when a copy is cached. */
export function UnavailableState({ subject }: { subject: 'app' | 'member' }) {
  const { t } = useTranslation('discovery');
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t(`unavailable.${subject}`)}
      action={{ label: t('unavailable.browse'), onPress: () => router.dismissTo('/') }}
    />
  );
}
