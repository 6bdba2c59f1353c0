import { createTestApp } from '@test/createTestApp';
import { buildMinifigListing, buildSetListing } from '@test/factories';

import { findCatalogItem } from './catalog';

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
