import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';

import { useTheme } from '@/theme';

/** Routes in the `(modal)` group open as modals; all others are pushed. */
export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          contentStyle: { backgroundColor: colors.background },
          presentation: route.name.startsWith('(modal)/') ? 'modal' : 'card',
        })}
      />
    </>
  );
}
