import {
  buildCatalogSet,
  buildOwnedItem,
  buildSale,
  type SetListing,
  USD_EXCHANGE,
} from '@test/factories';

import { sortHoldings } from './holdingList';
import type { OwnedItem } from './ownedItem';
import { type Holding, valueHolding } from '../portfolio/portfolio';

const sale = buildSale();
const context = { today: '2027-01-08' };

function buildValuedHolding(ownedItem: Partial<OwnedItem>, set: Partial<SetListing> | null = {}) {
  const catalogItem = set && buildCatalogSet(set);
  return valueHolding({ ownedItem: buildOwnedItem(ownedItem), catalogItem }, USD_EXCHANGE);
}

function listIds(holdings: Holding[]) {
  return holdings.map(({ ownedItem }) => ownedItem.id);
}

const holdings = [
  buildValuedHolding({ id: 'unlisted', refId: '99999', purchaseDate: null }, null),
  buildValuedHolding(
    { id: 'tower', purchaseDate: '2024-01-01', purchasePrice: { cents: 70000, currency: 'USD' } },
    { name: 'Éiffel Tower', newPrice: 600 },
  ),
  buildValuedHolding({ id: 'zoo', purchaseDate: '2026-01-01' }, { name: 'Zoo', newPrice: 60 }),
  buildValuedHolding({ id: 'fort', purchaseDate: '2025-01-01' }, { name: 'fort', newPrice: 300 }),
];

describe('sortHoldings', () => {
  it.each([
    ['value', 'descending', ['tower', 'fort', 'zoo', 'unlisted']],
    ['value', 'ascending', ['zoo', 'fort', 'tower', 'unlisted']],
    ['gain', 'descending', ['fort', 'zoo', 'tower', 'unlisted']],
    ['yearlyReturn', 'ascending', ['tower', 'zoo', 'fort', 'unlisted']],
    ['name', 'ascending', ['tower', 'fort', 'zoo', 'unlisted']],
    ['date', 'descending', ['zoo', 'fort', 'tower', 'unlisted']],
  ] as const)('sorts by %s, %s, with unknown values last', (key, direction, expectedIds) => {
    expect(listIds(sortHoldings(holdings, { key, direction }, context))).toEqual(expectedIds);
  });

  it('sorts a sold item by its sale date', () => {
    const sales = [
      buildValuedHolding({ id: 'later', purchaseDate: '2020-01-01', sale }),
      buildValuedHolding({ id: 'earlier', sale: { ...sale, date: '2026-12-01' } }),
    ];

    const sorted = sortHoldings(sales, { key: 'date', direction: 'ascending' }, context);

    expect(listIds(sorted)).toEqual(['earlier', 'later']);
  });
});
