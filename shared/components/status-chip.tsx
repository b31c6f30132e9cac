import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radius, toneColors, useTheme, type Tone } from '@/shared/theme';

import { Icon } from './icon';
import { Text } from './text';

const CHIP_ICON_SIZE = 13;

interface StatusChipProps {
  label: string;
  tone?: Tone;
  /** Replaces the dot. */
  icon?: LucideIcon;
}

export function StatusChip({ label, tone = 'neutral', icon }: StatusChipProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  // The neutral background is that of an inset card, on which the chip would have no edge.
  const borderColor = colors[tone === 'neutral' ? 'outline' : background];
  return (
    // The outer row keeps the chip at its own width inside a column.
    <View style={styles.container}>
      <View style={[styles.chip, { backgroundColor: colors[background], borderColor }]}>
        {icon ? (
          <Icon icon={icon} color={foreground} size={CHIP_ICON_SIZE} />
        ) : (
          <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />
        )}
        <Text variant="label" color={foreground}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  dot: { width: 6, height: 6, borderRadius: radius.full },
});
