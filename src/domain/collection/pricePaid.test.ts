import { buildHolding, buildMinifig, GBP_EXCHANGE, USD_EXCHANGE } from '@test/factories';

import {
  applyPricesPaid,
  getRetailAmount,
  listHoldingsWithoutPricePaid,
  listRetailPricesPaid,
} from './pricePaid';
import { valueHolding } from '../portfolio/portfolio';

test('a figure has no retail amount', () => {
  expect(getRetailAmount(buildMinifig(), USD_EXCHANGE)).toBeNull();
});

describe('listHoldingsWithoutPricePaid', () => {
  function listIds(holdings) {
    const valuedHoldings = holdings.map((holding) => valueHolding(holding, USD_EXCHANGE));
    return listHoldingsWithoutPricePaid(valuedHoldings).map(({ ownedItem }) => ownedItem.id);
  }

  it('puts the most valuable first', () => {
    const holdings = [
      buildHolding({ id: 'low', purchasePrice: null }, { newPrice: 10 }),
      buildHolding({ id: 'high', purchasePrice: null }, { newPrice: 500 }),
    ];

    expect(listIds(holdings)).toEqual(['high', 'low']);
  });

  it('leaves out a gift', () => {
    expect(listIds([buildHolding({ purchasePrice: { cents: 0, currency: 'USD' } })])).toEqual([]);
  });
});

describe('listRetailPricesPaid', () => {
  it('gives the retail price in the currency of the exchange', () => {
    const holding = buildHolding(
      { id: 'a', purchasePrice: null },
      { retailPrices: { GBP: 94.99 } },
    );

    expect(listRetailPricesPaid([holding], GBP_EXCHANGE)).toEqual([
      { id: 'a', purchasePrice: { cents: 9499, currency: 'GBP' } },
    ]);
  });

  it.each([
    ['with a price paid', buildHolding()],
    ['without a retail price', buildHolding({ purchasePrice: null }, { retailPrices: {} })],
  ])('leaves out a set %s', (_description, holding) => {
    expect(listRetailPricesPaid([holding], USD_EXCHANGE)).toEqual([]);
  });
});

test('applyPricesPaid changes only the holding with the same id', () => {
  const holdings = ['a', 'b'].map((id) => buildHolding({ id, purchasePrice: null }));
  const purchasePrice = { cents: 2500, currency: 'USD' } as const;

  const pricedHoldings = applyPricesPaid(holdings, [{ id: 'b', purchasePrice }]);

  expect(pricedHoldings.map(({ ownedItem }) => ownedItem.purchasePrice)).toEqual([
    null,
    purchasePrice,
  ]);
});
