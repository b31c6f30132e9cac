import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { radius, useTheme } from '@/shared/theme';

const PARTICLE_COUNT = 12;
const PARTICLE_SIZE = 6;
const BURST_DURATION_MS = 900;
const SPRING = { duration: 600, dampingRatio: 0.5 };

interface ParticleProps {
  index: number;
  distance: number;
  progress: SharedValue<number>;
}

function Particle({ index, distance, progress }: ParticleProps) {
  const { colors } = useTheme();
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.7, 1], [1, 1, 0]),
    transform: [
      { translateX: Math.sin(angle) * distance * progress.get() },
      { translateY: Math.cos(angle) * distance * progress.get() },
    ],
  }));
  const backgroundColor = index % 2 === 0 ? colors.accent : colors.success;
  return <Animated.View style={[styles.particle, { backgroundColor }, animatedStyle]} />;
}

/**
 * On mount, scales its children in while particles travel `distance` from their centre.
 * Reanimated skips to the end when the system reduces motion.
 */
export function Celebration({ distance = 40, children }: PropsWithChildren<{ distance?: number }>) {
  const scale = useSharedValue(0);
  const progress = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, SPRING));
    progress.set(withTiming(1, { duration: BURST_DURATION_MS }));
  }, [scale, progress]);

  return (
    <View aria-hidden style={styles.container}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} distance={distance} progress={progress} />
      ))}
      <Animated.View style={scaleStyle}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  particle: {
    position: 'absolute',
    width: PARTICLE_SIZE,
    height: PARTICLE_SIZE,
    borderRadius: radius.full,
  },
});
