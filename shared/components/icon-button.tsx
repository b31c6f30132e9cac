import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View } from 'react-native';

import {
  createThemedStyles,
  opacity,
  radius,
  sizes,
  useTheme,
  type ColorName,
} from '@/shared/theme';

import { Icon } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'circle' | 'square' | 'filled';
  color?: ColorName;
  hasDot?: boolean;
  loading?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'filled' ? 'onPrimary' : 'text',
  hasDot = false,
  loading = false,
  disabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.plain, styles[variant]]}>
        {loading ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon icon={icon} color={color} />
        )}
        {hasDot && <View style={styles.dot} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const bordered = { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface };
  return {
    target: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    disabled: { opacity: opacity.disabled },
    plain: { width: 42, height: 42, alignItems: 'center', justifyContent: 'center' },
    circle: { ...bordered, borderRadius: radius.full },
    square: { ...bordered, borderRadius: radius.control },
    filled: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      borderRadius: radius.full,
      backgroundColor: colors.primary,
    },
    dot: {
      position: 'absolute',
      top: 7,
      right: 8,
      width: 12,
      height: 12,
      borderRadius: radius.full,
      borderWidth: 2,
      borderColor: colors.surface,
      backgroundColor: colors.primary,
    },
  };
});
