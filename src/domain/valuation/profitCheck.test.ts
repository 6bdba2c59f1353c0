import { buildCatalogSet, GBP_EXCHANGE, USD_EXCHANGE } from '@test/factories';

import { getBreakEvenPrice, getDealOutlook, getPredictedResale, getResale } from './profitCheck';

test('the margin is the sale price less the fee and the cost', () => {
  expect(getResale({ costCents: 18_000, feePercent: 10 }, 25_000)).toEqual({
    salePriceCents: 25_000,
    feeCents: 2500,
    marginCents: 4500,
    marginPercent: 25,
    isRounded: false,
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

test.each([
  // $255.85 × rate, less 12.9% of that, less a cost of 180.00.
  ['EUR', 921_300, 2530],
  ['CAD', 1_372_500, 12_585],
  ['ILS', 3_654_100, 63_430],
] as const)(
  'in %s the price and the fee are each rounded once',
  (currency, microsPerUsd, expected) => {
    const fxTable = { [currency]: { dates: ['2027-01-08'], microsPerUsd: [microsPerUsd] } };
    const set = buildCatalogSet({ newPrice: 255.85 });
    const deal = { costCents: 18_000, feePercent: 12.9 };

    const outlook = getDealOutlook(set, 'new', { currency, fxTable }, deal);

    expect(outlook.currentResale?.marginCents).toBe(expected);
  },
);

test('a set without prices has unknown margins, not a loss', () => {
  const set = buildCatalogSet({ newPrice: null, prediction24: null });

  const outlook = getDealOutlook(set, 'new', USD_EXCHANGE, { costCents: 5000, feePercent: 0 });

  expect(outlook).toMatchObject({ currentResale: null, predictedResale: null });
});

describe('a predicted resale', () => {
  test('has whole units that add up', () => {
    // The exact margin of $95.50 would round to $96, although $275 − $179.90 is $95.10.
    const resale = getPredictedResale({ costCents: 17_990, feePercent: 0 }, 27_540);

    expect(resale).toMatchObject({ salePriceCents: 27_500, feeCents: 0, marginCents: 9500 });
  });

  test.each([
    ['a prediction under $20', 1000, 1999, 999],
    ['a margin under $1', 27_541, 27_540, -1],
  ])('keeps the cents of %s', (_description, costCents, predictionCents, marginCents) => {
    const resale = getPredictedResale({ costCents, feePercent: 0 }, predictionCents);

    expect(resale).toMatchObject({ marginCents, isRounded: false });
  });
});
