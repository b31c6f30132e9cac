import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline, useQueueItems } from '@/shared/runtime';
import { createThemedStyles, FIXED_BAR_MAX_FONT_SCALE, sizes, spacing } from '@/shared/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** Shows while offline or while the server has refused a queued item. Opens the queue if it has items. */
export function OfflineBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const items = useQueueItems();
  const refusedCount = items.filter((item) => item.refusal).length;
  const pendingCount = items.length - refusedCount;

  if (!isOffline && refusedCount === 0) return null;

  function getMessage() {
    if (!isOffline) return t('offlineBar.refused', { count: refusedCount });
    if (pendingCount > 0) return t('offlineBar.pending', { count: pendingCount });
    return t('offlineBar.offline');
  }

  const content = (
    <>
      <Icon
        icon={isOffline ? WifiOff : CircleAlert}
        color="onInverseSurface"
        size={sizes.iconSmall}
      />
      <Text
        aria-live="polite"
        variant="caption"
        color="onInverseSurface"
        maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
      >
        {getMessage()}
      </Text>
    </>
  );
  if (items.length === 0) return <View style={styles.bar}>{content}</View>;
  return (
    <Touchable onPress={() => router.navigate('/queue')} style={[styles.bar, styles.pressable]}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inverseSurface,
  },
  pressable: { minHeight: sizes.touchTarget },
}));
