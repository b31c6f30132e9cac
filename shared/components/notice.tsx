import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, toneColors, useIsLargeFontScale, useTheme } from '@/shared/theme';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

/** Longer action labels go below the message, where they do not narrow it. */
const MAX_INLINE_ACTION_LENGTH = 10;

interface NoticeProps {
  message: string;
  tone?: 'info' | 'success' | 'warning' | 'error';
  title?: string;
  /** A substring of `message` to set in semibold. */
  emphasis?: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void; loading?: boolean };
}

/** A tinted explanation. Screen readers announce one whose tone is `error`. */
export function Notice({ message, tone = 'info', title, emphasis, icon, action }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone === 'info' ? 'neutral' : tone];
  const isLargeFontScale = useIsLargeFontScale();
  const isActionInline =
    action && !isLargeFontScale && action.label.length <= MAX_INLINE_ACTION_LENGTH;

  const actionButton = action && (
    <Touchable
      aria-label={action.label}
      disabled={action.loading}
      onPress={() => action.onPress()}
      style={[styles.action, isActionInline ? styles.inlineAction : styles.stackedAction]}
    >
      {action.loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      <Text variant="caption" weight="semibold" color={tone === 'info' ? 'primary' : foreground}>
        {action.label}
      </Text>
    </Touchable>
  );

  return (
    <Row
      role={tone === 'error' ? 'alert' : undefined}
      aria-live={tone === 'error' ? 'polite' : undefined}
      align={isActionInline ? 'center' : 'flex-start'}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon icon={icon} color={foreground} />}
      <Column fill gap="none">
        {title ? (
          <Text weight="semibold" color={tone === 'info' ? 'text' : foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color={foreground} emphasis={emphasis}>
          {message}
        </Text>
        {!isActionInline && actionButton}
      </Column>
      {isActionInline && <View>{actionButton}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.control },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  inlineAction: {
    justifyContent: 'center',
    marginVertical: -spacing.md,
    paddingHorizontal: spacing.xs,
  },
  stackedAction: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
