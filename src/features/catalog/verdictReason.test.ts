import { getVerdict } from '@/domain/valuation/verdict';
import { buildCatalogSet, USD_EXCHANGE } from '@test/factories';

import { formatVerdictReason } from './verdictReason';

const BASE_LISTING = { retailPrices: { USD: 100 }, newPrice: 100, prediction24: 100 };

test.each([
  ['Scores 78 and sells 15% below its retail price.', { brickScore: 78, newPrice: 85 }],
  ['Scores 78 and sells at its retail price.', { brickScore: 78 }],
  ['Scores 78, but sells 40% above its retail price.', { brickScore: 78, newPrice: 140 }],
  ['Predicted to rise to $130 in 2 years.', { prediction24: 130 }],
  ['Scores 55, with no strong gain predicted.', { brickScore: 55 }],
  ['Scores only 20, with no strong gain predicted.', { brickScore: 20 }],
  ['Too few sales to judge this set.', { confidence: 29 }],
])('a market verdict can read "%s"', (expected, overrides) => {
  const verdict = getVerdict(buildCatalogSet({ ...BASE_LISTING, ...overrides }), USD_EXCHANGE);

  expect(formatVerdictReason(verdict, 'USD')).toBe(expected);
});

test('the reason for an offer says when the market is cheaper', () => {
  const set = buildCatalogSet({ ...BASE_LISTING, brickScore: 78, newPrice: 80 });
  const verdict = getVerdict(set, USD_EXCHANGE, { priceCents: 9500, priceType: 'new' });

  expect(formatVerdictReason(verdict, 'USD', 'offer')).toBe(
    'Scores 78, and your cost is 5% below its retail price. The market sells it for less: $80.00.',
  );
});
