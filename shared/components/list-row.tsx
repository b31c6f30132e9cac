import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { sizes, spacing, useIsLargeFontScale, type Tone } from '@/shared/theme';

import { Card } from './card';
import { Icon, IconTile } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  /** Colours the icon. `error` also colours the title, for a destructive row. */
  tone?: Tone;
  /** Replaces `icon`, such as an `Avatar` or `AppIcon`. */
  leading?: ReactNode;
  /** A short value at the end of the row. */
  value?: string;
  /** Replaces the chevron of a pressable row. `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  leading,
  value,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} />,
}: ListRowProps) {
  const isLargeFontScale = useIsLargeFontScale();
  const valueText = value ? (
    <Text variant="caption" color="textSecondary" style={!isLargeFontScale && styles.value}>
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {leading ?? (icon && !isLargeFontScale && <IconTile icon={icon} tone={tone} />)}
      <Column fill gap="none">
        <Text weight="medium" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
        {isLargeFontScale && valueText}
      </Column>
      {!isLargeFontScale && valueText}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

/** A card of rows with a divider between each two. */
export function ListGroup({ children }: PropsWithChildren) {
  return (
    <Card variant="list">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  value: { maxWidth: '45%', textAlign: 'right' },
});
