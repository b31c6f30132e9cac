import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components';

interface QueueEmptyStateProps {
  segment: 'cases' | 'flags' | 'drops';
  /** Present while a filter applies. */
  onShowAll?: () => void;
}

export function QueueEmptyState({ segment, onShowAll }: QueueEmptyStateProps) {
  const { t } = useTranslation('admin');
  if (onShowAll) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('empty.filtered')}
        action={{ label: t('empty.showAll'), onPress: onShowAll }}
      />
    );
  }
  return (
    <EmptyState
      icon={ShieldCheck}
      tone="success"
      title={t(`empty.${segment}.title`)}
      message={t(`empty.${segment}.message`)}
      action={{
        label: t('empty.openLog'),
        icon: ScrollText,
        variant: 'outline',
        onPress: () => router.push('/admin/audit-log'),
      }}
    />
  );
}
