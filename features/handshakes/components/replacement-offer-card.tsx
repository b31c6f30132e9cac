import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';

import type { ReplacementOffer } from '@/shared/api';
import {
  AppIcon,
  Button,
  ButtonRow,
  Card,
  ListRow,
  MemberLine,
  REQUIRED_TESTER_COUNT,
  showSnackbar,
  StatusChip,
  Text,
  useShowError,
} from '@/shared/components';
import { spacing } from '@/shared/theme';

import { useDeclineReplacementOffer } from '../queries';

interface ReplacementOfferCardProps {
  offer: ReplacementOffer;
  onAccept: () => void;
}

/** An offer to replace a tester who left. The app's owner does not test back. */
export function ReplacementOfferCard({ offer, onAccept }: ReplacementOfferCardProps) {
  const { t } = useTranslation('handshakes');
  const showError = useShowError();
  const declineOffer = useDeclineReplacementOffer();

  function sendDecline() {
    declineOffer.mutateAsync(offer.id).then(() => showSnackbar(t('decline.done')), showError);
  }

  return (
    <Card>
      <StatusChip tone="warning" icon={LifeBuoy} label={t('replacement.label')} />
      <MemberLine member={offer.owner} onPress={() => router.push(`/members/${offer.owner.id}`)} />
      <Card variant="inset" style={{ paddingVertical: spacing.xs }}>
        <ListRow
          leading={<AppIcon app={offer.app} />}
          title={offer.app.name}
          description={t('testerCount', {
            testerCount: offer.testerCount,
            required: REQUIRED_TESTER_COUNT,
          })}
          onPress={() => router.push(`/apps/${offer.appId}`)}
        />
      </Card>
      <Text variant="caption" color="textSecondary">
        {t('replacement.message')}
      </Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('decline.action')}
          loading={declineOffer.isPending}
          onPress={sendDecline}
        />
        <Button label={t('accept')} disabled={declineOffer.isPending} onPress={onAccept} />
      </ButtonRow>
    </Card>
  );
}
