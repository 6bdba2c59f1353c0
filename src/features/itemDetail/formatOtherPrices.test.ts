import { buildCatalogSet, GBP_EXCHANGE, USD_EXCHANGE } from '@test/factories';

import { formatOtherPrices } from './formatOtherPrices';

const TODAY = '2027-01-08';

test.each([
  ['live', {}, 'Used $200.00'],
  ['estimated', { usedPriceBasis: 'model', usedPriceDate: null }, 'Used $200.00 (estimated)'],
  ['old', { usedPriceDate: '2025-02-22' }, 'Used $200.00 (Feb 2025)'],
  [
    'as old as the new price',
    { usedPriceDate: '2025-02-22', newPriceDate: '2025-02-22' },
    'Used $200.00',
  ],
  ['unknown', { usedPrice: null }, ''],
])('formats a used price that is %s', (_, listing, expected) => {
  const set = buildCatalogSet({ retailPrices: {}, ...listing });

  expect(formatOtherPrices(set, 'new', USD_EXCHANGE, TODAY)).toBe(expected);
});

test.each([
  [{ USD: 100, GBP: 90 }, 'Retail £90.00'],
  [{ USD: 100 }, 'Retail £80.00 (converted)'],
])('formats the retail prices %p in pounds', (retailPrices, expected) => {
  const set = buildCatalogSet({ retailPrices, usedPrice: null });

  expect(formatOtherPrices(set, 'new', GBP_EXCHANGE, TODAY)).toBe(expected);
});
