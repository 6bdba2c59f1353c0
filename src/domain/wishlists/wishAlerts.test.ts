import { buildWish, USD_EXCHANGE } from '@test/factories';

import { applyDismissals, evaluateAlerts, listActiveAlerts } from './wishAlerts';

const context = { fxTable: USD_EXCHANGE.fxTable, today: '2027-01-08' };

describe('a target alert', () => {
  it.each([
    { newPrice: 99.99, expectedCount: 1 },
    { newPrice: 100, expectedCount: 1 },
    { newPrice: 100.01, expectedCount: 0 },
  ])(
    'fires $expectedCount alerts at $newPrice for a target of 100',
    ({ newPrice, expectedCount }) => {
      const { newAlerts } = evaluateAlerts([buildWish({ newPrice })], context);

      expect(newAlerts).toHaveLength(expectedCount);
    },
  );

  it('compares a target on the used price with the used price', () => {
    const wish = buildWish({ newPrice: 150, usedPrice: 90 }, { priceType: 'used' });

    expect(evaluateAlerts([wish], context).newAlerts).toMatchObject([{ price: { cents: 9000 } }]);
  });

  it.each([
    { newPrice: 125, expectedCount: 1 },
    { newPrice: 126, expectedCount: 0 },
  ])(
    'converts USD $newPrice at the latest rate for a target of GBP 100',
    ({ newPrice, expectedCount }) => {
      const wish = buildWish({ newPrice }, { targetPrice: { cents: 10_000, currency: 'GBP' } });

      expect(evaluateAlerts([wish], context).newAlerts).toHaveLength(expectedCount);
    },
  );

  it.each([
    ['a model estimate', buildWish({ newPrice: 95, newPriceBasis: 'model' })],
    ['a retail estimate', buildWish({ newPriceBasis: 'retail', retailPrices: { USD: 95 } })],
    ['a price of 31 days ago', buildWish({ newPrice: 95, newPriceDate: '2026-12-08' })],
    ['a missing price', buildWish({ newPrice: null })],
    ['a missing target', buildWish({ newPrice: 95 }, { targetPrice: null })],
    [
      'a missing rate',
      buildWish({ newPrice: 1 }, { targetPrice: { cents: 900, currency: 'ILS' } }),
    ],
    ['an item that the catalog lacks', { ...buildWish({}), catalogItem: null }],
  ])('does not fire on %s', (_description, wish) => {
    expect(evaluateAlerts([wish], context)).toEqual({ newAlerts: [], changedItems: [] });
  });

  it('fires on a price of 30 days ago', () => {
    const wish = buildWish({ newPrice: 95, newPriceDate: '2026-12-09' });

    expect(evaluateAlerts([wish], context).newAlerts).toHaveLength(1);
  });

  it('stays dismissed while the price is at or below the target', () => {
    const wish = buildWish({ newPrice: 80 }, { alerted: true, isAlertDismissed: true });

    expect(evaluateAlerts([wish], context)).toEqual({ newAlerts: [], changedItems: [] });
  });

  it('re-arms at a market price above the target', () => {
    const wish = buildWish({ newPrice: 100.01 }, { alerted: true, isAlertDismissed: true });

    expect(evaluateAlerts([wish], context).changedItems).toMatchObject([
      { alerted: false, isAlertDismissed: false },
    ]);
  });

  it('does not re-arm on an estimate', () => {
    const wish = buildWish({ newPrice: 150, newPriceBasis: 'model' }, { alerted: true });

    expect(evaluateAlerts([wish], context).changedItems).toEqual([]);
  });

  it('fires one alert for an item on two lists, and marks both records', () => {
    const wishes = ['A', 'B'].map((wishlistId) => buildWish({ newPrice: 95 }, { wishlistId }));

    const { newAlerts, changedItems } = evaluateAlerts(wishes, context);

    expect(newAlerts).toHaveLength(1);
    expect(changedItems).toMatchObject([{ alerted: true }, { alerted: true }]);
  });
});

describe('a retirement alert', () => {
  it('fires once for a set on two lists, and marks both records', () => {
    const wishes = ['A', 'B'].map((wishlistId) =>
      buildWish({ status: 'retiring' }, { wishlistId }),
    );

    const { newAlerts, changedItems } = evaluateAlerts(wishes, context);

    expect(newAlerts).toMatchObject([{ reason: 'retirement' }]);
    expect(changedItems).toMatchObject([
      { retirementAlert: 'fired' },
      { retirementAlert: 'fired' },
    ]);
  });

  it.each(['upcoming', 'available', 'retired'] as const)(
    'does not fire for a set that is %s',
    (status) => {
      expect(evaluateAlerts([buildWish({ status })], context).newAlerts).toEqual([]);
    },
  );

  it.each(['fired', 'dismissed'] as const)(
    'does not fire for a second list once it is %s',
    (retirementAlert) => {
      const wishes = [
        buildWish({ status: 'retiring' }),
        buildWish({ status: 'retiring' }, { retirementAlert }),
      ];

      expect(evaluateAlerts(wishes, context).newAlerts).toEqual([]);
    },
  );

  it('re-arms when the retirement is postponed', () => {
    const wish = buildWish({ status: 'available' }, { retirementAlert: 'dismissed' });

    expect(evaluateAlerts([wish], context).changedItems).toMatchObject([
      { retirementAlert: 'armed' },
    ]);
  });
});

describe('listActiveAlerts', () => {
  it.each([
    { newPrice: 95, alerted: true, expectedCount: 1 },
    { newPrice: 105, alerted: true, expectedCount: 0 },
    { newPrice: 95, alerted: false, expectedCount: 1 },
  ])(
    'lists $expectedCount at $newPrice if alerted is $alerted',
    ({ newPrice, alerted, expectedCount }) => {
      const wish = buildWish({ newPrice }, { alerted });

      expect(listActiveAlerts([wish], context)).toHaveLength(expectedCount);
    },
  );

  it.each([
    [10_000, 12_000],
    [12_000, 10_000],
  ])('names the lower of the reached targets %i and %i', (firstCents, secondCents) => {
    const wishes = [firstCents, secondCents].map((cents) =>
      buildWish({ newPrice: 95 }, { targetPrice: { cents, currency: 'USD' } }),
    );

    expect(listActiveAlerts(wishes, context)).toMatchObject([{ target: { cents: 10_000 } }]);
  });

  it('puts the largest discount first, and retirements last', () => {
    const wishes = [
      buildWish({ status: 'retiring' }, { refId: '1' }),
      buildWish({ newPrice: 95 }, { refId: '2' }),
      buildWish({ newPrice: 70 }, { refId: '3' }),
    ];

    expect(listActiveAlerts(wishes, context).map(({ key }) => key)).toEqual([
      'set:3:new',
      'set:2:new',
      'set:1',
    ]);
  });

  it('sorts retirements by exitDate', () => {
    const wishes = [
      buildWish({ status: 'retiring', exitDate: '2027-06-30' }, { refId: '1' }),
      buildWish({ status: 'retiring', exitDate: '2027-02-28' }, { refId: '2' }),
    ];

    expect(listActiveAlerts(wishes, context).map(({ key }) => key)).toEqual(['set:2', 'set:1']);
  });
});

describe('applyDismissals', () => {
  const wish = buildWish({ newPrice: 95, status: 'retiring' });
  const alerts = listActiveAlerts([wish], context);

  it("leaves the item's other alert", () => {
    expect(applyDismissals([wish.wishItem], alerts.slice(0, 1))).toMatchObject([
      { alerted: true, isAlertDismissed: true, retirementAlert: 'armed' },
    ]);
  });

  it('dismisses both alerts of one item', () => {
    expect(applyDismissals([wish.wishItem], alerts)).toMatchObject([
      { isAlertDismissed: true, retirementAlert: 'dismissed' },
    ]);
  });
});
