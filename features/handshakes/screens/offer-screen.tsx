import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryPlaceholder, StackScreen } from '@/shared/components';
import { isLiveApp, useApp, useOwnApps } from '@/shared/queries';

import { NoLiveAppState } from '../components/no-live-app-state';
import { OfferForm } from '../components/offer-form';

export function OfferScreen() {
  const { t } = useTranslation('handshakes');
  const { id } = useLocalSearchParams<{ id: string }>();
  const partnerApp = useApp(id);
  const ownApps = useOwnApps();

  if (!partnerApp.data || !ownApps.data) {
    return (
      <StackScreen title={t('offer.title')}>
        <QueryPlaceholder query={partnerApp.data ? ownApps : partnerApp} />
      </StackScreen>
    );
  }

  const liveApps = ownApps.data.map(({ app }) => app).filter(isLiveApp);
  const defaultOwnApp = liveApps.find((app) => !app.isAtCapacity) ?? liveApps[0];
  if (defaultOwnApp) {
    return (
      <OfferForm partnerApp={partnerApp.data} ownApps={liveApps} defaultOwnApp={defaultOwnApp} />
    );
  }
  return (
    <StackScreen title={t('offer.title')}>
      <NoLiveAppState message={t('offer.noLiveApp.message', { appName: partnerApp.data.name })} />
    </StackScreen>
  );
}
