import { buildHolding, USD_EXCHANGE } from '@test/factories';

import { allocateValue, getRealisedProfit, rankPerformances } from './insights';
import { type ValuedHolding, valueHolding } from './portfolio';
import type { OwnedItem } from '../collection/ownedItem';

/** One sealed copy per price, each of its own set and bought for $50. */
function buildHoldings(newPrices: (number | null)[], ownedItem: Partial<OwnedItem> = {}) {
  return newPrices.map((newPrice, index) =>
    valueHolding(buildHolding(ownedItem, { setNumber: `set${index}`, newPrice }), USD_EXCHANGE),
  );
}

function buildSoldHolding(date: string, priceCents: number, ownedItem: Partial<OwnedItem> = {}) {
  const sale = { priceCents, feesCents: 100, currency: 'USD', date } as const;
  return valueHolding(buildHolding({ sale, ...ownedItem }), USD_EXCHANGE);
}

describe('allocateValue', () => {
  const allocateBySet = (newPrices: (number | null)[]) =>
    allocateValue(buildHoldings(newPrices), ({ ownedItem }) => ownedItem.refId, 3);

  it('merges the smallest groups and preserves the total', () => {
    expect(allocateBySet([5.01, 59.99, 10.02, 24.98])).toEqual([
      { key: 'set1', valueCents: 5999, percent: 60 },
      { key: 'set3', valueCents: 2498, percent: 25 },
      { key: null, valueCents: 1503, percent: 15 },
    ]);
  });

  it('rounds three equal shares to a sum of 100', () => {
    expect(allocateBySet([10, 10, 10]).map(({ percent }) => percent)).toEqual([33.4, 33.3, 33.3]);
  });

  it('creates no slice for an unpriced item', () => {
    expect(allocateBySet([null, 10])).toEqual([{ key: 'set1', valueCents: 1000, percent: 100 }]);
  });
});

describe('rankPerformances', () => {
  function rankPercents(holdings: ValuedHolding[]) {
    const { best, worst } = rankPerformances(holdings, 2);
    return [best, worst].map((performances) =>
      performances.map(({ profitPercent }) => profitPercent),
    );
  }

  it('lists each end of the ranking, the most extreme first', () => {
    expect(rankPercents(buildHoldings([60, 25, 100, 45, 75]))).toEqual([
      [100, 50],
      [-50, -10],
    ]);
  });

  it('never lists a loss among the best, or a holding twice', () => {
    expect(rankPercents(buildHoldings([75, 45]))).toEqual([[50], [-10]]);
  });

  it('never lists a gain among the weakest', () => {
    expect(rankPercents(buildHoldings([60, 75, 100]))).toEqual([[100, 50], []]);
  });

  it('merges the records of one item and condition', () => {
    const costlierCopy = buildHoldings([150], {
      purchasePrice: { cents: 15_000, currency: 'USD' },
    });

    expect(rankPercents([...buildHoldings([150]), ...costlierCopy])).toEqual([[50], []]);
  });

  it('excludes an item without a price paid', () => {
    expect(rankPercents(buildHoldings([75], { purchasePrice: null }))).toEqual([[], []]);
  });
});

describe('getRealisedProfit', () => {
  it('sums the profit after fees by year of sale, newest first', () => {
    const holdings = [
      buildSoldHolding('2026-07-01', 6001),
      buildSoldHolding('2026-12-31', 7002),
      buildSoldHolding('2027-01-01', 4000),
      ...buildHoldings([999]),
    ];

    expect(getRealisedProfit(holdings)).toMatchObject({
      years: [
        { year: '2027', profitCents: -1100 },
        { year: '2026', profitCents: 2803 },
      ],
      totals: { profitCents: 1703 },
    });
  });

  it('counts a sale without a price paid, and excludes it from the profit', () => {
    const holdings = [buildSoldHolding('2026-07-01', 6000, { purchasePrice: null })];

    expect(getRealisedProfit(holdings)).toMatchObject({
      years: [],
      totals: { unknownCostCount: 1 },
    });
  });
});
