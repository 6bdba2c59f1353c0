import { buildCatalogSet, GBP_EXCHANGE, USD_EXCHANGE } from '@test/factories';

import { getBreakEvenPrice, getDealOutlook, getResale } from './profitCheck';

test('the margin is the sale price less the fee and the cost', () => {
  expect(getResale({ costCents: 18_000, feePercent: 10 }, 25_000)).toEqual({
    feeCents: 2500,
    marginCents: 4500,
    marginPercent: 25,
  });
});

test('a fee of exactly half a cent rounds up', () => {
  // 1.15% of $30.00 is 34.5 cents, but 3000 * 1.15 / 100 is 34.4999… in a double.
  expect(getResale({ costCents: 0, feePercent: 1.15 }, 3000).feeCents).toBe(35);
});

test('a free set has no percentage return', () => {
  expect(getResale({ costCents: 0, feePercent: 0 }, 5000).marginPercent).toBeNull();
});

test.each([
  [10_000, 0, 10_000],
  [9000, 10, 10_000],
  [10_000, 13, 11_495],
])('a cost of %i cents with a %i%% fee breaks even at %i', (costCents, feePercent, expected) => {
  expect(getBreakEvenPrice({ costCents, feePercent })).toBe(expected);
});

test('a used copy is resold at the used price and prediction, in the user’s currency', () => {
  const set = buildCatalogSet({ usedPrice: 200, usedPrediction24: 150 });

  const outlook = getDealOutlook(set, 'used', GBP_EXCHANGE, { costCents: 13_000, feePercent: 0 });

  expect(outlook).toMatchObject({
    currentResale: { marginCents: 3000 },
    predictedResale: { marginCents: -1000 },
  });
});

test('a set without prices has unknown margins, not a loss', () => {
  const set = buildCatalogSet({ newPrice: null, prediction24: null });

  const outlook = getDealOutlook(set, 'new', USD_EXCHANGE, { costCents: 5000, feePercent: 0 });

  expect(outlook).toMatchObject({ currentResale: null, predictedResale: null });
});
