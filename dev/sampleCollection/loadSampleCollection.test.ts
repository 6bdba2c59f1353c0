import { listOwnedItems } from '@/db/repositories/ownedItems';
import { listWishItems, listWishlists } from '@/db/repositories/wishlists';
import { createTestApp } from '@test/createTestApp';
import { buildSetListing } from '@test/factories';

import { loadSampleCollection } from './loadSampleCollection';

test('only items in the catalog are added', async () => {
  const { runtime } = await createTestApp({ sets: [buildSetListing({ setNumber: '10255' })] });

  await loadSampleCollection(runtime);

  expect(await runtime.database.read(listOwnedItems)).toMatchObject([{ refId: '10255' }]);
});

test('one target lies above the current price', async () => {
  const sets = [buildSetListing({ setNumber: '10297', newPrice: 215 })];
  const { runtime } = await createTestApp({ sets });

  await loadSampleCollection(runtime);

  const wishItems = await runtime.database.read(listWishItems);
  expect(wishItems).toMatchObject([{ targetPrice: { cents: 22600, currency: 'USD' } }]);
});

test('a second load adds no wishlist', async () => {
  const { runtime } = await createTestApp({ sets: [buildSetListing()] });
  await loadSampleCollection(runtime);

  await loadSampleCollection(runtime);

  expect(await runtime.database.read(listWishlists)).toHaveLength(2);
});
