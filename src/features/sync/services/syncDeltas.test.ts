import fc from 'fast-check';

import { CATALOG_TABLE_NAMES } from '@/db/repositories/catalogRows';
import { createTestApp, type TestApp } from '@test/createTestApp';
import { buildMinifigListing, buildSetListing } from '@test/factories';

import { syncCatalog } from './syncCatalog';

const FIG_IDS = ['fig-000001', 'fig-000002'];

const setNumbers = fc.constantFrom('1', '2', '3');
const figIds = fc.constantFrom(...FIG_IDS);
const dates = fc.constantFrom('2027-01-06', '2027-01-07');
const prices = fc.option(fc.integer({ min: 1, max: 999 }));

/** For each section of a catalog page: its rows, and the key by which a later row replaces one. */
const SECTIONS = {
  sets: {
    rows: fc
      .record({
        setNumber: setNumbers,
        newPrice: prices,
        barcodes: fc.subarray(['0000000000001', '0000000000002']),
        minifigIds: fc.subarray(FIG_IDS),
        isWithdrawn: fc.boolean(),
      })
      .map(buildSetListing),
    getKey: (row) => row.setNumber,
  },
  minifigs: {
    rows: fc
      .record({ figId: figIds, newPrice: prices, exclusive: fc.boolean() })
      .map(buildMinifigListing),
    getKey: (row) => row.figId,
  },
  prices: {
    rows: fc
      .record({
        refId: setNumbers,
        source: fc.constantFrom('marketA', 'model'),
        date: dates,
        newPrice: prices,
      })
      .map((row) => ({ ...row, kind: 'set', isAsking: false, usedPrice: null, soldCount: null })),
    getKey: (row) => `${row.refId} ${row.source}`,
  },
  priceHistories: {
    rows: fc
      .record({ setNumber: setNumbers, startDate: dates, newPrices: fc.tuple(prices) })
      .map((row) => ({ ...row, daySteps: [0], usedPrices: [null] })),
    getKey: (row) => row.setNumber,
  },
  bagCodes: {
    rows: fc
      .record({
        code: fc.constantFrom('6472866', '6472867'),
        figId: figIds,
        isWithdrawn: fc.boolean(),
      })
      .map((row) => ({ ...row, series: 'Series 25', name: 'Goatherd', setNumber: null })),
    getKey: (row) => row.code,
  },
  fxRates: {
    rows: fc.record({
      currency: fc.constantFrom('GBP', 'EUR'),
      date: dates,
      perUsd: fc.constantFrom(0.8, 0.9),
    }),
    getKey: (row) => `${row.currency} ${row.date}`,
  },
};

function mapSections(getValue) {
  return Object.fromEntries(
    Object.entries(SECTIONS).map(([name, section]) => [name, getValue(section, name)]),
  );
}

const deltas = fc.record(
  mapSections(({ rows, getKey }) => fc.uniqueArray(rows, { selector: getKey })),
);

function mergeDeltas(deltaSeries) {
  return mapSections(({ getKey }, name) => {
    const rows = deltaSeries.flatMap((delta) => delta[name]);
    return [...new Map(rows.map((row) => [getKey(row), row])).values()];
  });
}

async function dumpCache({ connection, runtime }: TestApp) {
  const tables = await Promise.all(
    CATALOG_TABLE_NAMES.map((name) => connection.getAllAsync(`SELECT * FROM ${name}`, [])),
  );
  return { tables, fxTable: runtime.syncStore.getState().fxTable };
}

test('any series of deltas leaves the same cache as one full sync', async () => {
  const property = fc.asyncProperty(fc.array(deltas), async (deltaSeries) => {
    const deltaApp = await createTestApp({ sets: [], fxRates: [] });
    for (const delta of deltaSeries) {
      deltaApp.server.publish(delta);
      expect(await syncCatalog(deltaApp.runtime)).toBeNull();
    }
    const fullApp = await createTestApp(mergeDeltas(deltaSeries));

    expect(await dumpCache(deltaApp)).toEqual(await dumpCache(fullApp));
  });
  await fc.assert(property, { seed: 20270108, numRuns: 30 });
});
