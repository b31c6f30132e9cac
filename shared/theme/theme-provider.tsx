import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createPaperTheme } from './paper-theme';
import { useThemePreference } from './theme-preference';
import { themes } from './tokens';
import { ThemeContext } from './use-theme';

/** Applies the chosen theme to the app's components, Paper, the status bar and the root view. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const preference = useThemePreference((state) => state.preference);
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = isDark ? themes.dark : themes.light;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
