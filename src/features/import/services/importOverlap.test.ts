import { writeUserData } from '@/db/repositories/userData';
import { parseBackup } from '@/features/backup/backupFile';
import VERSION_1_BACKUP from '@/features/backup/fixtures/backupVersion1.json';
import { createTestApp } from '@test/createTestApp';
import { buildMinifigListing, buildOwnedItem, buildSale, buildSetListing } from '@test/factories';
import { deleteFirstRecord, importFile, readQuantities, readRecords } from '@test/importActions';
import { encodeLines, readLines, readPurchaseRows, readSpreadsheet } from '@test/importFiles';

const SAME_COPIES = { overlapAnswer: 'sameCopies' };
const MORE_COPIES = { overlapAnswer: 'moreCopies' };
const NO_PURCHASE_DETAILS = { purchasePrice: null, purchaseDate: null };

function readSetList(...rows) {
  return readLines('rebrickable', 'Set Number,Quantity', ...rows);
}

describe('the question about overlapping items', () => {
  it('is asked of a second site', async () => {
    const app = await createTestApp();
    await importFile(app, readLines('brickset', 'Number,QtyOwned', '10255-1,1'));

    const { plan } = await importFile(app, readSetList('10255-1,1'));

    expect(plan.overlappingItems).toMatchObject([{ refId: '10255' }]);
  });

  it('is asked of a set that was added in the app', async () => {
    const app = await createTestApp({ ownedItems: [buildOwnedItem()] });

    const { plan } = await importFile(app, readSetList('10255-1,1'));

    expect(plan.overlappingItems).toHaveLength(1);
  });

  it.each([
    ['Garage.csv', 1],
    ['loft (2).xlsx', 0],
  ])('names, after Loft.csv, the items of %s: %i', async (fileName, expectedCount) => {
    const app = await createTestApp();
    await importFile(app, readSpreadsheet('Set', '10255'), { fileName: 'Loft.csv' });

    const { plan } = await importFile(app, readSpreadsheet('Set', '10255'), { fileName });

    expect(plan.overlappingItems).toHaveLength(expectedCount);
  });

  it("is asked of a site's list that lacks most items of the earlier one", async () => {
    const sets = ['10255', '10264', '10270'].map((setNumber) => buildSetListing({ setNumber }));
    const app = await createTestApp({ sets });
    await importFile(app, readSetList('10255-1,1', '10264-1,1', '10270-1,1'));

    const { plan } = await importFile(app, readSetList('10255-1,1'));

    expect(plan.overlappingItems).toHaveLength(1);
  });

  it('is asked of a second order of the same set', async () => {
    const app = await createTestApp();
    await importFile(app, readPurchaseRows('10255-1,$240.00,New,2022-03-15,'));

    const { plan } = await importFile(app, readPurchaseRows('10255-1,$240.00,New,2023-01-20,'));

    expect(plan.overlappingItems).toHaveLength(1);
  });

  it("is not asked of the copies in a version 1 backup's ledger", async () => {
    const app = await createTestApp();
    const { data } = parseBackup(encodeLines(JSON.stringify(VERSION_1_BACKUP)));
    await app.runtime.database.write((sql) => writeUserData(sql, data));

    const { plan } = await importFile(app, readLines('brickset', 'Number,QtyOwned', '10255-1,2'));

    expect(plan).toMatchObject({ overlappingItems: [], addedRows: [] });
  });

  it('is asked of a collectible figure whose one-bag set is owned', async () => {
    const bag = buildSetListing({
      setNumber: '71045-2',
      seriesNumber: '71045',
      isCollectibleFigure: true,
      minifigIds: ['fig-000001'],
      minifigQuantities: [1],
    });
    const app = await createTestApp({
      sets: [bag],
      minifigs: [buildMinifigListing({ figId: 'fig-000001', bricklinkId: 'col424' })],
      ownedItems: [buildOwnedItem({ refId: '71045-2' })],
    });

    const file = readLines('brickset', 'MinifigNumber,OwnedLoose', 'col424,1');

    expect((await importFile(app, file)).plan.overlappingItems).toHaveLength(1);
  });

  it.each([
    ['sameCopies', [1]],
    ['moreCopies', [2]],
  ])('is not asked again after %s', async (overlapAnswer, expectedQuantities) => {
    const app = await createTestApp({ ownedItems: [buildOwnedItem({ condition: 'built' })] });
    await importFile(app, readSetList('10255-1,1'), { overlapAnswer });

    const { plan } = await importFile(app, readSetList('10255-1,1'), MORE_COPIES);

    expect(plan.overlappingItems).toEqual([]);
    expect(await readQuantities(app)).toEqual(expectedQuantities);
  });
});

describe('the same copies', () => {
  it('add only those beyond the owned and the sold', async () => {
    const app = await createTestApp({
      ownedItems: [buildOwnedItem(), buildOwnedItem({ sale: buildSale() })],
    });

    await importFile(app, readSetList('10255-1,5'), SAME_COPIES);

    expect(await readQuantities(app)).toEqual([1, 1, 3]);
  });

  it('do not restore a deleted copy from a renamed spreadsheet', async () => {
    const app = await createTestApp();
    await importFile(app, readSpreadsheet('Set', '10255'), { fileName: '2026.csv' });
    await deleteFirstRecord(app);

    await importFile(app, readSpreadsheet('Set', '10255'), {
      ...SAME_COPIES,
      fileName: '2027.csv',
    });

    expect(await readRecords(app)).toEqual([]);
  });

  it('do not restore a deleted copy that another site lists', async () => {
    const app = await createTestApp();
    await importFile(app, readLines('brickset', 'Number,QtyOwned', '10255-1,1'));
    await deleteFirstRecord(app);

    await importFile(app, readSetList('10255-1,1'), SAME_COPIES);

    expect(await readRecords(app)).toEqual([]);
  });

  it('fill in blank fields and overwrite none', async () => {
    const app = await createTestApp({ ownedItems: [buildOwnedItem()] });
    const file = readSpreadsheet('Set,Paid,Shelf,My value,Notes', '10255,99,Loft,120,Dented');

    await importFile(app, file, SAME_COPIES);

    expect(await readRecords(app)).toMatchObject([
      {
        purchasePrice: { cents: 5000 },
        location: 'Loft',
        ownValue: { cents: 12000 },
        notes: 'Dented',
      },
    ]);
  });

  it('give a price to the record that lacks one', async () => {
    const app = await createTestApp({
      ownedItems: [
        buildOwnedItem(),
        buildOwnedItem({ ...NO_PURCHASE_DETAILS, condition: 'built' }),
      ],
    });

    await importFile(
      app,
      readPurchaseRows('10255-1,$275.00,New,,', '10255-1,$50.00,New,,'),
      SAME_COPIES,
    );

    expect(await readRecords(app)).toMatchObject([
      { purchasePrice: { cents: 5000 } },
      { purchasePrice: { cents: 27500 } },
    ]);
  });

  it('split a record into separate purchases where their prices differ', async () => {
    const app = await createTestApp({
      ownedItems: [buildOwnedItem({ ...NO_PURCHASE_DETAILS, quantity: 3 })],
    });
    const rows = ['10255-1,$200.00,New,,', '10255-1,$275.00,New,,', '10255-1,$200.00,New,,'];

    await importFile(app, readPurchaseRows(...rows), SAME_COPIES);

    const records = await readRecords(app);
    expect(records).toMatchObject([
      { quantity: 2, purchasePrice: { cents: 20000 } },
      { quantity: 1, purchasePrice: { cents: 27500 } },
    ]);
    expect(records[1].purchaseId).not.toBe(records[0].purchaseId);
  });

  it('do not sell a copy that was bought after the sale', async () => {
    const app = await createTestApp({
      ownedItems: [buildOwnedItem({ purchaseDate: '2026-06-01' })],
    });

    await importFile(
      app,
      readSpreadsheet('Set,Sold for,Sold on', '10255,310,2024-06-01'),
      SAME_COPIES,
    );

    expect(await readRecords(app)).toMatchObject([{ sale: null }, { sale: { priceCents: 31000 } }]);
  });
});
