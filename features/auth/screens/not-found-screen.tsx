import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';

import { EmptyState, StackScreen } from '@/shared/components';

import { START_ROUTES, useAccountState } from '../hooks/use-account-state';

export function NotFoundScreen() {
  const { t } = useTranslation('auth');
  const startRoute = START_ROUTES[useAccountState()];
  return (
    <StackScreen onBack={null}>
      <EmptyState
        icon={Signpost}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.dismissTo(startRoute) }}
      />
    </StackScreen>
  );
}
