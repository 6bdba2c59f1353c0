import { buildWish, buildWishItem, USD_EXCHANGE } from '@test/factories';

import { evaluateAlerts, listActiveAlerts } from './wishTargets';

const { fxTable } = USD_EXCHANGE;

describe('evaluateAlerts', () => {
  it.each([
    { newPrice: 99.99, expectedCount: 1 },
    { newPrice: 100, expectedCount: 1 },
    { newPrice: 100.01, expectedCount: 0 },
  ])(
    'fires $expectedCount alerts at $newPrice for a target of 100',
    ({ newPrice, expectedCount }) => {
      const { newAlerts } = evaluateAlerts([buildWish({ newPrice })], fxTable);

      expect(newAlerts).toHaveLength(expectedCount);
    },
  );

  it('compares a target on the used price with the used price', () => {
    const wish = buildWish({ newPrice: 150, usedPrice: 90 }, { priceType: 'used' });

    expect(evaluateAlerts([wish], fxTable).newAlerts).toMatchObject([{ price: { cents: 9000 } }]);
  });

  it.each([
    { newPrice: 125, expectedCount: 1 },
    { newPrice: 126, expectedCount: 0 },
  ])(
    'converts USD $newPrice at the latest rate for a target of GBP 100',
    ({ newPrice, expectedCount }) => {
      const wish = buildWish({ newPrice }, { targetPrice: { cents: 10_000, currency: 'GBP' } });

      expect(evaluateAlerts([wish], fxTable).newAlerts).toHaveLength(expectedCount);
    },
  );

  it.each([
    ['a model estimate', buildWish({ newPrice: 95, newPriceBasis: 'model' })],
    ['a retail estimate', buildWish({ newPriceBasis: 'retail', retailPrices: { USD: 95 } })],
    ['a missing price', buildWish({ newPrice: null })],
    ['a missing target', buildWish({ newPrice: 95 }, { targetPrice: null })],
    [
      'a missing rate',
      buildWish({ newPrice: 1 }, { targetPrice: { cents: 900, currency: 'ILS' } }),
    ],
    ['an item that the catalog lacks', { wishItem: buildWishItem(), catalogItem: null }],
  ])('does not fire on %s', (_description, wish) => {
    expect(evaluateAlerts([wish], fxTable)).toEqual({ newAlerts: [], changedItems: [] });
  });

  it('re-arms at a market price above the target', () => {
    const wish = buildWish({ newPrice: 100.01 }, { alerted: true });

    expect(evaluateAlerts([wish], fxTable).changedItems).toMatchObject([{ alerted: false }]);
  });

  it('does not re-arm on an estimate', () => {
    const wish = buildWish({ newPrice: 150, newPriceBasis: 'model' }, { alerted: true });

    expect(evaluateAlerts([wish], fxTable).changedItems).toEqual([]);
  });

  it('fires one alert for an item on two lists, and marks both records', () => {
    const wishes = ['A', 'B'].map((wishlistId) => buildWish({ newPrice: 95 }, { wishlistId }));

    const { newAlerts, changedItems } = evaluateAlerts(wishes, fxTable);

    expect(newAlerts).toHaveLength(1);
    expect(changedItems).toMatchObject([{ alerted: true }, { alerted: true }]);
  });
});

describe('listActiveAlerts', () => {
  it.each([
    { newPrice: 95, alerted: true, expectedCount: 1 },
    { newPrice: 105, alerted: true, expectedCount: 0 },
    { newPrice: 95, alerted: false, expectedCount: 0 },
  ])(
    'lists $expectedCount at $newPrice if alerted is $alerted',
    ({ newPrice, alerted, expectedCount }) => {
      const wish = buildWish({ newPrice }, { alerted });

      expect(listActiveAlerts([wish], fxTable)).toHaveLength(expectedCount);
    },
  );
});
