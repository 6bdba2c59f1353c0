import { buildHolding, buildSale, GBP_EXCHANGE, USD_EXCHANGE } from '@test/factories';

import { hasApproximateRate, getProfitExclusions, getValuationDate, sumCaveats } from './caveats';
import { valueHolding } from './portfolio';

const TODAY = '2027-01-08';
const ESTIMATE = { newPriceBasis: 'model', newPriceDate: null };
const OWN_VALUE = { ownValue: { cents: 40_000, currency: 'USD' } };

function buildValuedHolding(ownedItem, listing) {
  return valueHolding(buildHolding(ownedItem, listing), USD_EXCHANGE);
}

describe('sumCaveats', () => {
  it.each([
    ['estimated', {}, ESTIMATE, 25_000],
    ['outdated', {}, { newPriceDate: '2026-12-08' }, 25_000],
    ['unpriced', {}, { newPrice: null }, 0],
    ['ownValue', OWN_VALUE, ESTIMATE, 40_000],
  ])('counts a record under "%s" only', (caveat, ownedItem, listing, valueCents) => {
    const holding = buildValuedHolding(ownedItem, listing);

    expect(sumCaveats([holding], TODAY)).toEqual([{ caveat, copyCount: 1, valueCents }]);
  });

  it('has no caveat for a price that is 30 days old', () => {
    expect(sumCaveats([buildValuedHolding({}, { newPriceDate: '2026-12-09' })], TODAY)).toEqual([]);
  });

  it('has no caveat for a sold record', () => {
    expect(sumCaveats([buildValuedHolding({ sale: buildSale() }, ESTIMATE)], TODAY)).toEqual([]);
  });
});

test('the profit excludes the value without a cost and the cost without a value', () => {
  const holdings = [
    buildValuedHolding({}, {}),
    buildValuedHolding({ purchasePrice: null }, { newPrice: 30 }),
    buildValuedHolding({ quantity: 2 }, { newPrice: null }),
  ];

  expect(getProfitExclusions(holdings)).toEqual({
    valueWithoutCostCents: 3000,
    costWithoutValueCents: 10_000,
  });
});

describe('getValuationDate', () => {
  it.each([
    ['old', 10, '2025-02-22'],
    ['new', 300, TODAY],
  ])('is the %s date if most of the value has it', (_age, newPrice, expectedDate) => {
    const holdings = [
      buildValuedHolding({}, { newPrice: 250, newPriceDate: '2025-02-22' }),
      buildValuedHolding({}, { newPrice, newPriceDate: TODAY }),
    ];

    expect(getValuationDate(holdings)).toBe(expectedDate);
  });

  it('is null without a market price', () => {
    const holdings = [buildValuedHolding({}, ESTIMATE), buildValuedHolding(OWN_VALUE, {})];

    expect(getValuationDate(holdings)).toBeNull();
  });
});

test.each([
  ['before the first rate', { purchaseDate: '2019-12-31' }, true],
  ['on the date of the first rate', { purchaseDate: '2020-01-01' }, false],
  [
    'as a gift',
    { purchaseDate: '2019-12-31', purchasePrice: { cents: 0, currency: 'USD' } },
    false,
  ],
])('hasApproximateRate of a purchase %s', (_name, ownedItem, expected) => {
  expect(hasApproximateRate(buildValuedHolding(ownedItem), GBP_EXCHANGE)).toBe(expected);
});
