import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '@/shared/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface FilterChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
}

/** A toggle for a list filter or a preset. Its role is `checkbox`. */
export function FilterChip({ label, selected, onPress }: FilterChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {selected && <Icon icon={Check} color="primary" size={sizes.iconSmall} />}
        <Text variant="caption" weight="medium" color={selected ? 'primary' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
