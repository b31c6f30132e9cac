import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { createThemedStyles, radius, sizes, spacing, useTheme } from '@/shared/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const CENTER_BUTTON_SIZE = 72;
/** How far the centre button rises above the capsule. */
const CENTER_BUTTON_RISE = 24;
/** Five labels share the width, so they scale less than other text. */
const LABEL_MAX_FONT_SCALE = 1.15;

export interface TabBarItem {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
}

interface TabBarProps {
  leftTabs: TabBarItem[];
  centerTab: TabBarItem;
  rightTabs: TabBarItem[];
  /** Shown on the centre button unless it is 0. */
  dueTodayCount: number;
}

/** The floating capsule with a raised centre button. It hides while the keyboard is open. */
export function TabBar({ leftTabs, centerTab, rightTabs, dueTodayCount }: TabBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return null;
  return (
    <>
      <BottomFade height={insets.bottom + sizes.tabBarClearance} />
      <View role="tablist" style={[styles.bar, { bottom: insets.bottom + spacing.md }]}>
        <View style={styles.capsule} />
        <SideTabs tabs={leftTabs} />
        <CenterTab tab={centerTab} dueTodayCount={dueTodayCount} />
        <SideTabs tabs={rightTabs} />
      </View>
    </>
  );
}

/** Fades out the content that scrolls behind the capsule and the system's navigation bar. */
function BottomFade({ height }: { height: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="tabBarFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.6" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#tabBarFade)" />
      </Svg>
    </View>
  );
}

function TabContent({ tab, color }: { tab: TabBarItem; color: 'primary' | 'textSecondary' }) {
  const contentColor = tab.isSelected ? 'onPrimary' : color;
  return (
    <>
      <Icon icon={tab.icon} color={contentColor} />
      <Text
        variant="tab"
        color={contentColor}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
      >
        {tab.label}
      </Text>
    </>
  );
}

function SideTabs({ tabs }: { tabs: TabBarItem[] }) {
  const styles = useStyles();
  return (
    <View style={styles.side}>
      {tabs.map((tab) => (
        <Touchable
          key={tab.label}
          role="tab"
          aria-label={tab.label}
          aria-selected={tab.isSelected}
          onPress={tab.onPress}
          style={[styles.sideTab, tab.isSelected && styles.selected]}
        >
          <TabContent tab={tab} color="textSecondary" />
        </Touchable>
      ))}
    </View>
  );
}

function CenterTab({ tab, dueTodayCount }: { tab: TabBarItem; dueTodayCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasBadge = dueTodayCount > 0;
  return (
    <View style={styles.centerFrame}>
      <Touchable
        role="tab"
        aria-label={
          hasBadge ? t('tabs.dueToday', { label: tab.label, dueCount: dueTodayCount }) : tab.label
        }
        aria-selected={tab.isSelected}
        onPress={tab.onPress}
        style={[styles.centerTab, tab.isSelected && styles.selected]}
      >
        <TabContent tab={tab} color="primary" />
        {hasBadge && (
          <View style={styles.badge}>
            <Text variant="label" weight="semibold" color="onAccent" allowFontScaling={false}>
              {dueTodayCount}
            </Text>
          </View>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  // The raised button lies inside the bar's bounds, so that screen readers can reach all of it.
  bar: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    height: sizes.tabBar + CENTER_BUTTON_RISE,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  capsule: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: sizes.tabBar,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', marginTop: CENTER_BUTTON_RISE },
  sideTab: {
    flexGrow: 1,
    flexShrink: 1,
    height: sizes.mainButton,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    borderRadius: 22,
  },
  selected: { backgroundColor: colors.primary },
  centerFrame: {
    width: CENTER_BUTTON_SIZE,
    height: CENTER_BUTTON_SIZE,
    padding: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  centerTab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primaryContainer,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
