import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, StackScreen } from '@/shared/components';
import { useApp } from '@/shared/queries';

import { RequirementsForm } from '../components/requirements-form';

export function RequirementsScreen() {
  const { t } = useTranslation('readiness');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApp(id);
  const app = query.data;

  if (app?.settings) return <RequirementsForm app={app} requirements={app.settings.requirements} />;
  return (
    <StackScreen title={t('requirements.title')}>
      <QueryView query={query}>
        {() => <EmptyState icon={Lock} title={t('requirements.notOwner')} />}
      </QueryView>
    </StackScreen>
  );
}
