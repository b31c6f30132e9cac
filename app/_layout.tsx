import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';

import { AccountLoadingScreen, useAccountState } from '@/features/auth';
import { useTheme } from '@/shared/theme';

export { CrashScreen as ErrorBoundary } from '@/features/auth';

/**
 * When a guard turns false, the router falls back to the first screen below that is allowed.
 * Routes that are not listed, such as an invite, are reachable in every state.
 */
export default function RootLayout() {
  const accountState = useAccountState();
  const { scheme, colors } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  if (accountState === 'loading') return <AccountLoadingScreen />;

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={accountState === 'member'}>
          <Stack.Screen name="(member)" />
          <Stack.Screen name="consent" />
        </Stack.Protected>
        <Stack.Protected guard={accountState === 'signedOut'}>
          <Stack.Screen name="sign-in/index" />
          <Stack.Screen name="sign-in/code" />
        </Stack.Protected>
        <Stack.Protected guard={accountState === 'profileIncomplete'}>
          <Stack.Screen name="profile-setup" />
        </Stack.Protected>
        <Stack.Protected guard={accountState === 'suspended'}>
          <Stack.Screen name="suspended" />
        </Stack.Protected>
        <Stack.Protected guard={accountState !== 'signedOut'}>
          <Stack.Screen name="settings/delete-account" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
