import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { EmptyState, StackScreen } from '@/shared/components';

/** Replaces the routes after one of them threw while rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation(['auth', 'common']);
  return (
    <StackScreen onBack={null}>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('common:actions.retry'), onPress: retry }}
      />
    </StackScreen>
  );
}
