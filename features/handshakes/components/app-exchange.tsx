import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AppSummary, MemberSummary } from '@/shared/api';
import { AppIcon, Card, Column, Icon, Row, Text, useMemberLabels } from '@/shared/components';
import { useFormatAppName } from '@/shared/i18n';
import { useIsLargeFontScale } from '@/shared/theme';

const ICON_SIZE = 44;
/** A longer name would push the verb out of its caption. */
const MAX_CAPTION_NAME_LENGTH = 16;

function ExchangeSide({ app, caption }: { app: AppSummary; caption: string }) {
  const formatAppName = useFormatAppName();
  const isLargeFontScale = useIsLargeFontScale();
  return (
    <Column accessible fill={!isLargeFontScale} align="center" gap="sm">
      <AppIcon app={app} size={ICON_SIZE} />
      <Column gap="none" style={styles.labels}>
        <Text variant="caption" weight="semibold" align="center" numberOfLines={3}>
          {formatAppName(app)}
        </Text>
        <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
          {caption}
        </Text>
      </Column>
    </Column>
  );
}

interface AppExchangeProps {
  partner: MemberSummary;
  partnerApp: AppSummary;
  ownApp: AppSummary;
}

/** Who tests which app. The app that the member tests comes first. */
export function AppExchange({ partner, partnerApp, ownApp }: AppExchangeProps) {
  const { t } = useTranslation('handshakes');
  const name = useMemberLabels().formatName(partner);
  const Layout = useIsLargeFontScale() ? Column : Row;
  const { price } = partnerApp;
  const ownCaption = price ? t('exchange.youTestPaid', { price }) : t('exchange.youTest');
  const partnerCaption =
    name.length > MAX_CAPTION_NAME_LENGTH
      ? t('exchange.theyTest')
      : t('exchange.partnerTests', { name });
  return (
    <Card variant="inset">
      <Layout align="stretch" gap="sm">
        <ExchangeSide app={partnerApp} caption={ownCaption} />
        <View style={styles.symbol}>
          <Icon icon={ArrowLeftRight} color="primary" />
        </View>
        <ExchangeSide app={ownApp} caption={partnerCaption} />
      </Layout>
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: { alignSelf: 'stretch' },
  symbol: { alignSelf: 'center' },
});
