import { router } from 'expo-router';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components';

/** Leads a member who has no app to offer to Register App. */
export function NoLiveAppState({ message }: { message: string }) {
  const { t } = useTranslation(['handshakes', 'discovery']);
  return (
    <EmptyState
      icon={PackagePlus}
      title={t('offer.noLiveApp.title')}
      message={message}
      action={{
        label: t('discovery:registerApp'),
        icon: Plus,
        onPress: () => router.replace('/register'),
      }}
    />
  );
}
