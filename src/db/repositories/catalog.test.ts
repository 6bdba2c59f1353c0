import { getSearchTerms } from '@/domain/search/searchText';
import { createTestApp } from '@test/createTestApp';
import { buildMinifigListing, buildSetListing } from '@test/factories';

import { findCatalogItem, searchCatalog } from './catalog';

const SETS = [
  { setNumber: '75192', name: 'Millennium Falcon', theme: 'Star Wars', pieces: 7541 },
  { setNumber: '7519', name: 'Racer', theme: 'City', pieces: 20 },
  { setNumber: '75355', name: 'X-wing Starfighter', theme: 'Star Wars', pieces: 1949 },
  { setNumber: '10182', name: 'Café Corner', theme: 'Icons', pieces: 2056 },
  { setNumber: '620-3', name: 'Blue Building Plate', theme: 'Classic', pieces: 1 },
  {
    setNumber: '9001',
    name: 'Millennium Falcon Puzzle',
    theme: 'Gear',
    category: 'gear',
    pieces: 9000,
  },
  { setNumber: '6001', name: 'Scarab', pieces: 300 },
  { setNumber: '6002', name: 'Cargo Train', pieces: 200 },
  { setNumber: '6003', name: 'Police Car', pieces: 100 },
  { setNumber: '10281', name: 'Bonsai Tree', pieces: 878 },
  { setNumber: 'BONSAI', name: 'Bonsai', pieces: 30 },
  { setNumber: '9002', name: 'Withdrawn Castle', isWithdrawn: true },
].map(buildSetListing);

it.each([
  ['ignores case and accents', 'CAFE', ['10182']],
  ['ignores word order', 'wars falcon', ['75192']],
  ['finds a hyphenated name without its hyphen', 'xwing', ['75355']],
  ['accepts a number with variant 1', '75192-1', ['75192']],
  ['accepts a number with another variant', '620-3', ['620-3']],
  ['puts an exact number first', '7519', ['7519', '75192']],
  ['does not rank a word as a set number', 'bonsai', ['10281', 'BONSAI']],
  ['puts sets before gear', 'falcon', ['75192', '9001']],
  ['puts whole words first, then word starts', 'car', ['6003', '6002', '6001']],
  ['puts the larger of two equal matches first', 'wars', ['75192', '75355']],
  ['leaves out withdrawn sets', 'castle', []],
  ['treats SQL as text', "%' OR 1=1; DROP TABLE", []],
])('search %s', async (_behaviour, query, expectedSetNumbers) => {
  const { connection } = await createTestApp({ sets: SETS });

  const sets = await searchCatalog(connection, 'set', getSearchTerms(query));

  expect(sets.map((set) => set.refId)).toEqual(expectedSetNumbers);
});

const MINIFIGS = [
  { figId: 'fig-000001', bricklinkId: null, name: 'Battle Droid' },
  { figId: 'fig-000002', bricklinkId: 'sw0001a', name: 'Battle Droid, Tan' },
].map(buildMinifigListing);

it.each([
  ['accepts a BrickLink id', 'SW0001a', ['fig-000002']],
  ['puts figures with a BrickLink id first', 'battle droid', ['fig-000002', 'fig-000001']],
])('minifigure search %s', async (_behaviour, query, expectedFigIds) => {
  const { connection } = await createTestApp({ minifigs: MINIFIGS });

  const minifigs = await searchCatalog(connection, 'minifig', getSearchTerms(query));

  expect(minifigs.map((minifig) => minifig.refId)).toEqual(expectedFigIds);
});

it('reads back every field of a synced set', async () => {
  const seriesFields = {
    seriesNumber: '71045',
    seriesName: 'Series 25',
    collectibleKind: 'single',
    isCollectibleFigure: true,
    bricklinkNumber: 'col25-1',
  } as const;
  const listing = buildSetListing({
    subtheme: 'Modular Buildings',
    imageUrl: 'https://images.test/10255.jpg',
    usedPriceBasis: 'model',
    usedPriceDate: null,
    usedPriceSource: null,
    ...seriesFields,
    changedOn: '2027-01-07',
    previousNewPrice: 240.15,
    usedPrediction24: 205,
    comparables: ['10260'],
  });
  const { connection } = await createTestApp({ sets: [listing] });

  expect(await findCatalogItem(connection, 'set', '10255')).toEqual({
    kind: 'set',
    refId: '10255',
    name: 'Assembly Square',
    imageUrl: 'https://images.test/10255.jpg',
    isWithdrawn: false,
    theme: 'Icons',
    subtheme: 'Modular Buildings',
    category: 'set',
    year: 2017,
    pieces: 4002,
    status: 'retired',
    launchDate: '2017-01-01',
    exitDate: '2023-12-31',
    retailPrices: { USD: 29999, GBP: 25999 },
    ...seriesFields,
    prices: {
      new: {
        usdCents: 25000,
        basis: 'market',
        source: 'marketA',
        date: '2027-01-08',
        previousUsdCents: 24015,
      },
      used: { usdCents: 20000, basis: 'model', source: null, date: null, previousUsdCents: null },
      changedOn: '2027-01-07',
    },
    valuation: {
      brickScore: 55,
      factors: listing.factors,
      confidence: 86,
      trend90: 4.6,
      volatility: 12,
      tier: 'B',
      forecast: listing.forecast,
      prediction24UsdCents: { new: 27500, used: 20500 },
      comparables: ['10260'],
    },
  });
});

it('reads back every field of a synced minifigure', async () => {
  const listing = buildMinifigListing({ exclusive: true, usedPrice: null });
  const { connection } = await createTestApp({ minifigs: [listing] });

  expect(await findCatalogItem(connection, 'minifig', 'fig-014655')).toEqual({
    kind: 'minifig',
    refId: 'fig-014655',
    name: 'Film Noir Detective',
    imageUrl: null,
    isWithdrawn: false,
    bricklinkId: 'col424',
    series: 'Series 25',
    exclusive: true,
    prices: {
      new: {
        usdCents: 800,
        basis: 'market',
        source: 'marketA',
        date: '2027-01-08',
        previousUsdCents: null,
      },
      used: null,
      changedOn: null,
    },
  });
});

it('finds the price of an item by its id in another case', async () => {
  const { connection } = await createTestApp({ sets: [buildSetListing({ setNumber: 'K10194' })] });

  expect((await findCatalogItem(connection, 'set', 'k10194')).prices.new.usdCents).toBe(25000);
});
