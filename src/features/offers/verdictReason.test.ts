import { getBuyAdvice } from '@/domain/valuation/buyAdvice';
import { buildCatalogSet, USD_EXCHANGE } from '@test/factories';

import { formatVerdictReason } from './verdictReason';

const BASE_LISTING = { retailPrices: { USD: 100 }, newPrice: 100, prediction24: 110 };

function getReason({ costCents = null, feePercent = 0, ...overrides }) {
  const set = buildCatalogSet({ ...BASE_LISTING, ...overrides });
  const advice = getBuyAdvice(set, USD_EXCHANGE, { priceType: 'new', feePercent }, costCents);
  return formatVerdictReason(advice, 'USD');
}

test.each([
  [
    'At the market price of $100.00, it’s predicted to gain $30 in two years.',
    { prediction24: 130 },
  ],
  ['It scores 78 and is $15.00 below retail.', { brickScore: 78, newPrice: 85 }],
  ['It scores 78 and is at retail.', { brickScore: 78 }],
  ['It scores 78, but is $40.00 above retail.', { brickScore: 78, newPrice: 140 }],
  ['gain $10 in two years. A BUY needs a 25% rise.', { brickScore: 55 }],
  ['It scores only 20, so a BUY needs a 25% rise.', { brickScore: 20 }],
  ['Too few recent sales to judge this set.', { confidence: 29 }],
])('the reason for a market verdict can say "%s"', (expected, overrides) => {
  expect(getReason(overrides)).toContain(expected);
});

test('a market BUY that loses money after the fee asks for a lower price', () => {
  expect(getReason({ brickScore: 78, feePercent: 20 })).toContain(
    'lose $12 in two years, after fees. It scores 78, so look for a lower price.',
  );
});

test('a PASS about the price says so', () => {
  expect(getReason({ brickScore: 78, costCents: 15_000 })).toContain(
    'At a cost of $150.00, it’s predicted to lose $40 in two years. The problem is the price, not the set.',
  );
});

test('a PASS for a loss also names a low score', () => {
  expect(getReason({ brickScore: 20, costCents: 15_000 })).toContain(
    'The price is too high, and the set scores only 20.',
  );
});

test('a loss of one cent is not rounded to zero', () => {
  expect(getReason({ costCents: 11_001 })).toContain('lose $0.01');
});

test('a BUY above the market price explains its loss today', () => {
  expect(getReason({ brickScore: 78, costCents: 10_500 })).toContain(
    'selling today would lose $5.00.',
  );
});

test('an offer that is not BUY names a lower market price', () => {
  expect(getReason({ costCents: 10_500 })).toContain('The market sells it for less: $100.00.');
});

describe('with low data', () => {
  const OLD_LISTING = { confidence: 10, newPrice: 85, newPriceDate: '2025-02-22' };

  test('the market price is dated and compared with retail', () => {
    expect(getReason(OLD_LISTING)).toContain(
      'On 22 Feb 2025, its market price was $15.00 below retail.',
    );
  });

  test('an offer is compared with retail and the dated market price', () => {
    expect(getReason({ ...OLD_LISTING, costCents: 8000 })).toContain(
      'Your cost is $20.00 below retail. On 22 Feb 2025, its market price was $5.00 above your cost.',
    );
  });

  test('an estimate is not presented as a market price', () => {
    expect(getReason({ confidence: 0, newPriceBasis: 'retail', newPriceDate: null })).toBe(
      'Too few recent sales to judge this set. Its resale price is only an estimate.',
    );
  });
});
