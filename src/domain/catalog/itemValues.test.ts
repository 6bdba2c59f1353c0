import { buildHolding, USD_EXCHANGE } from '@test/factories';

import { rankItemsByValue } from './itemValues';
import { valueHolding } from '../portfolio/portfolio';

function buildValuedHolding(listing, ownedItem = {}) {
  return valueHolding(buildHolding(ownedItem, listing), USD_EXCHANGE);
}

test('copies of one set in several conditions rank by their total', () => {
  const holdings = [
    buildValuedHolding({ setNumber: '1', newPrice: 400 }),
    buildValuedHolding({ setNumber: '2', newPrice: 250 }),
    buildValuedHolding({ setNumber: '2', usedPrice: 100 }, { condition: 'built', quantity: 2 }),
  ];

  expect(rankItemsByValue(holdings)).toMatchObject([
    { item: { refId: '2' }, quantity: 3, valueCents: 45_000 },
    { item: { refId: '1' }, quantity: 1, valueCents: 40_000 },
  ]);
});

test('an item without a price is excluded', () => {
  expect(rankItemsByValue([buildValuedHolding({ newPrice: null })])).toEqual([]);
});
