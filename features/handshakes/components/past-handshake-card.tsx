import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Handshake } from '@/shared/api';
import { AppIcon, Card, Row, Text, TextColumn, useMemberLabels } from '@/shared/components';
import { useFormatAppName, useFormatters } from '@/shared/i18n';

import { HandshakeStateChip } from './handshake-state-chip';

/** An answered, cancelled or expired handshake. Opens its screen. */
export function PastHandshakeCard({ handshake }: { handshake: Handshake }) {
  const { t } = useTranslation('handshakes');
  const { formatDate } = useFormatters();
  const formatAppName = useFormatAppName();
  const name = useMemberLabels().formatName(handshake.partner);
  return (
    <Card onPress={() => router.push(`/handshakes/${handshake.id}`)}>
      <Row wrap>
        <AppIcon app={handshake.partnerApp} />
        <TextColumn gap="xs">
          <Row wrap justify="space-between" gap="xs">
            <Text variant="cardTitle">{formatAppName(handshake.partnerApp)}</Text>
            <HandshakeStateChip handshake={handshake} />
          </Row>
          <Text variant="caption" color="textSecondary">
            {t(handshake.isIncoming ? 'past.incoming' : 'past.outgoing', {
              name,
              date: formatDate(handshake.createdAt),
            })}
          </Text>
        </TextColumn>
      </Row>
    </Card>
  );
}
