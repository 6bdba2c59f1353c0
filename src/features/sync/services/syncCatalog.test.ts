import { findCatalogItem } from '@/db/repositories/catalog';
import { storeLookupResult } from '@/db/repositories/catalogUpdate';
import { listHoldings, listOwnedItems } from '@/db/repositories/ownedItems';
import { addOwnedItems } from '@/features/ownedItems/services/addOwnedItems';
import { createTestApp, type TestApp } from '@test/createTestApp';
import { buildOwnedItem, buildSetListing } from '@test/factories';
import { allowInserts, failInserts } from '@test/failInserts';

import { syncCatalog } from './syncCatalog';

/** An app that has cached 10255 at $250, and a server with two more pages that reprice it to $270. */
async function createStaleApp() {
  const app = await createTestApp({ sets: [buildSetListing({ newPrice: 250 })] });
  app.server.publish({ sets: [buildSetListing({ newPrice: 260 })] });
  app.server.publish({ sets: [buildSetListing({ newPrice: 270 })] });
  app.server.requests = [];
  return app;
}

async function readNewPrice({ connection }: TestApp, setNumber = '10255') {
  return (await findCatalogItem(connection, 'set', setNumber))?.prices.new?.usdCents;
}

function respondOnce({ server }: TestApp, cursor, response) {
  const responses = [response];
  server.addHandler(({ params }) => (params.cursor === cursor ? responses.pop() : undefined));
}

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => undefined));

it('applies every page of a newer version', async () => {
  const app = await createStaleApp();

  await syncCatalog(app.runtime);

  expect(await readNewPrice(app)).toBe(27000);
});

it('requests changes since the cached version, regardless of the device clock', async () => {
  const app = await createStaleApp();
  jest.setSystemTime(new Date(2031, 5, 1));

  await syncCatalog(app.runtime);

  expect(app.server.requests[0].params.since).toBe('2027-01-08T00:00:00.000Z');
});

it('joins a sync that is in progress', async () => {
  const app = await createStaleApp();

  await Promise.all([syncCatalog(app.runtime), syncCatalog(app.runtime)]);

  expect(app.server.requests.filter(({ path }) => path === '/catalog')).toHaveLength(3);
});

it('completes after one request without a response', async () => {
  const app = await createStaleApp();
  respondOnce(app, '1', 'noResponse');

  await syncCatalog(app.runtime);

  expect(await readNewPrice(app)).toBe(27000);
});

it('retries a request only once', async () => {
  const app = await createStaleApp();
  app.server.isReachable = false;

  await syncCatalog(app.runtime);

  expect(app.server.requests).toHaveLength(2);
});

it.each([null, '1', '2'])(
  'changes nothing if the connection drops at cursor %p',
  async (cursor) => {
    const app = await createStaleApp();
    app.server.addHandler(({ params }) => (params.cursor === cursor ? 'noResponse' : undefined));

    await syncCatalog(app.runtime);

    expect(await readNewPrice(app)).toBe(25000);
  },
);

describe.each([
  ['no response', 'noResponse', 'unreachable'],
  ['status 500', { status: 500, body: 'Internal Server Error' }, 'serverError'],
  ['status 403', { status: 403 }, 'serverError'],
  ['truncated JSON', { status: 200, body: '{"catalogId": "test-ca' }, 'unreachable'],
  ['a captive portal page', { status: 200, body: '<html>Sign in</html>' }, 'unreachable'],
  ['JSON that is not a catalog page', { status: 200, body: { login: true } }, 'serverError'],
])('after %s', (_description, response, expectedFailure) => {
  let app: TestApp;

  beforeEach(async () => {
    app = await createStaleApp();
    app.server.setResponse('GET /catalog', response);
    await syncCatalog(app.runtime);
  });

  it('reports the cause', () => {
    expect(app.runtime.syncStore.getState().failure).toBe(expectedFailure);
  });

  it('keeps the cached prices', async () => {
    expect(await readNewPrice(app)).toBe(25000);
  });
});

it('recovers after a page without publishedAt', async () => {
  const app = await createStaleApp();
  const { data: lastPage } = await app.services.http.get('/catalog', { params: { cursor: '3' } });
  respondOnce(app, '2', { status: 200, body: { ...lastPage, publishedAt: undefined } });

  expect(await syncCatalog(app.runtime)).toBe('serverError');
  expect(await readNewPrice(app)).toBe(25000);
  await syncCatalog(app.runtime);
  expect(await readNewPrice(app)).toBe(27000);
});

it('reports a TypeError as unexpected, and logs it', async () => {
  const app = await createStaleApp();
  const error = new TypeError('rows is undefined');
  jest.spyOn(app.connection, 'runAsync').mockRejectedValueOnce(error);

  expect(await syncCatalog(app.runtime)).toBe('unexpected');
  expect(console.warn).toHaveBeenCalledWith(expect.any(String), error);
});

it('keeps the pages that it staged before an interruption', async () => {
  const app = await createTestApp();
  app.server.publish({ sets: [buildSetListing({ newPrice: 260 })] });
  respondOnce(app, '1', { status: 429 });
  await syncCatalog(app.runtime);
  respondOnce(app, null, { status: 429 });

  await syncCatalog(app.runtime);

  expect(await readNewPrice(app)).toBe(26000);
});

it('restarts if the version expires during the download', async () => {
  const app = await createStaleApp();
  respondOnce(app, '1', { status: 410 });

  await syncCatalog(app.runtime);

  expect(await readNewPrice(app)).toBe(27000);
});

it('discards the pages of the expired version', async () => {
  const app = await createStaleApp();
  const { data: firstPage } = await app.services.http.get('/catalog');
  const expiredSet = buildSetListing({ setNumber: '75192' });
  respondOnce(app, null, { status: 200, body: { ...firstPage, sets: [expiredSet] } });
  respondOnce(app, '1', { status: 410 });

  await syncCatalog(app.runtime);

  expect(await findCatalogItem(app.connection, 'set', '75192')).toBeNull();
});

it('reports a server error if the version expires again after the restart', async () => {
  const app = await createStaleApp();
  app.server.addHandler(({ params }) => (params.cursor ? { status: 410 } : undefined));

  expect(await syncCatalog(app.runtime)).toBe('serverError');
});

it('changes nothing if staging a page fails', async () => {
  const app = await createStaleApp();
  jest
    .spyOn(app.connection, 'runAsync')
    .mockRejectedValueOnce(new Error('database or disk is full'));

  expect(await syncCatalog(app.runtime)).toBe('storage');
  expect(await readNewPrice(app)).toBe(25000);
});

it.each(['catalog_items', 'current_prices', 'catalog_version'])(
  'changes nothing if the write to %s fails',
  async (tableName) => {
    const app = await createStaleApp();
    await failInserts(app, tableName);

    expect(await syncCatalog(app.runtime)).toBe('storage');
    expect(await readNewPrice(app)).toBe(25000);
  },
);

it('applies the same changes at the next sync after a failed write', async () => {
  const app = await createStaleApp();
  await failInserts(app, 'catalog_version');
  await syncCatalog(app.runtime);
  await allowInserts(app);

  await syncCatalog(app.runtime);

  expect(await readNewPrice(app)).toBe(27000);
});

it('saves an item while a page is still downloading', async () => {
  const app = await createStaleApp();
  app.server.addHandler(async ({ params }) => {
    if (params.cursor === '1') await addOwnedItems(app.runtime, [buildOwnedItem()]);
  });

  await syncCatalog(app.runtime);

  expect(await listOwnedItems(app.connection)).toHaveLength(1);
});

it('keeps an item that is saved inside a sync that rolls back', async () => {
  const app = await createStaleApp();
  const { execAsync } = app.connection;
  let save;
  jest.spyOn(app.connection, 'execAsync').mockImplementation(async (script) => {
    if (script !== 'COMMIT' || save) return execAsync(script);
    save = addOwnedItems(app.runtime, [buildOwnedItem()]);
    throw new Error('disk full');
  });

  await syncCatalog(app.runtime);
  await save;

  expect(await listOwnedItems(app.connection)).toHaveLength(1);
});

it('keeps both the downloaded pages and a set that is looked up between them', async () => {
  const app = await createStaleApp();
  const sets = [buildSetListing({ setNumber: '75192', newPrice: 700 })];
  app.server.addHandler(async ({ params }) => {
    if (params.cursor !== '2') return;
    await app.runtime.database.write((sql) => storeLookupResult(sql, { sets, valuations: sets }));
  });

  await syncCatalog(app.runtime);

  expect([await readNewPrice(app), await readNewPrice(app, '75192')]).toEqual([27000, 70000]);
});

it('replaces the cached catalog with that of another server database', async () => {
  const app = await createTestApp();
  app.server.replaceDatabase();
  app.server.publish(
    { sets: [buildSetListing({ setNumber: '75192', newPrice: 700 })] },
    '2020-01-01T00:00:00.000Z',
  );

  await syncCatalog(app.runtime);

  expect([await readNewPrice(app, '10255'), await readNewPrice(app, '75192')]).toEqual([
    undefined,
    70000,
  ]);
});

it('keeps an owned item that the new catalog lacks', async () => {
  const ownedItem = buildOwnedItem();
  const app = await createTestApp({ ownedItems: [ownedItem] });
  app.server.replaceDatabase();

  await syncCatalog(app.runtime);

  expect(await listHoldings(app.connection)).toEqual([{ ownedItem, catalogItem: null }]);
});

it('keeps the price of a withdrawn set', async () => {
  const app = await createTestApp();
  app.server.publish({ sets: [buildSetListing({ isWithdrawn: true, newPrice: 250 })] });

  await syncCatalog(app.runtime);

  expect(await readNewPrice(app)).toBe(25000);
});
