import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import { useTranslation } from 'react-i18next';

import type { App } from '@/shared/api';
import { Button } from '@/shared/components';
import { useProblemMessages } from '@/shared/i18n';

function getBlockingCode({ isOwn, detail }: App): string | undefined {
  if (isOwn) return 'own_app';
  if (detail?.assignmentId) return 'already_testing';
  return detail?.offerRefusalCode;
}

/** The main action of App Detail. */
export function OfferAction({ app }: { app: App }) {
  const { t } = useTranslation('discovery');
  const { getCodeMessage } = useProblemMessages();
  const handshakeId = app.detail?.handshakeId;

  if (handshakeId) {
    return (
      <Button
        size="large"
        icon={Handshake}
        label={t('detail.viewHandshake')}
        onPress={() => router.push(`/handshakes/${handshakeId}`)}
      />
    );
  }
  const blockingCode = getBlockingCode(app);
  return (
    <Button
      size="large"
      icon={Handshake}
      label={t('detail.offer')}
      disabledReason={blockingCode && getCodeMessage(blockingCode)}
      onPress={() => router.push(`/apps/${app.id}/offer`)}
    />
  );
}
