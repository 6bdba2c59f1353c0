import '@/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { RuntimeContext } from '@/runtime/context';
import { FONT_ASSETS } from '@/theme/fonts';

import { AppShell } from './AppShell';
import { FailureScreen } from './FailureScreen';
import { useStartup } from '../hooks/useStartup';

void SplashScreen.preventAutoHideAsync();

/** Shows the splash screen until the fonts have loaded and the database has opened. */
export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { startup, retryStartup } = useStartup();
  const isReady = startup.state !== 'opening' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (startup.state !== 'open')
    return <FailureScreen failure={startup.state} onRetry={retryStartup} />;
  return (
    <RuntimeContext value={startup.runtime}>
      <QueryClientProvider client={startup.runtime.queryClient}>
        <AppShell />
      </QueryClientProvider>
    </RuntimeContext>
  );
}
