import { buildCatalogSet, GBP_EXCHANGE, USD_EXCHANGE } from '@test/factories';

import { getBuyLimit, getOfferVerdict, getVerdict } from './verdict';

function buildSet(overrides = {}) {
  return buildCatalogSet({
    retailPrices: { USD: 100 },
    newPrice: 100,
    prediction24: 100,
    brickScore: 50,
    confidence: 80,
    ...overrides,
  });
}

it.each([
  ['BUY', 'a score of 70 at exactly 110% of retail', { brickScore: 70, newPrice: 110 }],
  ['WATCH', 'a score of 70 one cent above 110% of retail', { brickScore: 70, newPrice: 110.01 }],
  ['WATCH', 'a score of 69 at retail', { brickScore: 69 }],
  ['WATCH', 'a high score without a retail price', { brickScore: 90, retailPrices: {} }],
  ['BUY', 'a prediction of exactly 125% of the price', { prediction24: 125 }],
  ['WATCH', 'a prediction one cent under 125% of the price', { prediction24: 124.99 }],
  ['BUY', 'a predicted gain despite a low score', { brickScore: 10, prediction24: 130 }],
  ['PASS', 'a score of 39', { brickScore: 39 }],
  ['WATCH', 'a score of 40', { brickScore: 40 }],
  ['LOW_DATA', 'a confidence of 29 despite a high score', { brickScore: 90, confidence: 29 }],
  ['BUY', 'a confidence of 30 with a high score', { brickScore: 90, confidence: 30 }],
  ['LOW_DATA', 'a set without a price', { newPrice: null }],
])('gives %s for %s', (expectedCode, _description, overrides) => {
  expect(getVerdict(buildSet(overrides), USD_EXCHANGE).code).toBe(expectedCode);
});

it('compares with the native retail price of the currency', () => {
  const set = buildSet({ brickScore: 80, newPrice: 130, retailPrices: { USD: 100, GBP: 100 } });

  expect(getVerdict(set, GBP_EXCHANGE).code).toBe('BUY');
});

describe('an offer', () => {
  const HIGH_SCORE_SET = buildSet({ brickScore: 80, prediction24: 105, usedPrediction24: 60 });

  it.each([
    ['BUY', 'sealed at retail with a predicted gain', 10_000, 'new', 0],
    ['BUY', 'sealed with a margin of zero', 10_500, 'new', 0],
    ['PASS', 'sealed with a loss of one cent', 10_501, 'new', 0],
    ['PASS', 'sealed at retail with a loss after the fee', 10_000, 'new', 10],
    ['PASS', 'far above every price', 500_000, 'new', 0],
    ['BUY', 'used at 80% of the used prediction', 4800, 'used', 0],
    ['WATCH', 'used below retail without a clear gain', 5000, 'used', 0],
    ['PASS', 'used below retail with a loss', 9000, 'used', 0],
  ] as const)(
    'is %s if it is %s',
    (expectedCode, _description, costCents, priceType, feePercent) => {
      const offer = { costCents, priceType, feePercent };

      expect(getOfferVerdict(HIGH_SCORE_SET, USD_EXCHANGE, offer).code).toBe(expectedCode);
    },
  );

  it('is LOW_DATA for a used copy without a used prediction', () => {
    const set = buildSet({ usedPrediction24: null });
    const offer = { costCents: 500_000, priceType: 'used', feePercent: 0 } as const;

    expect(getOfferVerdict(set, USD_EXCHANGE, offer).code).toBe('LOW_DATA');
  });

  it('is LOW_DATA before it is PASS', () => {
    const offer = { costCents: 500_000, priceType: 'new', feePercent: 0 } as const;

    expect(getOfferVerdict(buildSet({ confidence: 29 }), USD_EXCHANGE, offer).code).toBe(
      'LOW_DATA',
    );
  });
});

it.each([
  ['the prediction ÷ 1.25', { prediction24: 130 }, 0, 10_400],
  ['1.1 × retail for a high score', { brickScore: 70, prediction24: 130 }, 0, 11_000],
  [
    'the prediction less the fee, if that is lower',
    { brickScore: 70, prediction24: 120 },
    15,
    10_200,
  ],
  ['absent with low confidence', { brickScore: 70, confidence: 29 }, 0, null],
])('the buy limit is %s', (_description, overrides, feePercent, expected) => {
  expect(getBuyLimit(buildSet(overrides), USD_EXCHANGE, { priceType: 'new', feePercent })).toBe(
    expected,
  );
});
