import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { syncCatalog } from '@/features/sync/services/syncCatalog';
import { getRuntime } from '@/runtime/runtime';
import type { Services } from '@/services/types';

import { AppRoot } from './AppRoot';

/** Starts the app on `services`. The production and dev entry points differ only in those. */
export function registerApp(services: Services): void {
  services.registerBackgroundTask(async () => {
    const failure = await syncCatalog(await getRuntime(services));
    if (failure) throw new Error(`Background sync failed: ${failure}.`);
  });
  registerRootComponent(() => <AppRoot services={services} />);
}
