import { buildHolding, buildSale } from '@test/factories';

import { getLeaderboardScore, getTopPercent, getValueBand } from './leaderboard';

test.each([
  [1, 10_000],
  [2, 50_000],
  [3, 100_000],
  [4, 500_000],
  [5, 1_000_000],
  [6, 2_500_000],
  [7, 10_000_000],
])('value band %i starts at %i US cents', (valueBand, usdCents) => {
  expect([getValueBand(usdCents - 1), getValueBand(usdCents)]).toEqual([valueBand - 1, valueBand]);
});

describe('getLeaderboardScore', () => {
  it('counts and values unsold copies only', () => {
    const sale = buildSale();
    const holdings = [buildHolding({ quantity: 2 }, { newPrice: 250 }), buildHolding({ sale })];

    expect(getLeaderboardScore(holdings)).toEqual({ setCount: 2, valueBand: 2 });
  });

  it('caps setCount at the limit of the server', () => {
    const holdings = Array.from({ length: 101 }, () => buildHolding({ quantity: 999 }));

    expect(getLeaderboardScore(holdings).setCount).toBe(100_000);
  });
});

describe('getTopPercent', () => {
  it('rounds up', () => {
    expect(getTopPercent({ rank: 1, tiedCount: 0, entryCount: 250 })).toBe(1);
  });

  it('counts the entries that share the rank', () => {
    expect(getTopPercent({ rank: 2, tiedCount: 3, entryCount: 10 })).toBe(50);
  });

  it('is null for an entry that is tied for last', () => {
    expect(getTopPercent({ rank: 2, tiedCount: 8, entryCount: 10 })).toBeNull();
  });

  it('is null for a stored standing without tiedCount', () => {
    expect(getTopPercent({ rank: 2, entryCount: 10 })).toBeNull();
  });
});
