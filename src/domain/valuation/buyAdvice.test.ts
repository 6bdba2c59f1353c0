import fc from 'fast-check';

import { buildCatalogSet, USD_EXCHANGE } from '@test/factories';

import { getBuyAdvice, isWithinBuyLimit, roundBuyLimit } from './buyAdvice';
import { getBuyLimit, getOfferVerdict } from './verdict';
import { PRICE_TYPES } from '../catalog/catalog';
import { CURRENCIES } from '../money/money';

const cents = fc.integer({ min: 1, max: 500_000 });
const amount = cents.map((value) => value / 100);
const sets = fc
  .record({
    brickScore: fc.nat(100),
    confidence: fc.integer({ min: 25, max: 100 }),
    retailPrices: fc.record({ USD: amount, GBP: amount }, { requiredKeys: [] }),
    newPrice: amount,
    prediction24: fc.option(amount),
    usedPrediction24: fc.option(amount),
  })
  .map(buildCatalogSet);
const offerTerms = fc.record({
  priceType: fc.constantFrom(...PRICE_TYPES),
  feePercent: fc.nat(9999).map((basisPoints) => basisPoints / 100),
});

describe.each(CURRENCIES)('in %s', (currency) => {
  const exchanges = fc.integer({ min: 500_000, max: 4_500_000 }).map((rate) => ({
    currency,
    fxTable: { [currency]: { dates: ['2027-01-08'], microsPerUsd: [rate] } },
  }));

  test('the buy limit is BUY and one cent more is not', () => {
    fc.assert(
      fc.property(sets, exchanges, offerTerms, (set, exchange, terms) => {
        const limitCents = getBuyLimit(set, exchange, terms);
        const getCode = (costCents) => getOfferVerdict(set, exchange, { ...terms, costCents }).code;

        if (limitCents !== null) expect(getCode(limitCents)).toBe('BUY');
        expect(getCode((limitCents ?? 0) + 1)).not.toBe('BUY');
      }),
    );
  });

  test('an offer near the limit is BUY exactly if it is within the limit that is shown', () => {
    const offsets = fc.integer({ min: -150, max: 150 });
    fc.assert(
      fc.property(sets, exchanges, offerTerms, offsets, (set, exchange, terms, offset) => {
        const costCents = Math.max(1, (getBuyLimit(set, exchange, terms) ?? 0) + offset);

        const advice = getBuyAdvice(set, exchange, terms, costCents);

        expect(advice.code === 'BUY').toBe(isWithinBuyLimit(advice));
      }),
    );
  });

  test('an offer with a negative 2-year margin is PASS', () => {
    fc.assert(
      fc.property(sets, exchanges, offerTerms, cents, (set, exchange, terms, costCents) => {
        const { code, outlook } = getBuyAdvice(set, exchange, terms, costCents);
        fc.pre((outlook.predictedResale?.marginCents ?? 0) < 0);

        expect(code).toBe('PASS');
      }),
    );
  });
});

test.each([
  ['is rounded down', 41_299, 40_000, 41_200],
  ['keeps its cents beside a price that only they admit', 41_260, 41_230, 41_260],
  ['keeps its cents if it is small', 548, 499, 548],
])('a shown limit %s', (_description, limitCents, priceCents, expected) => {
  expect(roundBuyLimit(limitCents, priceCents)).toBe(expected);
});

test('a set without a market price shows no limit beside "Low data"', () => {
  const set = buildCatalogSet({ newPrice: null });

  const advice = getBuyAdvice(set, USD_EXCHANGE, { priceType: 'new', feePercent: 0 });

  expect(advice).toMatchObject({ code: 'LOW_DATA', buyLimitCents: null });
});
