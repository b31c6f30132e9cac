import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  createThemedStyles,
  opacity,
  radius,
  sizes,
  spacing,
  useIsLargeFontScale,
} from '@/shared/theme';

import { Icon, IconTile } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { FieldMessage } from './text-field';
import { Touchable } from './touchable';

interface SelectionRowProps {
  label: string;
  description?: string;
  disabled?: boolean;
}

interface ControlRowProps extends SelectionRowProps {
  role: 'checkbox' | 'radio' | 'switch';
  checked: boolean;
  onPress: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The whole row is the control, so that screen readers focus it once and the label is tappable. */
function ControlRow({ label, description, checked, leading, trailing, ...props }: ControlRowProps) {
  const styles = useStyles();
  // The text is not faded, because the description can say why the row is disabled.
  const controlStyle = props.disabled && styles.disabled;
  return (
    <Touchable
      {...props}
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={description}
      style={styles.row}
    >
      {leading && <Row style={controlStyle}>{leading}</Row>}
      <Column fill gap="none">
        <Text weight="medium" color={props.disabled ? 'textSecondary' : 'text'}>
          {label}
        </Text>
        <FieldMessage hint={description} />
      </Column>
      {trailing && <View style={controlStyle}>{trailing}</View>}
    </Touchable>
  );
}

interface CheckboxRowProps extends SelectionRowProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
  error?: string;
  /** Shown between the box and the label, such as an `AppIcon`. */
  leading?: ReactNode;
}

export function CheckboxRow({ checked, onChange, error, leading, ...rowProps }: CheckboxRowProps) {
  const styles = useStyles();
  return (
    <View>
      <ControlRow
        {...rowProps}
        role="checkbox"
        checked={checked}
        onPress={() => onChange(!checked)}
        leading={
          <>
            <View style={[styles.box, Boolean(error) && styles.invalid, checked && styles.filled]}>
              {checked && <Icon icon={Check} color="onPrimary" size={sizes.iconSmall} />}
            </View>
            {leading}
          </>
        }
      />
      <FieldMessage error={error} />
    </View>
  );
}

interface RadioRowProps extends SelectionRowProps {
  selected: boolean;
  onPress: () => void;
  /** Shown between the radio button and the label, such as an `AppIcon`. */
  leading?: ReactNode;
}

export function RadioRow({ selected, onPress, leading, ...rowProps }: RadioRowProps) {
  const styles = useStyles();
  return (
    <ControlRow
      {...rowProps}
      role="radio"
      checked={selected}
      onPress={() => onPress()}
      leading={
        <>
          <View style={[styles.box, styles.radio, selected && styles.selectedRadio]}>
            {selected && <View style={styles.radioDot} />}
          </View>
          {leading}
        </>
      }
    />
  );
}

interface SwitchRowProps extends SelectionRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
  icon?: LucideIcon;
}

export function SwitchRow({ value, onChange, icon, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const isLargeFontScale = useIsLargeFontScale();
  return (
    <ControlRow
      {...rowProps}
      role="switch"
      checked={value}
      onPress={() => onChange(!value)}
      leading={icon && !isLargeFontScale && <IconTile icon={icon} />}
      trailing={
        <View style={[styles.track, value && styles.filled, value && styles.activeTrack]}>
          <View style={value ? styles.activeThumb : styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  disabled: { opacity: opacity.disabled },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: colors.outlineStrong,
  },
  invalid: { borderColor: colors.error },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  radio: { borderRadius: radius.full },
  selectedRadio: { borderColor: colors.primary },
  radioDot: { width: 12, height: 12, borderRadius: radius.full, backgroundColor: colors.primary },
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surfaceVariant,
  },
  activeTrack: { alignItems: 'flex-end', paddingHorizontal: 2 },
  thumb: {
    width: 16,
    height: 16,
    borderRadius: radius.full,
    backgroundColor: colors.outlineStrong,
  },
  activeThumb: {
    width: 22,
    height: 22,
    borderRadius: radius.full,
    backgroundColor: colors.onPrimary,
  },
}));
