import { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import { openDatabase } from '@/db/openDatabase';
import { storedCatalogVersion } from '@/db/repositories/catalogVersion';
import { readFxTable } from '@/db/repositories/prices';
import { storedSettings } from '@/db/repositories/settings';
import { storedSubscription } from '@/db/repositories/subscription';
import type { Settings } from '@/domain/user/settings';
import { applyClockTime, type Subscription } from '@/domain/user/subscription';
import type { Services } from '@/services/types';

import { NO_SYNC_ACTIVITY, type SyncState } from './syncState';

/** The app-wide state. Features pass it to their services, which also run without a React tree. */
export interface Runtime {
  services: Services;
  database: Database;
  queryClient: QueryClient;
  settingsStore: StoreApi<Settings>;
  subscriptionStore: StoreApi<Subscription>;
  syncStore: StoreApi<SyncState>;
}

const EMPTY_CACHE: Pick<SyncState, 'version' | 'fxTable'> = { version: null, fxTable: {} };

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read SQLite: they work offline, and only a commit makes them stale.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

async function openRuntime(services: Services): Promise<Runtime> {
  const queryClient = createQueryClient();
  const syncStore = createStore<SyncState>(() => ({ ...NO_SYNC_ACTIVITY, ...EMPTY_CACHE }));
  const database = await openDatabase(await services.openConnection(), services.cacheFile, () => {
    syncStore.setState(EMPTY_CACHE);
    void queryClient.invalidateQueries();
  });
  const settings = await database.read(storedSettings.read);
  const subscription = await database.read(storedSubscription.read);
  syncStore.setState({ version: await database.read(storedCatalogVersion.read) });
  syncStore.setState({ fxTable: await database.read(readFxTable) });
  return {
    services,
    database,
    queryClient,
    settingsStore: createStore(() => settings),
    subscriptionStore: createStore(() => applyClockTime(subscription, Date.now())),
    syncStore,
  };
}

const runtimesByServices = new WeakMap<Services, Promise<Runtime>>();

/**
 * Opens the runtime once, so that the screens and the background task share one database queue.
 * After a failure, the next call tries again.
 */
export function getRuntime(services: Services): Promise<Runtime> {
  const runtime =
    runtimesByServices.get(services) ??
    openRuntime(services).catch((error: unknown) => {
      runtimesByServices.delete(services);
      throw error;
    });
  runtimesByServices.set(services, runtime);
  return runtime;
}
