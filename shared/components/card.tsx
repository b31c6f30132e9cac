import { View, type ViewProps } from 'react-native';

import {
  createThemedStyles,
  radius,
  spacing,
  toneColors,
  useTheme,
  type Tone,
} from '@/shared/theme';

import { Touchable } from './touchable';

interface CardProps extends ViewProps {
  /** `inset` is a tinted panel inside a card. `list` holds rows, which bring their own padding. */
  variant?: 'raised' | 'inset' | 'list';
  /** Colours the border, for a card that needs attention or is selected. */
  tone?: Tone;
  /** Makes the whole card one button. Such a card must not contain other controls. */
  onPress?: () => void;
}

export function Card({ variant = 'raised', tone, onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const cardStyle = [
    styles[variant],
    tone && { borderColor: colors[toneColors[tone].foreground] },
    style,
  ];
  if (onPress) return <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />;
  return <View {...viewProps} style={cardStyle} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => {
  const surface = {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  };
  return {
    raised: { ...surface, gap: spacing.md, padding: spacing.lg },
    list: { ...surface, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
    inset: {
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radius.control,
      backgroundColor: colors.surfaceVariant,
    },
  };
});
