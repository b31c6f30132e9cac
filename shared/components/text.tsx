import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { fontFamilies, typography, useTheme, type ColorName } from '@/shared/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: Exclude<ColorName, 'accent'>;
  weight?: keyof typeof fontFamilies;
  align?: 'left' | 'center' | 'right';
  /** A substring of the text to set in semibold. Replaces markup, which users' text could contain. */
  emphasis?: string;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  emphasis,
  'aria-live': liveRegion,
  style,
  children,
  ...nativeProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...nativeProps}
      // React Native translates `aria-live` for a View, but not for a Text.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    >
      {emphasis && typeof children === 'string' ? emphasizeSubstring(children, emphasis) : children}
    </NativeText>
  );
}

function emphasizeSubstring(text: string, substring: string): ReactNode {
  const startIndex = text.indexOf(substring);
  if (startIndex === -1) return text;
  return (
    <>
      {text.slice(0, startIndex)}
      <NativeText style={styles.emphasis}>{substring}</NativeText>
      {text.slice(startIndex + substring.length)}
    </>
  );
}

const styles = StyleSheet.create({
  // Android's font padding would push Poppins off the vertical centre of buttons and chips.
  text: { includeFontPadding: false, flexShrink: 1 },
  emphasis: { fontFamily: fontFamilies.semibold },
});
