import { buildCatalogSet, GBP_EXCHANGE, USD_EXCHANGE } from '@test/factories';

import { getVerdict } from './verdict';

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

it('compares an offer for a used copy with the used prediction', () => {
  const set = buildSet({ prediction24: 200, usedPrediction24: 60 });

  expect(getVerdict(set, USD_EXCHANGE, { priceCents: 5000, priceType: 'used' }).code).toBe('WATCH');
});

it('reports a market price that is lower than the offer', () => {
  const verdict = getVerdict(buildSet(), USD_EXCHANGE, { priceCents: 10500, priceType: 'new' });

  expect(verdict.cheaperMarketCents).toBe(10000);
});
