import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { createThemedStyles, radius, sizes, spacing } from '@/shared/theme';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { FieldLabel, FieldMessage } from './text-field';
import { Touchable } from './touchable';

interface SelectFieldProps {
  label: string;
  /** The chosen option as text. An empty string shows `placeholder`. */
  value: string;
  placeholder?: string;
  hint?: string;
  error?: string;
  onPress: () => void;
}

/** A field that looks like a `TextField` and opens a sheet of options. */
export function SelectField({ label, value, placeholder, hint, error, onPress }: SelectFieldProps) {
  const styles = useStyles();
  const displayValue = value || placeholder;
  return (
    <Column gap="sm">
      <Row>
        <FieldLabel label={label} />
      </Row>
      <Touchable
        aria-label={[label, displayValue].join(', ')}
        onPress={() => onPress()}
        style={[styles.field, Boolean(error) && styles.invalid]}
      >
        <Text color={value ? 'text' : 'textSecondary'} numberOfLines={2}>
          {displayValue}
        </Text>
        <Icon icon={ChevronDown} />
      </Touchable>
      <FieldMessage hint={hint} error={error} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalid: { borderWidth: 2, borderColor: colors.error },
}));
