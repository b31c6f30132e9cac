import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { AppOverview, HandshakeBox } from '@/shared/api';
import { EmptyState, type ButtonProps } from '@/shared/components';
import { isLiveApp, useOwnApps } from '@/shared/queries';

const ICONS = { incoming: Handshake, outgoing: Send, past: History };

function findLiveAppWithFewestTesters(overviews: AppOverview[]) {
  return overviews
    .filter(({ app }) => isLiveApp(app))
    .sort((first, second) => first.openAssignmentCount - second.openAssignmentCount)[0]?.app;
}

export function HandshakesEmptyState({ box }: { box: HandshakeBox }) {
  const { t } = useTranslation(['handshakes', 'discovery']);
  const { data: overviews } = useOwnApps();

  function getNextAction(): ButtonProps | undefined {
    if (!overviews) return undefined;
    const app = findLiveAppWithFewestTesters(overviews);
    if (!app) {
      return {
        label: t('discovery:registerApp'),
        icon: Plus,
        onPress: () => router.push('/register'),
      };
    }
    return {
      label: t('partners.find'),
      icon: Users,
      onPress: () => router.push(`/my-apps/${app.id}/partners`),
    };
  }

  return (
    <EmptyState
      icon={ICONS[box]}
      title={t(`empty.${box}.title`)}
      message={t(`empty.${box}.message`)}
      action={getNextAction()}
      secondaryAction={{ label: t('browse'), onPress: () => router.navigate('/') }}
    />
  );
}
