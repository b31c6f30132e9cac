import { useWindowDimensions, View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing } from '@/shared/theme';

/** At the default font scale. It fits a long word. */
const MIN_TEXT_COLUMN_WIDTH = 120;

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

/** Stacks its children vertically, a spacing token apart. */
export function Column({ gap = 'md', align, justify, fill, style, ...viewProps }: LayoutProps) {
  return (
    <View
      {...viewProps}
      style={[
        { gap: gap === 'none' ? 0 : spacing[gap], alignItems: align, justifyContent: justify },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}

/** Places its children side by side, centred vertically. */
export function Row({ wrap, style, align = 'center', ...props }: LayoutProps & { wrap?: boolean }) {
  return (
    <Column
      {...props}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

/** Fills a `<Row wrap>`, and moves its siblings to another line when large text needs the width. */
export function TextColumn({ gap = 'none', style, ...props }: Omit<LayoutProps, 'fill'>) {
  const { fontScale } = useWindowDimensions();
  const flexStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_COLUMN_WIDTH * fontScale };
  return <Column {...props} gap={gap} style={[flexStyle, style]} />;
}
