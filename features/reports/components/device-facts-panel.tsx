import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { Card, Column, Icon, Row, Text } from '@/shared/components';

import type { DeviceFacts } from '../hooks/use-device-facts';

/** Renders nothing when no fact is known. */
export function DeviceFactsPanel({ title, facts }: { title: string; facts: DeviceFacts }) {
  const { t } = useTranslation('reports');
  const { deviceModel, androidVersion, versionCode } = facts;
  const parts = [
    deviceModel,
    androidVersion && t('device.android', { version: androidVersion }),
    versionCode !== undefined && t('device.appVersion', { versionCode }),
  ].filter(Boolean);
  if (parts.length === 0) return null;

  return (
    <Card variant="inset">
      <Row>
        <Icon icon={Smartphone} />
        <Column fill gap="none">
          <Text variant="label" weight="regular" color="textSecondary">
            {title}
          </Text>
          <Text variant="caption" weight="medium">
            {parts.join(t('separator'))}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
