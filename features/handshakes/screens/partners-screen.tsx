import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryPlaceholder, Skeleton, StackScreen } from '@/shared/components';
import { useOwnApps } from '@/shared/queries';

import { PartnersForm } from '../components/partners-form';
import { useSuggestedPartners } from '../queries';

export function PartnersScreen() {
  const { t } = useTranslation('handshakes');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSuggestedPartners(id);
  const appName = useOwnApps().data?.find(({ app }) => app.id === id)?.app.name;

  if (!query.data) {
    return (
      <StackScreen title={t('partners.title')}>
        <QueryPlaceholder query={query} skeleton={<Skeleton />} />
      </StackScreen>
    );
  }
  return (
    <PartnersForm appId={id} appName={appName} suggestions={query.data} onRefresh={query.refetch} />
  );
}
