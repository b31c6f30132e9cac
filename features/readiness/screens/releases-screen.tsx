import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, StackScreen, Text } from '@/shared/components';
import { useApp } from '@/shared/queries';

import { CHECK_ICONS } from '../check-appearance';
import { ReleaseCard } from '../components/release-card';
import { useReleases } from '../queries';

export function ReleasesScreen() {
  const { t } = useTranslation('readiness');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReleases(id);

  return (
    <StackScreen title={t('releases.title')} subtitle={useApp(id).data?.name} body="list">
      <PagedList
        query={query}
        header={
          query.items.length > 0 && (
            <Text variant="caption" color="textSecondary">
              {t('releases.intro')}
            </Text>
          )
        }
        renderItem={(release, index) => (
          <ReleaseCard key={release.id} appId={id} release={release} isLatest={index === 0} />
        )}
        empty={
          <EmptyState
            icon={CHECK_ICONS.updates}
            title={t('releases.empty.title')}
            message={t('releases.empty.message')}
            action={{
              label: t('releases.empty.action'),
              onPress: () => router.push(`/my-apps/${id}/testers`),
            }}
          />
        }
      />
    </StackScreen>
  );
}
