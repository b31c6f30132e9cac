import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { opacity, radius, sizes, spacing, useTheme } from '@/shared/theme';

import { Card } from './card';
import { Column, Row } from './layout';

const PULSE_DURATION_MS = 800;

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

/** One placeholder shape, for a screen's own skeleton. */
export function SkeletonBlock({ width = '100%', height = 12 }: SkeletonBlockProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: radius.control, backgroundColor: colors.outline }}
    />
  );
}

function SkeletonRow() {
  return (
    <Row>
      <SkeletonBlock width={48} height={48} />
      <Column fill gap="sm">
        <SkeletonBlock width="55%" height={14} />
        <SkeletonBlock width="80%" />
      </Column>
    </Row>
  );
}

interface SkeletonProps {
  /** `row` is an icon with two lines; `card` adds a text line and a button. */
  variant?: 'row' | 'card';
  count?: number;
}

/** Pulsing placeholder cards. Reanimated stops the pulse when the system reduces motion. */
export function Skeleton({ variant = 'row', count = variant === 'row' ? 5 : 2 }: SkeletonProps) {
  const { t } = useTranslation();
  const pulseOpacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: pulseOpacity.get() }));

  useEffect(() => {
    const fade = withTiming(opacity.disabled, { duration: PULSE_DURATION_MS });
    pulseOpacity.set(withRepeat(fade, -1, true));
  }, [pulseOpacity]);

  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Animated.View style={[{ gap: spacing.md }, pulseStyle]}>
        {Array.from({ length: count }, (_, index) => (
          <Card key={index}>
            <SkeletonRow />
            {variant === 'card' && (
              <>
                <SkeletonBlock />
                <SkeletonBlock width="70%" />
                <SkeletonBlock height={sizes.button} />
              </>
            )}
          </Card>
        ))}
      </Animated.View>
    </View>
  );
}
