import { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDatabase, type Database } from '@/db/database';
import { migrateDatabase } from '@/db/migrations';
import { storedCatalogVersion } from '@/db/repositories/catalogVersion';
import { readFxTable } from '@/db/repositories/prices';
import { storedSettings } from '@/db/repositories/settings';
import { storedSubscription } from '@/db/repositories/subscription';
import type { Settings } from '@/domain/user/settings';
import { applyClockTime, type Subscription } from '@/domain/user/subscription';
import type { Services } from '@/services/types';

import { NO_SYNC_ACTIVITY, type SyncState } from './syncState';

/** The running app. Features pass it to their services, which also run without a React tree. */
export interface Runtime {
  services: Services;
  database: Database;
  queryClient: QueryClient;
  settingsStore: StoreApi<Settings>;
  subscriptionStore: StoreApi<Subscription>;
  syncStore: StoreApi<SyncState>;
}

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
  const database = createDatabase(await services.openConnection());
  await migrateDatabase(database);
  const settings = await database.read(storedSettings.read);
  const subscription = await database.read(storedSubscription.read);
  const version = await database.read(storedCatalogVersion.read);
  const fxTable = await database.read(readFxTable);
  return {
    services,
    database,
    queryClient: createQueryClient(),
    settingsStore: createStore(() => settings),
    subscriptionStore: createStore(() => applyClockTime(subscription, Date.now())),
    syncStore: createStore<SyncState>(() => ({ ...NO_SYNC_ACTIVITY, version, fxTable })),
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
