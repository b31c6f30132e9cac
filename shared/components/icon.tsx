import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { radius, sizes, toneColors, useTheme, type ColorName, type Tone } from '@/shared/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative lucide icon in a theme colour. The surrounding control carries the label. */
export function Icon({ icon: Glyph, color = 'textSecondary', size = sizes.icon }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'circle';
}

/** An icon on a tinted background, which leads rows, statistics and empty states. */
export function IconTile({ icon, tone = 'primary', size = 40, shape = 'square' }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: shape === 'circle' ? radius.full : size * 0.3,
        backgroundColor: colors[background],
      }}
    >
      <Icon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
}
