import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, StackScreen } from '@/shared/components';
import { useApp } from '@/shared/queries';

import { EditAppForm } from '../components/edit-app-form';

export function EditAppScreen() {
  const { t } = useTranslation('registration');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApp(id);

  if (query.data?.isOwn) return <EditAppForm app={query.data} />;
  return (
    <StackScreen title={t('edit.title')}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={Lock}
            title={t('edit.notOwner')}
            action={{ label: t('edit.openMyApp'), onPress: () => router.dismissTo('/my-app') }}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
