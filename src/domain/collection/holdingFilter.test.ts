import { buildHolding, buildOwnedItem, buildSale, USD_EXCHANGE } from '@test/factories';

import { DEFAULT_HOLDING_FILTER, filterHoldings, listFacetValues } from './holdingFilter';
import { valueHolding } from '../portfolio/portfolio';

const sale = buildSale();
const ownValue = { cents: 100, currency: 'USD' } as const;
const holdings = [
  buildHolding(
    { id: 'castle', location: 'Loft', ownValue },
    { theme: 'Castle', status: 'retiring' },
  ),
  buildHolding({ id: 'built', condition: 'built' }, { theme: 'City', status: 'retired' }),
  buildHolding({ id: 'sold', sale }, { theme: 'City', status: 'retired' }),
  { ownedItem: buildOwnedItem({ id: 'minifig', kind: 'minifig', ownValue }), catalogItem: null },
  { ownedItem: buildOwnedItem({ id: 'sold minifig', kind: 'minifig', sale }), catalogItem: null },
].map((holding) => valueHolding(holding, USD_EXCHANGE));

test.each([
  [{}, ['castle', 'built']],
  [{ saleStatus: 'sold' }, ['sold']],
  [{ saleStatus: 'sold', kind: 'minifig' }, ['sold minifig']],
  [{ facets: { condition: 'built' } }, ['built']],
  [{ facets: { theme: 'Castle' } }, ['castle']],
  [{ facets: { status: 'retired' } }, ['built']],
  [{ facets: { location: 'Loft' } }, ['castle']],
  [{ facets: { location: '' } }, ['built']],
  [{ facets: { location: 'Loft', condition: 'built' } }, []],
  [{ caveat: 'ownValue' }, ['castle']],
  [{ caveat: 'ownValue', hasBothKinds: true }, ['castle', 'minifig']],
] as const)('filterHoldings with %j lists %j', (changes, expectedIds) => {
  const matches = filterHoldings(holdings, { ...DEFAULT_HOLDING_FILTER, ...changes }, '2027-01-08');

  expect(matches.map(({ ownedItem }) => ownedItem.id)).toEqual(expectedIds);
});

test('listFacetValues puts the most frequent value first', () => {
  expect(listFacetValues(holdings, 'theme')).toEqual(['City', 'Castle']);
});
