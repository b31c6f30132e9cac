import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/shared/components';

import { CHECK_ICONS } from '../check-appearance';

const LINKS = [
  { screen: 'test-plan', icon: CHECK_ICONS.features },
  { screen: 'releases', icon: CHECK_ICONS.updates },
  { screen: 'requirements', icon: Globe },
] as const;

export function PreparationLinks({ appId }: { appId: string }) {
  const { t } = useTranslation('readiness');
  return (
    <ListGroup>
      {LINKS.map(({ screen, icon }) => (
        <ListRow
          key={screen}
          icon={icon}
          title={t(`links.${screen}.title`)}
          description={t(`links.${screen}.description`)}
          onPress={() => router.push(`/my-apps/${appId}/${screen}`)}
        />
      ))}
    </ListGroup>
  );
}
