import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEnsureConsent } from '@/features/auth';
import { getProblem, type App } from '@/shared/api';
import {
  AppIcon,
  Button,
  Card,
  MemberLine,
  Notice,
  RadioRow,
  REQUIRED_TESTER_COUNT,
  SectionHeader,
  showSnackbar,
  StackScreen,
} from '@/shared/components';
import { useProblemMessages } from '@/shared/i18n';
import { useServices } from '@/shared/services';

import { useProposeHandshake } from '../queries';
import { AppExchange } from './app-exchange';
import { CommitmentCard } from './commitment';

const OPTION_ICON_SIZE = 40;

interface OfferFormProps {
  partnerApp: App;
  /** The member's live apps. */
  ownApps: App[];
  /** Offered unless the member picks another. */
  defaultOwnApp: App;
}

export function OfferForm({ partnerApp, ownApps, defaultOwnApp }: OfferFormProps) {
  const { t } = useTranslation('handshakes');
  const { getErrorMessage } = useProblemMessages();
  const { haptics } = useServices();
  const ensureConsent = useEnsureConsent();
  const propose = useProposeHandshake();
  const [selectedAppId, setSelectedAppId] = useState(defaultOwnApp.id);
  const ownApp = ownApps.find((app) => app.id === selectedAppId) ?? defaultOwnApp;

  async function sendOffer() {
    if (!(await ensureConsent())) return;
    propose.mutate(
      { fromAppId: ownApp.id, toAppId: partnerApp.id },
      {
        onSuccess: (handshake) => {
          haptics.play('success');
          router.replace(`/handshakes/${handshake.id}`);
        },
        onError: (error) => {
          const existingHandshakeId = getProblem(error)?.handshakeId;
          if (!existingHandshakeId) return;
          showSnackbar(getErrorMessage(error));
          router.replace(`/handshakes/${existingHandshakeId}`);
        },
      },
    );
  }

  const footer = (
    <>
      {propose.error && <Notice tone="error" message={getErrorMessage(propose.error)} />}
      <Button
        size="large"
        icon={Send}
        label={t('offer.send')}
        loading={propose.isPending}
        onPress={() => void sendOffer()}
      />
    </>
  );

  return (
    <StackScreen title={t('offer.title')} footer={footer}>
      <Card>
        <MemberLine member={partnerApp.owner} />
        <AppExchange partner={partnerApp.owner} partnerApp={partnerApp} ownApp={ownApp} />
      </Card>
      {ownApps.length > 1 && (
        <Card>
          <SectionHeader title={t('offer.chooseApp')} />
          <View role="radiogroup" aria-label={t('offer.chooseApp')}>
            {ownApps.map((app) => (
              <RadioRow
                key={app.id}
                label={app.name}
                description={t(app.isAtCapacity ? 'offer.full' : 'testerCount', {
                  testerCount: app.testerCount,
                  required: REQUIRED_TESTER_COUNT,
                })}
                leading={<AppIcon app={app} size={OPTION_ICON_SIZE} />}
                selected={app.id === ownApp.id}
                disabled={app.isAtCapacity || propose.isPending}
                onPress={() => {
                  setSelectedAppId(app.id);
                  propose.reset();
                }}
              />
            ))}
          </View>
        </Card>
      )}
      <CommitmentCard app={partnerApp} />
    </StackScreen>
  );
}
