import { saveBadges } from '@/db/repositories/achievements';
import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem, buildSale } from '@test/factories';
import { editFirstRecord, importFile, readQuantities, readStoredData } from '@test/importActions';
import { readMixedFile, readPurchaseRows } from '@test/importFiles';
import { seedWishlists } from '@test/seedWishlists';

import { undoImport } from './undoImport';

const SEALED_COPY = '10255-1,,New,,';
const PRICED_COPY = '10255-1,$200.00,New,,';

describe('undoImport', () => {
  it.each([
    ['created a record', 'sealed'],
    ['raised a record', 'built'],
  ])('restores the data after an import that %s', async (_, condition) => {
    const app = await createTestApp({ ownedItems: [buildOwnedItem({ condition })] });
    const dataBefore = await readStoredData(app);
    await importFile(app, readMixedFile());

    await undoImport(app.runtime);

    expect(await readStoredData(app)).toEqual(dataBefore);
  });

  it('keeps a sale recorded since the import', async () => {
    const app = await createTestApp();
    await importFile(app, readPurchaseRows(SEALED_COPY));
    await editFirstRecord(app, { sale: buildSale() });

    await undoImport(app.runtime);

    expect((await readStoredData(app)).ownedItems).toMatchObject([
      { quantity: 1, sale: buildSale() },
    ]);
  });

  it('keeps the copies added to an imported record since', async () => {
    const app = await createTestApp();
    await importFile(app, readPurchaseRows(SEALED_COPY));
    await editFirstRecord(app, { quantity: 3 });

    await undoImport(app.runtime);

    expect(await readQuantities(app)).toEqual([2]);
  });

  it('keeps the earlier copies of a raised record that was lowered since', async () => {
    const app = await createTestApp({ ownedItems: [buildOwnedItem({ quantity: 4 })] });
    await importFile(app, readPurchaseRows(SEALED_COPY, SEALED_COPY));
    await editFirstRecord(app, { quantity: 4 });

    await undoImport(app.runtime);

    expect(await readQuantities(app)).toEqual([4]);
  });

  it('clears a filled-in price and keeps the record', async () => {
    const record = buildOwnedItem({ purchasePrice: null, quantity: 2 });
    const app = await createTestApp({ ownedItems: [record] });
    await importFile(app, readPurchaseRows(PRICED_COPY), { overlapAnswer: 'sameCopies' });

    await undoImport(app.runtime);

    expect((await readStoredData(app)).ownedItems).toEqual([record]);
  });

  it('keeps a filled-in record that the user has edited since', async () => {
    const app = await createTestApp({ ownedItems: [buildOwnedItem({ purchasePrice: null })] });
    await importFile(app, readPurchaseRows(PRICED_COPY), { overlapAnswer: 'sameCopies' });
    await editFirstRecord(app, { purchasePrice: { cents: 21000, currency: 'USD' } });

    await undoImport(app.runtime);

    expect((await readStoredData(app)).ownedItems).toMatchObject([
      { purchasePrice: { cents: 21000 } },
    ]);
  });

  it('restores a wish that the import fulfilled', async () => {
    const app = await createTestApp();
    const wishItems = await seedWishlists(app, { Birthday: [{ refId: '10255' }] });
    await importFile(app, readPurchaseRows(SEALED_COPY));

    await undoImport(app.runtime);

    expect((await readStoredData(app)).wishItems).toEqual(wishItems);
  });

  it('deletes only the badges that the import earned', async () => {
    const app = await createTestApp();
    await importFile(app, readMixedFile());
    await app.runtime.database.write((sql) =>
      saveBadges(sql, [
        { code: 'sets1', earnedAt: '2026-06-01T12:00:00.000Z' },
        { code: 'sets10', earnedAt: new Date().toISOString() },
      ]),
    );

    await undoImport(app.runtime);

    expect((await readStoredData(app)).badges).toMatchObject([{ code: 'sets1' }]);
  });
});
