import { createTestApp } from '@test/createTestApp';
import { buildSale } from '@test/factories';
import {
  deleteFirstRecord,
  editFirstRecord,
  importFile,
  readQuantities,
  readRecords,
  readStoredData,
} from '@test/importActions';
import { readLines, readMixedFile, readPurchaseRows, readSpreadsheet } from '@test/importFiles';

const SEALED_COPY = '10255-1,,New,,';
const SALE_HEADER = 'Set,Qty,Qty sold,Total sale price,Sold on';

describe('a second import', () => {
  it('changes nothing for the same file, whatever the answers', async () => {
    const app = await createTestApp();
    await importFile(app, readMixedFile(), { unstatedCondition: 'built' });
    const dataBefore = await readStoredData(app);

    await importFile(app, readMixedFile(), { unstatedCondition: 'sealed' });

    expect(await readStoredData(app)).toEqual(dataBefore);
  });

  it('adds only the copies beyond those imported before', async () => {
    const app = await createTestApp();
    await importFile(app, readLines('rebrickable', 'Set Number,Quantity', '10255-1,2'));

    await importFile(app, readLines('rebrickable', 'Set Number,Quantity', '10255-1,5'));

    expect(await readQuantities(app)).toEqual([5]);
  });

  it('finds the new copy when the export lists it first', async () => {
    const app = await createTestApp();
    await importFile(app, readPurchaseRows('10255-1,$200.00,New,,'));

    await importFile(app, readPurchaseRows('10255-1,$275.00,New,,', '10255-1,$200.00,New,,'));

    expect((await readStoredData(app)).ownedItems).toMatchObject([
      { quantity: 1, purchasePrice: { cents: 20000 } },
      { quantity: 1, purchasePrice: { cents: 27500 } },
    ]);
  });

  it('does not restore a copy that was sold since', async () => {
    const app = await createTestApp();
    await importFile(app, readPurchaseRows(SEALED_COPY));
    await editFirstRecord(app, { sale: buildSale() });

    await importFile(app, readPurchaseRows(SEALED_COPY));

    expect(await readQuantities(app)).toEqual([1]);
  });

  it('adds the same copies again for a separate list', async () => {
    const app = await createTestApp();
    await importFile(app, readPurchaseRows(SEALED_COPY));

    await importFile(app, readPurchaseRows(SEALED_COPY), { isSeparateList: true });

    expect(await readQuantities(app)).toEqual([2]);
  });

  it('does not restore a copy that was deleted since', async () => {
    const app = await createTestApp();
    await importFile(app, readPurchaseRows(SEALED_COPY));
    await deleteFirstRecord(app);

    await importFile(app, readPurchaseRows('10255-1,$200.00,New,,'));

    expect(await readRecords(app)).toEqual([]);
  });

  it('adds a copy that was bought after the imported one was sold', async () => {
    const app = await createTestApp();
    await importFile(app, readPurchaseRows('10255-1,,New,2020-01-01,'));
    await editFirstRecord(app, { sale: buildSale({ date: '2024-01-01' }) });

    await importFile(app, readPurchaseRows('10255-1,,New,2025-01-01,'));

    expect(await readRecords(app)).toMatchObject([{}, { purchaseDate: '2025-01-01', sale: null }]);
  });

  it('fills in the price, date and condition that the first file lacked', async () => {
    const app = await createTestApp();
    await importFile(app, readLines('brickeconomy', 'Number,Owned', '10255-1,1'));

    await importFile(app, readPurchaseRows('10255-1,$240.00,New,2022-05-20,'));

    expect(await readRecords(app)).toMatchObject([
      {
        quantity: 1,
        purchasePrice: { cents: 24000 },
        purchaseDate: '2022-05-20',
        condition: 'sealed',
      },
    ]);
  });

  it('keeps a condition that the user has corrected', async () => {
    const app = await createTestApp();
    await importFile(app, readLines('brickeconomy', 'Number,Owned', '10255-1,1'));
    await editFirstRecord(app, { condition: 'incomplete' });

    await importFile(app, readPurchaseRows(SEALED_COPY));

    expect(await readRecords(app)).toMatchObject([{ condition: 'incomplete' }]);
  });

  it('does not refill a note that the user has cleared', async () => {
    const app = await createTestApp();
    await importFile(app, readPurchaseRows('10255-1,,New,,Dented'));
    await editFirstRecord(app, { notes: '' });

    await importFile(app, readPurchaseRows('10255-1,,New,,Dented'));

    expect(await readRecords(app)).toMatchObject([{ notes: '' }]);
  });
});

describe('a row that was marked sold since the last import', () => {
  async function importVersions(...rows) {
    const app = await createTestApp();
    for (const row of rows) await importFile(app, readSpreadsheet(SALE_HEADER, row));
    return app;
  }

  it('records the sale on the owned copy', async () => {
    const app = await importVersions('10255,1,,,', '10255,1,1,310,2024-06-01');

    expect(await readRecords(app)).toMatchObject([
      { sale: { priceCents: 31000, date: '2024-06-01' } },
    ]);
  });

  it('splits a partly sold record into parts of one purchase', async () => {
    const records = await readRecords(
      await importVersions('10255,3,,,', '10255,3,1,310,2024-06-01'),
    );

    expect(records).toMatchObject([
      { quantity: 2, sale: null },
      { quantity: 1, sale: { priceCents: 31000 }, purchaseId: records[0].purchaseId },
    ]);
  });

  it('divides the sale price between the known and the new copies', async () => {
    const app = await importVersions('10255,1,,,', '10255,3,3,100,2024-06-01');

    expect(await readRecords(app)).toMatchObject([
      { quantity: 1, sale: { priceCents: 3333 } },
      { quantity: 2, sale: { priceCents: 6667 } },
    ]);
  });

  it('does not record a sale again that the user has undone', async () => {
    const app = await importVersions('10255,1,1,310,2024-06-01');
    await editFirstRecord(app, { sale: null });

    await importFile(app, readSpreadsheet(SALE_HEADER, '10255,1,1,310,2024-06-01'));

    expect(await readRecords(app)).toMatchObject([{ sale: null }]);
  });
});
