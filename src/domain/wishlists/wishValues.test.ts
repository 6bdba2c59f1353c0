import { buildWish, GBP_EXCHANGE, USD_EXCHANGE } from '@test/factories';

import { sortWishes, sumWishes, valueWish } from './wishValues';

describe('valueWish', () => {
  it('gives the distance from a USD target in the display currency', () => {
    // $150 is £120, and the target of $100 is £80.
    expect(valueWish(buildWish({ newPrice: 150 }), GBP_EXCHANGE).gapCents).toBe(4000);
  });

  it('gives no distance from an estimate', () => {
    const wish = buildWish({ newPrice: 150, newPriceBasis: 'model' });

    expect(valueWish(wish, USD_EXCHANGE).gapCents).toBeNull();
  });
});

describe('sortWishes', () => {
  it('puts reached targets first and keeps the order of the rest', () => {
    const wishes = [120, 95, 110].map((newPrice) => buildWish({ newPrice }));

    expect(sortWishes(wishes, USD_EXCHANGE)).toEqual([wishes[1], wishes[0], wishes[2]]);
  });
});

describe('sumWishes', () => {
  it('sums the known prices and counts the others', () => {
    const wishes = [
      buildWish({ newPrice: 95 }),
      buildWish({ newPrice: 20, newPriceBasis: 'model' }),
      buildWish({ newPrice: null }, { targetPrice: null }),
    ];

    expect(sumWishes(wishes, USD_EXCHANGE)).toEqual({
      priceCents: 11_500,
      estimatedCount: 1,
      unpricedCount: 1,
      targetCount: 2,
      reachedCount: 1,
    });
  });
});
