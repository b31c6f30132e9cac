import { View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing } from '@/shared/theme';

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
