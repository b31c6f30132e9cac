import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { themes, type Theme } from './tokens';

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/**
 * Builds one StyleSheet per theme and returns the hook that selects the active one.
 *
 * @example
 * const useStyles = createThemedStyles(({ colors }) => ({ row: { borderColor: colors.outline } }));
 */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
