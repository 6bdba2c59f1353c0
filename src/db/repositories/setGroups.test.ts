import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem, buildSetListing, type SetListing } from '@test/factories';
import { buildSeriesCatalog } from '@test/seriesFixtures';

import { listGroupSets, listSetGroups, readOwnedGroupCounts } from './setGroups';

it.each<Partial<SetListing>>([
  { category: 'book' },
  { category: 'gear' },
  { category: 'bundle' },
  { category: 'placeholder' },
  { category: 'collectible', collectibleKind: 'randomPack' },
  { isWithdrawn: true },
  { status: 'upcoming' },
])("excludes an owned set with %j from its theme's completion", async (overrides) => {
  const { connection } = await createTestApp({
    sets: [buildSetListing(), buildSetListing({ setNumber: '5005', ...overrides })],
    ownedItems: [buildOwnedItem({ quantity: 2 }), buildOwnedItem({ refId: '5005' })],
  });

  expect(await listSetGroups(connection, 'theme')).toMatchObject([{ totalCount: 1 }]);
  expect(await readOwnedGroupCounts(connection, 'theme')).toEqual(new Map([['Icons', 1]]));
});

it("lists a series' bags in the order of their numbers", async () => {
  const { connection } = await createTestApp(buildSeriesCatalog());

  const sets = await listGroupSets(connection, 'series', '71045');

  expect(sets.map(({ figId }) => figId)).toEqual(
    [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12].map((variant) => `fig-${variant}`),
  );
});
