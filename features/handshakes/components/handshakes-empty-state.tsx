import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import History from 'lucide-react-native/icons/history';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { HandshakeBox } from '@/shared/api';
import { EmptyState } from '@/shared/components';

const ICONS = { incoming: Handshake, outgoing: Send, past: History };

export function HandshakesEmptyState({ box }: { box: HandshakeBox }) {
  const { t } = useTranslation('handshakes');
  return (
    <EmptyState
      icon={ICONS[box]}
      title={t(`empty.${box}.title`)}
      message={t(`empty.${box}.message`)}
      action={{ label: t('partners.find'), icon: Users, onPress: () => router.push('/partners') }}
      secondaryAction={{ label: t('browse'), onPress: () => router.navigate('/') }}
    />
  );
}
