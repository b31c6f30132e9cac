import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Handshake } from '@/shared/api';
import { AppIcon, Card, Column, Row, Text, useMemberLabels } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

import { useFormatAppName } from '../hooks/use-format-app-name';
import { HandshakeStateChip } from './handshake-state-chip';

/** An answered, cancelled or expired handshake. Opens its screen. */
export function PastHandshakeCard({ handshake }: { handshake: Handshake }) {
  const { t } = useTranslation('handshakes');
  const { formatDate } = useFormatters();
  const formatAppName = useFormatAppName();
  const name = useMemberLabels().formatName(handshake.partner);
  return (
    <Card onPress={() => router.push(`/handshakes/${handshake.id}`)}>
      <Row>
        <AppIcon app={handshake.partnerApp} />
        <Column fill gap="xs">
          <Row justify="space-between" gap="sm">
            <Text variant="cardTitle" numberOfLines={2}>
              {formatAppName(handshake.partnerApp)}
            </Text>
            <HandshakeStateChip handshake={handshake} />
          </Row>
          <Text variant="caption" color="textSecondary">
            {t(handshake.isIncoming ? 'past.incoming' : 'past.outgoing', {
              name,
              date: formatDate(handshake.createdAt),
            })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
