import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Handshake } from '@/shared/api';
import { MemberLine, Touchable } from '@/shared/components';

import { AppExchange } from './app-exchange';
import { HandshakeStateChip } from './handshake-state-chip';

/** The partner and the two apps, leading to the partner's profile and to their app. */
export function HandshakeSummary({ handshake }: { handshake: Handshake }) {
  const { t } = useTranslation('handshakes');
  const { partner, partnerApp, ownApp } = handshake;
  return (
    <>
      <MemberLine
        member={partner}
        trailing={<HandshakeStateChip handshake={handshake} />}
        onPress={() => router.push(`/members/${partner.id}`)}
      />
      <Touchable
        accessibilityHint={t('exchange.openApp', { name: partnerApp.name })}
        disabled={partnerApp.name === ''}
        onPress={() => router.push(`/apps/${partnerApp.id}`)}
      >
        <AppExchange partner={partner} partnerApp={partnerApp} ownApp={ownApp} />
      </Touchable>
    </>
  );
}
