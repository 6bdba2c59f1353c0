import { listWishItems } from '@/db/repositories/wishlists';
import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem } from '@test/factories';
import { seedWishlists } from '@test/seedWishlists';

import { addShelfSets } from './editShelf';

test('addShelfSets removes the wishes of its sets, and resolves to them for Undo', async () => {
  const app = await createTestApp();
  const wishItems = await seedWishlists(app, { A: [{}], B: [{}, { refId: '75192' }] });

  const fulfilledItems = await addShelfSets(app.runtime, [
    buildOwnedItem(),
    buildOwnedItem({ refId: '75192' }),
  ]);

  expect(fulfilledItems).toEqual(wishItems);
  expect(await app.runtime.database.read(listWishItems)).toEqual([]);
});
