import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useServices } from '@/shared/services';
import { createThemedStyles, radius, sizes, spacing } from '@/shared/theme';

import { Icon } from './icon';
import { showSnackbar } from './snackbar';
import { Text } from './text';
import { Touchable } from './touchable';

/** Returns a function that copies text to the clipboard and confirms it in a snackbar. */
export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  return async function copyText(text: string) {
    await clipboard.write(text);
    showSnackbar(t('clipboard.copied'));
  };
}

interface CopyFieldProps {
  value: string;
  /** Names the action for screen readers, such as "Copy group address". */
  label: string;
  /** A shortened form of `value`, shown on one line. */
  displayValue?: string;
  style?: StyleProp<ViewStyle>;
}

/** A read-only value that a tap copies. */
export function CopyField({ value, label, displayValue, style }: CopyFieldProps) {
  const styles = useStyles();
  const copyText = useCopyText();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={value}
      onPress={() => void copyText(value)}
      style={[styles.field, style]}
    >
      <Text
        variant="caption"
        weight="medium"
        numberOfLines={displayValue ? 1 : undefined}
        style={styles.value}
      >
        {displayValue ?? value}
      </Text>
      <Icon icon={Copy} color="primary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  value: { minWidth: 0 },
  field: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
}));
