import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { syncCatalog } from '@/features/sync/services/syncCatalog';
import { checkWishAlerts } from '@/features/wishlists/services/checkWishAlerts';
import { getRuntime } from '@/runtime/runtime';
import type { Services } from '@/services/types';

import { AppRoot } from './AppRoot';

/** Starts the app on `services`. The production and dev entry points differ only in those. */
export function registerApp(services: Services): void {
  services.registerBackgroundTask(async () => {
    const runtime = await getRuntime(services);
    const failure = await syncCatalog(runtime);
    if (failure) throw new Error(`Background sync failed: ${failure}.`);
    await checkWishAlerts(runtime);
  });
  registerRootComponent(() => <AppRoot services={services} />);
}
