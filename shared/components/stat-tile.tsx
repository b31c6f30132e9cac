import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useWindowDimensions } from 'react-native';

import { spacing, type Tone } from '@/shared/theme';

import { Card } from './card';
import { Icon, IconTile } from './icon';
import { Column } from './layout';
import { Text } from './text';

const MIN_TILE_WIDTH = 140;
const ICON_TILE_SIZE = 36;

interface StatTileProps {
  icon: LucideIcon;
  value: string | number;
  label: string;
  tone?: Tone;
  onPress?: () => void;
  /** For a pressable tile that is alone in its row, and would otherwise look half empty. */
  hasChevron?: boolean;
}

/** One figure with its label. In a `<Row wrap align="stretch">`, tiles stack at a large font scale. */
export function StatTile({ icon, value, label, tone, onPress, hasChevron }: StatTileProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      accessible
      onPress={onPress}
      style={{
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: MIN_TILE_WIDTH * fontScale,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        padding: spacing.md,
        paddingRight: hasChevron ? spacing.lg : spacing.sm,
      }}
    >
      <IconTile icon={icon} tone={tone} size={ICON_TILE_SIZE} />
      <Column fill gap="none">
        <Text variant="cardTitle">{value}</Text>
        <Text variant="label" weight="regular" color="textSecondary">
          {label}
        </Text>
      </Column>
      {hasChevron && <Icon icon={ChevronRight} />}
    </Card>
  );
}
