import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/shared/theme';

/** Testers that Google requires: the denominator of every tester count. */
export const REQUIRED_TESTER_COUNT = 12;

const VIEW_BOX_SIZE = 100;
const CENTER = VIEW_BOX_SIZE / 2;
const STROKE_WIDTH = 6.5;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const SEGMENT_ANGLE = (2 * Math.PI) / REQUIRED_TESTER_COUNT;
const SEGMENT_INSET_ANGLE = SEGMENT_ANGLE / 4;

/** `angle` is in radians, clockwise from the top. */
function formatPoint(angle: number): string {
  return `${CENTER + RING_RADIUS * Math.sin(angle)} ${CENTER - RING_RADIUS * Math.cos(angle)}`;
}

const segmentPaths = Array.from({ length: REQUIRED_TESTER_COUNT }, (_, index) => {
  const start = formatPoint(index * SEGMENT_ANGLE + SEGMENT_INSET_ANGLE);
  const end = formatPoint((index + 1) * SEGMENT_ANGLE - SEGMENT_INSET_ANGLE);
  return `M ${start} A ${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${end}`;
});

interface TesterProgressRingProps extends PropsWithChildren {
  testerCount: number;
  size?: number;
  /** Hides the ring from screen readers, where it is a logo or the count is written beside it. */
  decorative?: boolean;
}

/** One segment per required tester, green when all are filled. `children` sit in the centre. */
export function TesterProgressRing({
  testerCount,
  size = 68,
  decorative = false,
  children,
}: TesterProgressRingProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const filledColor = testerCount >= REQUIRED_TESTER_COUNT ? colors.success : colors.primary;
  return (
    <View
      accessible={!decorative}
      aria-hidden={decorative}
      role="img"
      aria-label={t('progress.testers', { testerCount, required: REQUIRED_TESTER_COUNT })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        {segmentPaths.map((path, index) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={index < testerCount ? filledColor : colors.outline}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
