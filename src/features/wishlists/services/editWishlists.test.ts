import { listWishItems, listWishlists } from '@/db/repositories/wishlists';
import { createTestApp, type TestApp } from '@test/createTestApp';
import { seedWishlists } from '@test/seedWishlists';

import { createWishlist, moveWishlist, removeWishlist } from './editWishlists';

async function createAppWithLists() {
  const app = await createTestApp();
  await seedWishlists(app, { A: [{}], B: [{}], C: [] });
  return app;
}

async function listNames({ runtime }: TestApp) {
  return (await runtime.database.read(listWishlists)).map(({ name }) => name);
}

test('createWishlist adds the list last', async () => {
  const app = await createAppWithLists();

  await createWishlist(app.runtime, 'Advent');

  expect(await listNames(app)).toEqual(['A', 'B', 'C', 'Advent']);
});

test.each([
  { id: 'A', index: 1, expectedNames: ['B', 'A', 'C'] },
  { id: 'C', index: 0, expectedNames: ['C', 'A', 'B'] },
])('moveWishlist puts $id at index $index', async ({ id, index, expectedNames }) => {
  const app = await createAppWithLists();

  await moveWishlist(app.runtime, { id, index });

  expect(await listNames(app)).toEqual(expectedNames);
});

test("removeWishlist deletes only that list's items", async () => {
  const { runtime } = await createAppWithLists();

  await removeWishlist(runtime, 'A');

  expect(await runtime.database.read(listWishItems)).toMatchObject([{ wishlistId: 'B' }]);
});
