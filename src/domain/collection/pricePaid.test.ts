import { buildHolding, buildMinifig, USD_EXCHANGE } from '@test/factories';

import { getRetailAmount, listUnpricedPurchases } from './pricePaid';
import { valueHolding } from '../portfolio/portfolio';

test('a figure has no retail amount', () => {
  expect(getRetailAmount(buildMinifig(), USD_EXCHANGE)).toBeNull();
});

describe('listUnpricedPurchases', () => {
  function listPurchases(holdings) {
    return listUnpricedPurchases(holdings.map((holding) => valueHolding(holding, USD_EXCHANGE)));
  }

  it('puts the most valuable first', () => {
    const purchases = listPurchases([
      buildHolding({ id: 'low', purchasePrice: null }, { newPrice: 10 }),
      buildHolding({ id: 'high', purchasePrice: null }, { newPrice: 500 }),
    ]);

    expect(purchases.map(({ ownedItem }) => ownedItem.id)).toEqual(['high', 'low']);
  });

  it('excludes a gift', () => {
    expect(listPurchases([buildHolding({ purchasePrice: { cents: 0, currency: 'USD' } })])).toEqual(
      [],
    );
  });

  it('lists the parts of a split record once', () => {
    const parts = [2, 1].map((quantity) =>
      buildHolding({ purchaseId: 'a', quantity, purchasePrice: null }),
    );

    expect(listPurchases(parts)).toMatchObject([{ copyCount: 3, isRepeated: false }]);
  });

  it('marks a purchase of an item that was bought twice', () => {
    expect(listPurchases([buildHolding(), buildHolding({ purchasePrice: null })])).toMatchObject([
      { isRepeated: true },
    ]);
  });
});
