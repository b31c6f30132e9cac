import { usePathname } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FeatureTick } from '@/features/readiness';
import type { Assignment } from '@/shared/api';
import { Celebration, Column, IconButton, IconTile, Row, Text } from '@/shared/components';
import { useIsOffline, useOnForeground } from '@/shared/runtime';
import { useServices } from '@/shared/services';
import { createThemedStyles, radius, sizes, spacing } from '@/shared/theme';

import { useTodayItems } from '../hooks/use-today';
import { clearLaunch, recordReturn, useLaunchStore } from '../launch-store';

const DISPLAY_DURATION_MS = 3500;

/**
 * Confirms the day when the member comes back from an app, since they miss the launch itself.
 * With a feature to tick, it stays until it is closed, or another app or screen is opened.
 */
export function CountedDayToast() {
  const launch = useLaunchStore((state) => state.returned);
  const { items } = useTodayItems();
  useOnForeground(recordReturn);

  const item = items.find(({ assignment }) => assignment.id === launch?.assignmentId);
  const isVisible = launch?.isFirstToday && item?.isOpenedToday;
  const isPersistent = isVisible && item.assignment.guidance?.suggestion !== undefined;

  useEffect(() => clearLaunch, []);
  useEffect(() => {
    if (!launch || isPersistent) return;
    const timer = setTimeout(clearLaunch, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [launch, isPersistent]);

  if (!isVisible) return null;
  return <Toast assignment={item.assignment} />;
}

function useRemainingWorkText(): string {
  const { t } = useTranslation('testing');
  const { items, dueCount } = useTodayItems();
  const setupCount = items.filter(({ status }) => status === 'setup').length;
  if (dueCount > 0) return t('toast.remaining', { count: dueCount });
  return setupCount > 0 ? t('toast.toSetUp', { count: setupCount }) : t('allDone.title');
}

function useClearLaunchOnNavigation() {
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);
  useEffect(() => {
    if (pathname !== initialPathname) clearLaunch();
  }, [pathname, initialPathname]);
}

function Toast({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation(['testing', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const remainingWorkText = useRemainingWorkText();
  const { haptics } = useServices();
  useClearLaunchOnNavigation();
  useEffect(() => haptics.play('success'), [haptics]);
  const suggestion = assignment.guidance?.suggestion;

  return (
    <View
      aria-live="polite"
      style={[
        styles.toast,
        {
          bottom: insets.bottom + sizes.tabBarClearance,
          pointerEvents: suggestion ? 'auto' : 'none',
        },
      ]}
    >
      <Row>
        <Celebration>
          <IconTile icon={Check} tone="success" shape="circle" />
        </Celebration>
        <Column fill gap="none">
          <Text weight="semibold" color="onInverseSurface" numberOfLines={2}>
            {t(isOffline ? 'toast.saved' : 'toast.counted', { name: assignment.app.name })}
          </Text>
          <Text variant="caption" color="onInverseSurface">
            {remainingWorkText}
          </Text>
        </Column>
        {suggestion && (
          <IconButton
            icon={X}
            color="onInverseSurface"
            label={t('common:actions.close')}
            onPress={clearLaunch}
          />
        )}
      </Row>
      {suggestion && <FeatureTick assignment={assignment} suggestion={suggestion} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
}));
