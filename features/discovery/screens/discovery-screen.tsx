import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContinueDraftBanner } from '@/features/registration';
import {
  Column,
  FilterChip,
  FilterChipRow,
  PagedList,
  SearchField,
  Skeleton,
  TabScreen,
} from '@/shared/components';

import { AppCard } from '../components/app-card';
import { DiscoveryEmptyState } from '../components/discovery-empty-state';
import { InviteDeveloperCard } from '../components/invite-developer-card';
import { useDebouncedValue } from '../hooks/use-debounced-value';
import { useDiscoveryApps } from '../queries';

export const SEARCH_DELAY_MS = 250;

export function DiscoveryScreen() {
  const { t } = useTranslation('discovery');
  const [typedText, setTypedText] = useState('');
  const [needsTesters, setNeedsTesters] = useState(false);
  const searchText = useDebouncedValue(typedText.trim(), SEARCH_DELAY_MS);
  const apps = useDiscoveryApps({ searchText, needsTesters });

  // Placeholder items are those of the previous filter.
  const isFiltered =
    typedText !== '' || searchText !== '' || needsTesters || apps.isPlaceholderData;
  const isExchangeEmpty = !isFiltered && apps.data !== undefined && apps.items.length === 0;
  const hasOnlyOwnApps = !isFiltered && !isExchangeEmpty && apps.items.every((app) => app.isOwn);

  function showAllApps() {
    setTypedText('');
    setNeedsTesters(false);
  }

  const filters = (
    <Column gap="sm">
      <SearchField placeholder={t('search')} value={typedText} onChangeText={setTypedText} />
      <FilterChipRow>
        <FilterChip
          label={t('filter.all')}
          selected={!needsTesters}
          onPress={() => setNeedsTesters(false)}
        />
        <FilterChip
          label={t('filter.needsTesters')}
          selected={needsTesters}
          onPress={() => setNeedsTesters(!needsTesters)}
        />
      </FilterChipRow>
    </Column>
  );

  return (
    <TabScreen title={t('title')} subtitle={t('subtitle')} body="list">
      <PagedList
        query={apps}
        header={
          <>
            <ContinueDraftBanner />
            {!isExchangeEmpty && filters}
          </>
        }
        renderItem={(app) => <AppCard app={app} />}
        empty={
          apps.isPlaceholderData ? (
            <Skeleton />
          ) : (
            <DiscoveryEmptyState
              searchText={searchText}
              onShowAll={isFiltered ? showAllApps : undefined}
            />
          )
        }
        footer={hasOnlyOwnApps && <InviteDeveloperCard />}
      />
    </TabScreen>
  );
}
