import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';

import { useTheme } from '@/theme';

/** Routes in the `(modal)` group open as modals; all others are pushed. */
export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  // Navigators paint this background behind their screens, where transitions expose it.
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          // On iOS an explicit 'card' would be pushed behind an open modal.
          presentation: route.name.startsWith('(modal)/') ? 'modal' : undefined,
          // From iOS 26 a swipe anywhere goes back, which would compete with scrubbing a chart.
          fullScreenGestureEnabled: false,
        })}
      />
    </NavigationThemeProvider>
  );
}
