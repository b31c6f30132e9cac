import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Share2 from 'lucide-react-native/icons/share-2';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { useInviteDeveloper } from '@/features/discovery';
import type { SuggestedPartners } from '@/shared/api';
import { EmptyState, navigateBack } from '@/shared/components';

export function showOutgoingHandshakes() {
  router.dismissTo({ pathname: '/handshakes', params: { box: 'outgoing' } });
}

/** Says why no partner can be selected. */
export function PartnersEmptyState({ suggestions }: { suggestions: SuggestedPartners }) {
  const { t } = useTranslation(['handshakes', 'discovery', 'common']);
  const inviteDeveloper = useInviteDeveloper();

  if (suggestions.missingTesterCount === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('partners.enough.title')}
        message={t('partners.enough.message')}
        action={{ label: t('common:actions.done'), onPress: navigateBack }}
      />
    );
  }
  if (suggestions.proposalAllowance === 0) {
    return (
      <EmptyState
        icon={Hourglass}
        title={t('partners.noAllowance.title')}
        message={t('partners.noAllowance.message')}
        action={{ label: t('partners.seeOutgoing'), onPress: showOutgoingHandshakes }}
      />
    );
  }
  return (
    <EmptyState
      icon={Users}
      title={t('partners.none.title')}
      message={t('partners.none.message')}
      action={{
        label: t('discovery:inviteDeveloper.action'),
        icon: Share2,
        onPress: inviteDeveloper,
      }}
      secondaryAction={{ label: t('browse'), onPress: () => router.dismissTo('/') }}
    />
  );
}
