import { createElement } from 'react';
import { TextInput } from 'react-native';

import { createHttpClient } from '@/api/httpClient';
import { saveOwnedItems } from '@/db/repositories/ownedItems';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import type { Settings } from '@/domain/user/settings';
import { syncCatalog } from '@/features/sync/services/syncCatalog';
import { getRuntime } from '@/runtime/runtime';
import { saveSettings } from '@/runtime/saveSettings';
import type { DatePickerProps, Services } from '@/services/types';

import { buildSetListing, createTestId, FX_RATES } from './factories';
import { FakeBilling } from './fakes/billing';
import { FakeFiles } from './fakes/files';
import { FakeNotifier } from './fakes/notifier';
import { type CatalogContent, FakeServer } from './fakes/server';
import { MEMORY_CACHE_FILE, openMemoryConnection } from './fakes/sqlConnection';

export interface TestAppOptions extends CatalogContent {
  ownedItems?: OwnedItem[];
  settings?: Partial<Settings>;
  /** Skips the catalog sync and onboarding. */
  isFreshInstall?: boolean;
  /** Replaces the in-memory databases. */
  databaseFiles?: Pick<Services, 'openConnection' | 'cacheFile'>;
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

function FakeDatePicker({ value, onChange }: DatePickerProps) {
  return createElement(TextInput, { testID: 'date-picker', value, onChangeText: onChange });
}

/** An onboarded, synced app on real SQLite, at noon local time on 8 January 2027. */
export async function createTestApp(options: TestAppOptions = {}) {
  const {
    ownedItems = [],
    settings,
    isFreshInstall = false,
    databaseFiles,
    ...catalogContent
  } = options;
  const connection = await (databaseFiles?.openConnection() ?? openMemoryConnection());
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });

  const server = new FakeServer();
  server.publish(
    { sets: [buildSetListing()], fxRates: FX_RATES, ...catalogContent },
    '2027-01-08T00:00:00.000Z',
  );
  const services = {
    http: createHttpClient('https://api.test', server.adapter),
    openConnection: async () => connection,
    cacheFile: databaseFiles?.cacheFile ?? MEMORY_CACHE_FILE,
    createId: createTestId,
    getLocales: jest.fn(() => [{ currencyCode: 'USD' }]),
    billing: new FakeBilling(),
    notifier: new FakeNotifier(),
    files: new FakeFiles(),
    textRecognizer: { recognizeText: jest.fn(async (): Promise<string[]> => []) },
    registerBackgroundTask: jest.fn(),
    setNativeAppearance: jest.fn(),
    DatePicker: FakeDatePicker,
  };
  const runtime = await getRuntime(services);
  // A relaunch on files opens its own connection, as a new process does.
  if (databaseFiles) services.openConnection = databaseFiles.openConnection;
  if (!isFreshInstall) {
    await saveSettings(runtime, { isOnboarded: true, ...settings });
    await syncCatalog(runtime);
    await runtime.database.write((sql) => saveOwnedItems(sql, ownedItems));
  }
  return { runtime, services, server, connection };
}
