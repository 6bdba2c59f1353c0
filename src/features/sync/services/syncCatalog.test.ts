import fc from 'fast-check';

import { findCatalogItem } from '@/db/repositories/catalog';
import { listHighlightedSets } from '@/db/repositories/highlights';
import { listHoldings, listOwnedItems } from '@/db/repositories/ownedItems';
import { addOwnedItems } from '@/features/collection/services/addOwnedItems';
import { createTestApp, type TestApp } from '@test/createTestApp';
import { buildOwnedItem, buildSetListing } from '@test/factories';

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

/** Fails the last statement of the sync's transaction. */
function failVersionWrite({ connection }: TestApp) {
  return connection.execAsync(`CREATE TRIGGER fail_write BEFORE INSERT ON stored_values
    BEGIN SELECT raise(FAIL, 'disk full'); END`);
}

it('applies every page of a newer version', async () => {
  const app = await createStaleApp();

  await syncCatalog(app.runtime);

  expect(await readNewPrice(app)).toBe(27000);
});

it('asks for changes since the cached version, whatever the device clock says', async () => {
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
  ['JSON that is not a catalog page', { status: 200, body: { login: true } }, 'unreachable'],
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

it('restarts if the version expires during the download', async () => {
  const app = await createStaleApp();
  respondOnce(app, '1', { status: 410 });

  await syncCatalog(app.runtime);

  expect(await readNewPrice(app)).toBe(27000);
});

it('changes nothing if storing the version fails', async () => {
  const app = await createStaleApp();
  await failVersionWrite(app);

  expect(await syncCatalog(app.runtime)).toBe('storage');
  expect(await readNewPrice(app)).toBe(25000);
});

it('keeps an item that is saved inside a sync that rolls back', async () => {
  const app = await createStaleApp();
  await failVersionWrite(app);
  let save;
  jest.spyOn(app.connection, 'runAsync').mockImplementationOnce(async () => {
    save = addOwnedItems(app.runtime, [buildOwnedItem()]);
  });

  await syncCatalog(app.runtime);
  await save;

  expect(await listOwnedItems(app.connection)).toHaveLength(1);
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

it('keeps the cached highlights if only their request fails', async () => {
  const app = await createTestApp();
  app.server.setResponse('GET /discover/new', {
    status: 200,
    body: { setNumbers: ['10255'], gains: {} },
  });
  await syncCatalog(app.runtime);
  app.server.setResponse('GET /discover/new', { status: 500 });

  await syncCatalog(app.runtime);

  expect(await listHighlightedSets(app.connection, 'new')).toHaveLength(1);
});

it('reaches the same cache through any series of deltas as through one full sync', async () => {
  const listing = fc
    .record({
      setNumber: fc.constantFrom('1', '2', '3'),
      newPrice: fc.option(fc.integer({ min: 1, max: 999 })),
      barcodes: fc.subarray(['0000000000001', '0000000000002']),
      minifigIds: fc.subarray(['fig-000001', 'fig-000002']),
      isWithdrawn: fc.boolean(),
    })
    .map(buildSetListing);
  const delta = fc.uniqueArray(listing, { selector: (set) => set.setNumber });
  const dumpCache = ({ connection }: TestApp) =>
    Promise.all(
      ['catalog_items', 'current_prices', 'set_barcodes', 'set_minifigs'].map((tableName) =>
        connection.getAllAsync(`SELECT * FROM ${tableName} ORDER BY 1, 2`, []),
      ),
    );

  const property = fc.asyncProperty(fc.array(delta), async (deltas) => {
    const deltaApp = await createTestApp({ sets: [] });
    for (const sets of deltas) {
      deltaApp.server.publish({ sets });
      await syncCatalog(deltaApp.runtime);
    }
    const latestSets = new Map(deltas.flat().map((set) => [set.setNumber, set]));
    const fullApp = await createTestApp({ sets: [...latestSets.values()] });

    expect(await dumpCache(deltaApp)).toEqual(await dumpCache(fullApp));
  });
  await fc.assert(property, { seed: 20270108, numRuns: 30 });
});
