import { router } from 'expo-router';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components';

interface DiscoveryEmptyStateProps {
  searchText: string;
  /** Present while a search or filter applies. */
  onShowAll?: () => void;
}

export function DiscoveryEmptyState({ searchText, onShowAll }: DiscoveryEmptyStateProps) {
  const { t } = useTranslation('discovery');
  const showAllAction = onShowAll && { label: t('empty.showAll'), onPress: onShowAll };

  if (searchText !== '') {
    return (
      <EmptyState
        icon={SearchX}
        title={t('noResults.title', { searchText })}
        message={t('noResults.message')}
        action={showAllAction}
      />
    );
  }
  return (
    <EmptyState
      icon={PackagePlus}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('registerApp'), icon: Plus, onPress: () => router.push('/register') }}
      secondaryAction={showAllAction}
    />
  );
}
