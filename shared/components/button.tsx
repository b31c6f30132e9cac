import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, useTheme, type ColorName } from '@/shared/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const BUTTON_ICON_SIZE = 18;

const variantColors = {
  primary: { background: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { background: 'surfaceVariant', border: 'outline', content: 'text' },
  outline: { background: 'surface', border: 'primary', content: 'primary' },
  text: { background: null, border: null, content: 'primary' },
  destructive: { background: 'error', border: 'error', content: 'onPrimary' },
} as const satisfies Record<string, Record<string, ColorName | null>>;

const disabledColors = {
  framed: { background: 'outline', border: 'outline', content: 'textSecondary' },
  text: { background: null, border: null, content: 'outlineStrong' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variantColors;
  /** `large` is for the main action of a screen. */
  size?: 'regular' | 'large';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Disables the button and shows this sentence below it. */
  disabledReason?: string;
  /** Shares the width of a `Row` equally with its siblings. */
  fill?: boolean;
  /** Replaces `label` for screen readers, where several buttons have the same label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  disabledReason,
  fill = false,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const isDisabled = disabled || Boolean(disabledReason);
  const disabledVariant = variant === 'text' ? 'text' : 'framed';
  const { background, border, content } = isDisabled
    ? disabledColors[disabledVariant]
    : variantColors[variant];

  return (
    <View style={[styles.container, fill && styles.fill, style]}>
      <Touchable
        aria-label={accessibilityLabel ?? label}
        aria-busy={loading}
        accessibilityHint={disabledReason}
        disabled={isDisabled || loading}
        onPress={() => onPress()}
        style={[
          styles.button,
          size === 'large' && styles.large,
          background ? { backgroundColor: colors[background] } : styles.borderless,
          border && { borderColor: colors[border] },
        ]}
      >
        {loading && <ActivityIndicator aria-hidden color={colors[content]} />}
        {!loading && icon && <Icon icon={icon} color={content} size={BUTTON_ICON_SIZE} />}
        <Text color={content} weight="medium" align="center">
          {label}
        </Text>
      </Touchable>
      {disabledReason ? (
        <Text variant="caption" color="textSecondary" align="center">
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, maxWidth: '100%' },
  fill: { flex: 1 },
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  large: { minHeight: sizes.mainButton },
  borderless: { borderWidth: 0, paddingHorizontal: spacing.sm },
});
