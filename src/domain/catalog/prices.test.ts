import { buildCatalogSet, buildMinifig, GBP_EXCHANGE } from '@test/factories';

import {
  findPricingSet,
  getRetailPrice,
  getUnitPrice,
  isLivePrice,
  listPricePoints,
} from './prices';
import { toEpochDay } from '../calendar/dates';

it('prefers the native retail price', () => {
  const set = buildCatalogSet({ retailPrices: { USD: 100, GBP: 94.99 } });

  expect(getRetailPrice(set, GBP_EXCHANGE)).toBe(9499);
});

it('converts the USD retail price without a native one', () => {
  expect(getRetailPrice(buildCatalogSet({ retailPrices: { USD: 100 } }), GBP_EXCHANGE)).toBe(8000);
});

it('estimates an untraded set that is on sale at its native retail price', () => {
  const set = buildCatalogSet({
    retailPrices: { USD: 100, GBP: 94.99 },
    newPrice: 100,
    newPriceBasis: 'retail',
    newPriceDate: null,
  });

  expect(getUnitPrice(set, 'new', GBP_EXCHANGE)).toEqual({
    cents: 9499,
    isEstimated: true,
    date: null,
  });
});

it.each([
  ['2027-01-31', true],
  ['2027-02-01', false],
])('on %s reports a price of 1 January as live: %p', (today, expected) => {
  expect(isLivePrice({ cents: 100, isEstimated: false, date: '2027-01-01' }, today)).toBe(expected);
});

it('appends the current price to the price points', () => {
  const set = buildCatalogSet({ newPrice: 250, newPriceDate: '2027-01-08' });
  const history = { days: [100, 200], new: [null, 24000], used: [1, 2] };

  expect(listPricePoints(set, history, 'new')).toEqual([
    { day: 200, usdCents: 24000 },
    { day: toEpochDay('2027-01-08'), usdCents: 25000 },
  ]);
});

describe('findPricingSet', () => {
  const prices = { newPrice: 8, usedPrice: 6 };

  it('finds the collectible set with the same prices as the figure', () => {
    const set = buildCatalogSet({ ...prices, category: 'collectible' });

    expect(findPricingSet(buildMinifig(prices), [set])).toBe(set);
  });

  it.each([
    ['an ordinary set with the same prices', { category: 'set' }],
    ['a collectible set with another price', { category: 'collectible', usedPrice: 5 }],
  ] as const)('ignores %s', (_description, listing) => {
    const set = buildCatalogSet({ ...prices, ...listing });

    expect(findPricingSet(buildMinifig(prices), [set])).toBeUndefined();
  });
});
