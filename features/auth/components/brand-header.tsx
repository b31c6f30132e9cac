import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, REQUIRED_TESTER_COUNT, TesterProgressRing, Text } from '@/shared/components';
import { spacing, useIsShortWindow } from '@/shared/theme';

export function BrandHeader({ invitedAppName }: { invitedAppName?: string }) {
  const { t } = useTranslation(['auth', 'common']);
  const isCompact = useIsShortWindow();
  return (
    <Column align="center" justify="center" gap="sm" style={styles.header}>
      <TesterProgressRing
        testerCount={REQUIRED_TESTER_COUNT - 1}
        size={isCompact ? 80 : 132}
        decorative
      >
        <Text variant={isCompact ? 'title' : 'display'} color="primary" allowFontScaling={false}>
          {REQUIRED_TESTER_COUNT}
        </Text>
      </TesterProgressRing>
      <Text variant="caption" weight="semibold" color="primary" style={styles.wordmark}>
        {t('common:appName')}
      </Text>
      <Text role="heading" variant="title" align="center">
        {t('signIn.tagline')}
      </Text>
      <Text color="textSecondary" align="center" emphasis={invitedAppName}>
        {invitedAppName ? t('signIn.invitePitch', { appName: invitedAppName }) : t('signIn.pitch')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, paddingTop: spacing.lg },
  wordmark: { marginTop: spacing.md, letterSpacing: 3, textTransform: 'uppercase' },
});
