import { screen } from '@testing-library/react-native';
import { rmSync, truncateSync } from 'node:fs';

import { findCatalogItem } from '@/db/repositories/catalog';
import { listOwnedItems, saveOwnedItems } from '@/db/repositories/ownedItems';
import { syncCatalog } from '@/features/sync/services/syncCatalog';
import { getRuntime } from '@/runtime/runtime';
import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem, buildSetListing } from '@test/factories';
import {
  createDatabaseFiles,
  openFileConnection,
  zeroBytes,
  zeroRootPage,
} from '@test/fakes/databaseFiles';
import { relaunchApp, renderApp } from '@test/renderApp';
import { waitUntilIdle } from '@test/waitUntilIdle';

type Damage = (filePath: string) => unknown;

const DAMAGES: [string, Damage][] = [
  ['a zeroed root page of fx_rates', (filePath) => zeroRootPage(filePath, 'fx_rates')],
  ['a zeroed root page of current_prices', (filePath) => zeroRootPage(filePath, 'current_prices')],
  ['a bad header', (filePath) => zeroBytes(filePath, 0, 100)],
  ['a zeroed schema', (filePath) => zeroBytes(filePath, 100, 4000)],
  ['a truncated file', (filePath) => truncateSync(filePath, 20_000)],
];

/** An app that owns two copies of a $250 set. */
async function createAppWithDamagedCache(damageFile: Damage) {
  const databaseFiles = createDatabaseFiles();
  const app = await createTestApp({ databaseFiles, ownedItems: [buildOwnedItem({ quantity: 2 })] });
  await damageFile(databaseFiles.cacheFile.path);
  // Empties SQLite's page cache, which would hide the damage from the open connection.
  await app.connection.execAsync('PRAGMA shrink_memory');
  return app;
}

async function readNewPrice({ database }) {
  const set = await database.read((sql) => findCatalogItem(sql, 'set', '10255'));
  return set?.prices.new?.usdCents;
}

it.each<[string, Damage]>([
  ...DAMAGES,
  ['a missing file', rmSync],
  [
    'another version',
    (filePath) => openFileConnection(filePath).execAsync('PRAGMA user_version = 99'),
  ],
])('values the collection again after a launch with %s', async (_, damageFile) => {
  await relaunchApp(await createAppWithDamagedCache(damageFile), '/collection');
  await waitUntilIdle();

  expect(screen.getByRole('button', { name: /Assembly Square/ })).toHaveTextContent(/\$500/);
});

it('downloads the catalog again when the query of a screen fails on a damaged table', async () => {
  const app = await createAppWithDamagedCache((path) => zeroRootPage(path, 'current_prices'));

  await renderApp(app, '/collection');
  await waitUntilIdle();

  expect(screen.getByRole('button', { name: /Assembly Square/ })).toHaveTextContent(/\$500/);
});

describe.each(DAMAGES)('with %s while the app runs', (_, damageFile) => {
  it('completes a sync', async () => {
    const { runtime, server } = await createAppWithDamagedCache(damageFile);
    server.publish({ sets: [buildSetListing({ newPrice: 300 })] });

    await syncCatalog(runtime);

    expect(await readNewPrice(runtime)).toBe(30_000);
  });

  it('saves a record', async () => {
    const { runtime } = await createAppWithDamagedCache(damageFile);

    await runtime.database.write((sql) => saveOwnedItems(sql, [buildOwnedItem()]));

    expect(await runtime.database.read(listOwnedItems)).toHaveLength(2);
  });
});

it('keeps an intact cache across a launch', async () => {
  const { services } = await createTestApp({ databaseFiles: createDatabaseFiles() });

  expect(await readNewPrice(await getRuntime({ ...services }))).toBe(25_000);
});

it('keeps an intact cache when an operation fails', async () => {
  const { runtime } = await createTestApp({ databaseFiles: createDatabaseFiles() });

  await runtime.database.write(() => Promise.reject(new Error('disk full'))).catch(jest.fn());

  expect(await readNewPrice(runtime)).toBe(25_000);
});
