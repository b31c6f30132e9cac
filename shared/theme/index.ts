export { useThemePreference, type ThemePreference } from './theme-preference';
export { ThemeProvider } from './theme-provider';
export * from './tokens';
export {
  FIXED_BAR_MAX_FONT_SCALE,
  useIsLargeFontScale,
  useIsShortWindow,
} from './use-display-size';
export { createThemedStyles, useTheme } from './use-theme';
