import { buildWish, GBP_EXCHANGE, USD_EXCHANGE } from '@test/factories';

import { sortWishes, sumWishes, valueWish } from './wishValues';

const TODAY = '2027-01-08';

function buildValuedWish(...overrides: Parameters<typeof buildWish>) {
  return valueWish(buildWish(...overrides), USD_EXCHANGE, TODAY);
}

describe('valueWish', () => {
  it('gives the distance from a USD target in the display currency', () => {
    // $150 is £120, and the target of $100 is £80.
    expect(valueWish(buildWish({ newPrice: 150 }), GBP_EXCHANGE, TODAY).gapCents).toBe(4000);
  });

  it('gives the target of 100 over the price as the progress', () => {
    expect(buildValuedWish({ newPrice: 125 }).progress).toBe(0.8);
  });

  it('gives no distance from an estimate', () => {
    expect(buildValuedWish({ newPrice: 150, newPriceBasis: 'model' }).gapCents).toBeNull();
  });

  it('does not count an outdated price as reaching the target', () => {
    expect(buildValuedWish({ newPrice: 95, newPriceDate: '2025-02-22' }).isReached).toBe(false);
  });
});

describe('sortWishes', () => {
  it('puts the smallest relative distance first', () => {
    const twentyPercentAway = buildValuedWish({ newPrice: 125 });
    const tenPercentAway = buildValuedWish(
      { newPrice: 1000 },
      { targetPrice: { cents: 90_000, currency: 'USD' } },
    );
    const reached = buildValuedWish({ newPrice: 95 });

    expect(sortWishes([twentyPercentAway, tenPercentAway, reached])).toEqual([
      reached,
      tenPercentAway,
      twentyPercentAway,
    ]);
  });

  it('ends with targets without a live price, then items without a target', () => {
    const untargeted = buildValuedWish({}, { targetPrice: null });
    const unpriced = buildValuedWish({ newPrice: null });
    const live = buildValuedWish({ newPrice: 900 });

    expect(sortWishes([untargeted, unpriced, live])).toEqual([live, unpriced, untargeted]);
  });
});

test('sumWishes splits the total by price status', () => {
  const wishes = [
    buildValuedWish({ newPrice: 95 }),
    buildValuedWish({ newPrice: 40, newPriceDate: '2025-02-22' }),
    buildValuedWish({ newPrice: 20, newPriceBasis: 'model' }),
    buildValuedWish({ newPrice: null }),
  ];

  expect(sumWishes(wishes)).toEqual({
    priceCents: 15_500,
    reachedCount: 1,
    subtotals: [
      { priceStatus: 'live', itemCount: 1, priceCents: 9500 },
      { priceStatus: 'outdated', itemCount: 1, priceCents: 4000 },
      { priceStatus: 'estimated', itemCount: 1, priceCents: 2000 },
      { priceStatus: 'unpriced', itemCount: 1, priceCents: 0 },
    ],
  });
});
