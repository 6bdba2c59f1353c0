import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAutomaticSync } from '@/features/sync/hooks/useAutomaticSync';
import { useSetting } from '@/runtime/useSetting';
import { useServices } from '@/services/context';
import { ThemeProvider } from '@/theme';

import { AppEffects } from './AppEffects';
import { RegistrationCleanup } from './RegistrationCleanup';
import { RootNavigator } from './RootNavigator';

export function AppShell(): ReactElement {
  const appearance = useSetting('appearance');
  const isOnboarded = useSetting('isOnboarded');
  const { setNativeAppearance } = useServices();
  useEffect(() => setNativeAppearance(appearance), [appearance, setNativeAppearance]);
  useAutomaticSync();
  return (
    <ThemeProvider appearance={appearance}>
      <GestureHandlerRootView>
        <RootNavigator />
        {isOnboarded ? <AppEffects /> : <RegistrationCleanup />}
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}
