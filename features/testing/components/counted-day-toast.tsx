import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Celebration, Column, IconTile, Text } from '@/shared/components';
import { useIsOffline, useOnForeground } from '@/shared/runtime';
import { useServices } from '@/shared/services';
import { createThemedStyles, radius, sizes, spacing } from '@/shared/theme';

import { useToday } from '../hooks/use-today';
import { clearLaunch, recordReturn, useLaunchStore } from '../launch-store';

const DISPLAY_DURATION_MS = 3500;

/** Confirms the day when the member comes back from an app, since they miss the launch itself. */
export function CountedDayToast() {
  const launch = useLaunchStore((state) => state.returned);
  const { items, dueCount } = useToday();
  useOnForeground(recordReturn);

  useEffect(() => clearLaunch, []);
  useEffect(() => {
    if (!launch) return;
    const timer = setTimeout(clearLaunch, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [launch]);

  const item = items.find(({ assignment }) => assignment.id === launch?.assignmentId);
  if (!launch?.isFirstToday || !item?.isOpenedToday) return null;
  return <Toast appName={item.assignment.app.name} dueCount={dueCount} />;
}

function Toast({ appName, dueCount }: { appName: string; dueCount: number }) {
  const { t } = useTranslation('testing');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const { haptics } = useServices();
  useEffect(() => haptics.play('success'), [haptics]);

  return (
    <View
      aria-live="polite"
      style={[styles.toast, { bottom: insets.bottom + sizes.tabBarClearance }]}
    >
      <Celebration>
        <IconTile icon={Check} tone="success" shape="circle" />
      </Celebration>
      <Column fill gap="none">
        <Text weight="semibold" color="onInverseSurface" numberOfLines={2}>
          {t(isOffline ? 'toast.saved' : 'toast.counted', { name: appName })}
        </Text>
        <Text variant="caption" color="onInverseSurface">
          {dueCount > 0 ? t('toast.remaining', { count: dueCount }) : t('allDone.title')}
        </Text>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
}));
