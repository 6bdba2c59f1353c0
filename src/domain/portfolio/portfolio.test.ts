import { buildHolding, buildSale, GBP_EXCHANGE, USD_EXCHANGE } from '@test/factories';

import { valueHolding, valuePortfolio } from './portfolio';

const SALE = buildSale({ date: '2025-06-01' });

describe('valueHolding', () => {
  it('values sealed copies at the new price', () => {
    const holding = buildHolding({ quantity: 3, condition: 'sealed' }, { newPrice: 255.85 });

    expect(valueHolding(holding, USD_EXCHANGE).valueCents).toBe(76755);
  });

  it.each(['opened', 'built', 'incomplete'] as const)(
    'values a copy that is %s at the used price',
    (condition) => {
      const holding = buildHolding({ condition }, { usedPrice: 205.94 });

      expect(valueHolding(holding, USD_EXCHANGE).valueCents).toBe(20594);
    },
  );

  it('counts the whole value of a gift as profit', () => {
    const holding = buildHolding(
      { purchasePrice: { cents: 0, currency: 'USD' } },
      { newPrice: 250 },
    );

    expect(valueHolding(holding, USD_EXCHANGE).profitCents).toBe(25000);
  });

  it('has an unknown profit without a purchase price', () => {
    expect(
      valueHolding(buildHolding({ purchasePrice: null }), USD_EXCHANGE).profitCents,
    ).toBeNull();
  });

  it('converts a purchase at the rate of its date', () => {
    const holding = buildHolding({
      purchasePrice: { cents: 5000, currency: 'USD' },
      purchaseDate: '2021-05-01',
    });

    expect(valueHolding(holding, GBP_EXCHANGE).costCents).toBe(2500);
  });

  it('converts the proceeds of a sale at the rate of its date', () => {
    expect(valueHolding(buildHolding({ sale: SALE }), GBP_EXCHANGE).valueCents).toBe(5500);
  });

  it('realises the sale price less fees and the cost of all copies', () => {
    const holding = buildHolding({
      quantity: 2,
      purchasePrice: { cents: 5000, currency: 'USD' },
      sale: SALE,
    });

    expect(valueHolding(holding, USD_EXCHANGE).profitCents).toBe(1000);
  });
});

describe('valuePortfolio', () => {
  it('excludes sold items from the totals', () => {
    const { totals } = valuePortfolio([buildHolding({ sale: SALE })], USD_EXCHANGE);

    expect(totals).toMatchObject({ valueCents: 0, costCents: 0, setCount: 0 });
  });

  it('counts an item without a purchase price toward value only', () => {
    const { totals } = valuePortfolio(
      [buildHolding({ purchasePrice: null }, { newPrice: 250 })],
      USD_EXCHANGE,
    );

    expect(totals).toMatchObject({ valueCents: 25000, profitCents: 0, unknownCostCount: 1 });
  });

  it('does not count an item without a market price as a loss', () => {
    const { totals } = valuePortfolio([buildHolding({}, { newPrice: null })], USD_EXCHANGE);

    expect(totals).toMatchObject({ profitCents: 0, profitPercent: null, unpricedCount: 1 });
  });

  it('counts the copies that have an estimated price', () => {
    const { totals } = valuePortfolio(
      [buildHolding({ quantity: 2 }, { newPriceBasis: 'model' })],
      USD_EXCHANGE,
    );

    expect(totals.estimatedCount).toBe(2);
  });
});
