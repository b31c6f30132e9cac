import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DayState } from '@/shared/api';
import { createThemedStyles, radius } from '@/shared/theme';

/** Days that Google requires: the denominator of every day count. */
export const REQUIRED_DAY_COUNT = 14;

const CELL_HEIGHTS = { small: 6, regular: 8, large: 10 };
/** How much taller today's cell is, and how much lower a future one. */
const HEIGHT_STEP = 3;

interface DailyProgressBarProps {
  /** One state per day from the first. Fewer than 14 are padded with `future`. */
  days: readonly DayState[];
  size?: keyof typeof CELL_HEIGHTS;
  /** Replaces the default summary of counted and missed days for screen readers. */
  accessibilityLabel?: string;
}

/**
 * Shape repeats the colour: counted is solid, missed is dashed, paused is outlined, today is taller,
 * future is lower.
 */
export function DailyProgressBar({
  days,
  size = 'regular',
  accessibilityLabel,
}: DailyProgressBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cellCount = Math.max(days.length, REQUIRED_DAY_COUNT);
  const cells = Array.from({ length: cellCount }, (_, index) => days[index] ?? 'future');
  const height = CELL_HEIGHTS[size];
  const heights = {
    counted: height,
    missed: height,
    paused: height,
    today: height + HEIGHT_STEP,
    future: height - HEIGHT_STEP / 2,
  };
  const summary = t('progress.days', {
    count: days.filter((state) => state === 'counted').length,
    missedCount: days.filter((state) => state === 'missed').length,
  });

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel ?? summary}
      style={[styles.bar, { height: heights.today }]}
    >
      {cells.map((state, index) => (
        <View key={index} style={[styles.cell, styles[state], { height: heights[state] }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  // A border on every cell keeps their widths equal.
  cell: { flex: 1, borderRadius: radius.full, borderWidth: 1 },
  counted: { borderColor: colors.primary, backgroundColor: colors.primary },
  missed: { borderColor: colors.error, borderStyle: 'dashed' },
  paused: { borderColor: colors.textSecondary },
  today: { borderColor: colors.accent, backgroundColor: colors.accent },
  future: { borderColor: colors.outline, backgroundColor: colors.outline },
}));
