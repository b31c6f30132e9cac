export { useThemePreference, type ThemePreference } from './theme-preference';
export { ThemeProvider } from './theme-provider';
export * from './tokens';
export { createThemedStyles, useTheme } from './use-theme';
