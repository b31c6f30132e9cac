import { View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '@/shared/theme';

import { Text } from './text';
import { Touchable } from './touchable';

/** More segments take the width of their labels, which an equal share would not fit. */
const MAX_EQUAL_SEGMENT_COUNT = 3;

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between two to four views. Each segment's role is `tab`. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const hasEqualWidths = options.length <= MAX_EQUAL_SEGMENT_COUNT;
  const equalWidthStyle = { minWidth: `${Math.floor(100 / options.length)}%` } as const;
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasEqualWidths && equalWidthStyle]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="caption"
                weight="medium"
                align="center"
                color={isSelected ? 'primary' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ scheme, colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  target: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control - spacing.xs,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
  },
  selected: {
    borderColor: colors.outline,
    // The dark surface is darker than the track, and would look recessed.
    backgroundColor: scheme === 'dark' ? colors.outline : colors.surface,
    boxShadow: shadows.card,
  },
}));
