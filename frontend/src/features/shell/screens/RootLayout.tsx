import { Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { OverlayProvider } from '../../../components';
import { useNavigationTheme } from '../hooks/useNavigationTheme';
import { useStartup } from '../hooks/useStartup';

export function RootLayout(): ReactElement | null {
  const isReady = useStartup();
  const navigationTheme = useNavigationTheme();

  if (!isReady) {
    return null;
  }
  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={navigationTheme.dark ? 'light' : 'dark'} />
      <OverlayProvider>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
      </OverlayProvider>
    </NavigationThemeProvider>
  );
}
