import { useTranslation } from 'react-i18next';

import type { Handshake } from '@/shared/api';
import { StatusChip } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { useServerClock } from '@/shared/runtime';

const URGENT_TIME_LEFT_MS = 24 * 60 * 60_000;

/** The time left to answer a proposal, or how it ended. */
export function HandshakeStateChip({ handshake }: { handshake: Handshake }) {
  const { t } = useTranslation('handshakes');
  const { formatTimeLeft } = useFormatters();
  const now = useServerClock().now();
  const { state, expiresAt } = handshake;

  if (state !== 'proposed') {
    return (
      <StatusChip tone={state === 'accepted' ? 'success' : 'neutral'} label={t(`state.${state}`)} />
    );
  }
  const isUrgent = Date.parse(expiresAt) - now.getTime() < URGENT_TIME_LEFT_MS;
  return <StatusChip tone={isUrgent ? 'warning' : 'neutral'} label={formatTimeLeft(expiresAt)} />;
}
