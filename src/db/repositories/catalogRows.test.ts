import { createTestApp } from '@test/createTestApp';
import { buildSetListing } from '@test/factories';

import { findCatalogItem } from './catalog';
import { storeLookupResult } from './catalogUpdate';
import { listPriceSnapshots } from './prices';

const SET_REF = { kind: 'set', refId: '10255' } as const;
const SNAPSHOT = {
  ...SET_REF,
  source: 'marketA',
  date: '2027-01-08',
  isAsking: false,
  newPrice: 250,
  usedPrice: 200,
  soldCount: 3,
};

async function syncSet(overrides) {
  const { connection } = await createTestApp({ sets: [buildSetListing(overrides)] });
  return findCatalogItem(connection, 'set', '10255');
}

async function storeSnapshot(overrides) {
  const { connection } = await createTestApp({ isFreshInstall: true });
  await storeLookupResult(connection, { prices: [{ ...SNAPSHOT, ...overrides }] });
  return listPriceSnapshots(connection, SET_REF);
}

describe('a value from a newer server', () => {
  it.each([
    ['status', { status: null }],
    ['category', { category: null }],
    ['collectibleKind', { collectibleKind: null }],
    ['tier', { valuation: { tier: null } }],
    ['newPriceSource', { prices: { new: { usdCents: 25000, source: null } } }],
    ['newPriceBasis', { prices: { new: null, used: { usdCents: 20000 } } }],
  ])('is ignored in %s', async (fieldName, expected) => {
    expect(await syncSet({ [fieldName]: 'future' })).toMatchObject(expected);
  });

  it('is ignored as the currency of a retail price', async () => {
    const set = await syncSet({ retailPrices: { USD: 10, JPY: 1500 } });

    expect(set.retailPrices).toEqual({ USD: 1000 });
  });

  it('is ignored as the currency of an exchange rate', async () => {
    const fxRates = ['JPY', 'GBP'].map((currency) => ({ currency, date: '2027-01-01', perUsd: 2 }));

    const { runtime } = await createTestApp({ fxRates });

    expect(Object.keys(runtime.syncStore.getState().fxTable)).toEqual(['GBP']);
  });

  it('is ignored as the source of a snapshot', async () => {
    expect(await storeSnapshot({ source: 'future' })).toEqual([]);
  });
});

describe('a field that an older server omits', () => {
  it.each([
    ['seriesNumber', { seriesNumber: null }],
    ['collectibleKind', { collectibleKind: null }],
    ['isCollectibleFigure', { isCollectibleFigure: false }],
    ['bricklinkNumber', { bricklinkNumber: null }],
    ['newPriceSource', { prices: { new: { source: null } } }],
    ['unknownFactors', { valuation: { factors: { demand: 82 } } }],
  ])('takes its default for %s', async (fieldName, expected) => {
    expect(await syncSet({ [fieldName]: undefined })).toMatchObject(expected);
  });

  it('marks no price of a snapshot as set aside', async () => {
    expect(await storeSnapshot({})).toMatchObject([{ isSetAside: { new: false, used: false } }]);
  });
});

it('reads a factor without data as null', async () => {
  const set = await syncSet({ unknownFactors: ['demand'] });

  expect(set.valuation.factors).toMatchObject({ demand: null, supply: 64 });
});

it('marks only the price that was set aside', async () => {
  const [snapshot] = await storeSnapshot({ isNewPriceSetAside: false, isUsedPriceSetAside: true });

  expect(snapshot.isSetAside).toEqual({ new: false, used: true });
});

it.each([{ theme: null }, { year: 'soon' }, { exitDate: '31/12/2023' }, { newPrice: -1 }])(
  'rejects the malformed row %j',
  async (overrides) => {
    const { connection } = await createTestApp();
    const listing = buildSetListing(overrides);

    const result = storeLookupResult(connection, { sets: [listing], valuations: [listing] });

    await expect(result).rejects.toThrow(/constraint failed|cannot store/);
  },
);
