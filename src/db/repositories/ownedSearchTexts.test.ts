import { getSearchTerms, matchesSearchTerms } from '@/domain/search/searchText';
import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem, buildSetListing } from '@test/factories';

import { readOwnedSearchTexts } from './ownedSearchTexts';

it.each([
  ['name, ignoring accents and word order', 'CORNER cafe', ['listed']],
  ['theme', 'icons', ['listed']],
  ['notes', 'attic', ['unlisted']],
  ['number, even if the catalog lacks it', '99999-1', ['unlisted']],
  ['number, even if it is withdrawn', '42113', ['withdrawn']],
  ['name, even if it is withdrawn', 'osprey', ['withdrawn']],
])('finds an item by its %s', async (_title, query, expectedIds) => {
  const { connection } = await createTestApp({
    sets: [
      buildSetListing({ name: 'Café Corner' }),
      buildSetListing({ setNumber: '42113', name: 'Osprey', theme: 'Technic', isWithdrawn: true }),
    ],
    ownedItems: [
      buildOwnedItem({ id: 'listed' }),
      buildOwnedItem({ id: 'withdrawn', refId: '42113' }),
      buildOwnedItem({ id: 'unlisted', refId: '99999', notes: 'In the Attic' }),
    ],
  });

  const matches = [...(await readOwnedSearchTexts(connection))].filter(([, searchText]) =>
    matchesSearchTerms(searchText, getSearchTerms(query)),
  );

  expect(matches.map(([id]) => id)).toEqual(expectedIds);
});
