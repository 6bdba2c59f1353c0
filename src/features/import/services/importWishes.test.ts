import { deleteWishlist } from '@/db/repositories/wishlists';
import { addOwnedItems } from '@/features/ownedItems/services/addOwnedItems';
import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem, buildSetListing } from '@test/factories';
import { importFile, readStoredData } from '@test/importActions';
import { readLines, readMixedFile, readSpreadsheet } from '@test/importFiles';
import { seedWishlists } from '@test/seedWishlists';

const WANTED_ROW = '10255-1,0,X';

function readBricksetRows(...rows) {
  return readLines('brickset', 'Number,QtyOwned,Want', ...rows);
}

async function countWishes(app) {
  return (await readStoredData(app)).wishItems.length;
}

it('does not restore a removed wish', async () => {
  const app = await createTestApp();
  const { wishlist } = await importFile(app, readBricksetRows(WANTED_ROW));
  await app.runtime.database.write((sql) => deleteWishlist(sql, wishlist.id));

  await importFile(app, readBricksetRows(WANTED_ROW));

  expect(await countWishes(app)).toBe(0);
});

it('does not restore a bought wish', async () => {
  const app = await createTestApp();
  await importFile(app, readBricksetRows(WANTED_ROW));
  await addOwnedItems(app.runtime, [buildOwnedItem()]);

  await importFile(app, readBricksetRows(WANTED_ROW));

  expect(await countWishes(app)).toBe(0);
});

it('treats an owned set as a bought wish although the ledger lacks it', async () => {
  const app = await createTestApp({
    sets: [buildSetListing(), buildSetListing({ setNumber: '10264' })],
    ownedItems: [buildOwnedItem()],
  });
  await importFile(app, readBricksetRows('10264-1,1,'));

  await importFile(app, readBricksetRows('10264-1,1,', WANTED_ROW));

  expect(await countWishes(app)).toBe(0);
});

it('deletes the wishes of a newly owned set on every list', async () => {
  const app = await createTestApp();
  await seedWishlists(app, { Birthday: [{ refId: '10255' }], Modulars: [{ refId: '10255' }] });

  await importFile(app, readBricksetRows('10255-1,1,'));

  expect(await countWishes(app)).toBe(0);
});

it('keeps the wish of a set that the file lists as owned and wanted', async () => {
  const app = await createTestApp();
  await importFile(app, readBricksetRows(WANTED_ROW));

  await importFile(app, readMixedFile());

  expect(await countWishes(app)).toBe(1);
});

it('keeps the wish of a set that the file lists as sold', async () => {
  const app = await createTestApp();
  await seedWishlists(app, { Birthday: [{ refId: '10255' }] });

  await importFile(app, readSpreadsheet('Set,Sold for,Sold on', '10255,310,2024-06-01'));

  expect(await countWishes(app)).toBe(1);
});
