import { createTestApp } from '@test/createTestApp';
import { buildMinifigListing, buildOwnedItem, buildSale } from '@test/factories';
import { failInserts } from '@test/failInserts';
import { editFirstRecord, importFile, readQuantities, readStoredData } from '@test/importActions';
import { readLines, readMixedFile, readPurchaseRows, readXmlItems } from '@test/importFiles';

const SEALED_COPY = '10255-1,,New,,';

describe('commitImport', () => {
  it('stores identical rows as copies of one record', async () => {
    const app = await createTestApp();

    await importFile(app, readPurchaseRows(SEALED_COPY, SEALED_COPY));

    expect(await readQuantities(app)).toEqual([2]);
  });

  it('stores a gift and an unknown price as separate records', async () => {
    const app = await createTestApp();

    await importFile(app, readPurchaseRows('10255-1,$0.00,New,,', SEALED_COPY));

    expect((await readStoredData(app)).ownedItems).toMatchObject([
      { purchasePrice: { cents: 0 } },
      { purchasePrice: null },
    ]);
  });

  it('stores a figure under its catalog id', async () => {
    const app = await createTestApp({
      minifigs: [buildMinifigListing({ figId: 'fig-004412', bricklinkId: 'sw0453' })],
    });

    await importFile(app, readLines('brickset', 'MinifigNumber,OwnedLoose', 'sw453,1'));

    expect((await readStoredData(app)).ownedItems).toMatchObject([
      { kind: 'minifig', refId: 'fig-004412' },
    ]);
  });

  it("puts wanted rows, with their targets, in the site's wishlist", async () => {
    const app = await createTestApp();

    await importFile(
      app,
      readXmlItems({ ITEMTYPE: 'S', ITEMID: '10255-1', MAXPRICE: '180.0000', CONDITION: 'U' }),
    );

    expect(await readStoredData(app)).toMatchObject({
      ownedItems: [],
      wishlists: [{ name: 'BrickLink wanted' }],
      wishItems: [
        { refId: '10255', priceType: 'used', targetPrice: { cents: 18000, currency: 'USD' } },
      ],
    });
  });

  it.each(['Opened', 'Incomplete'])(
    'watches the used price of a wanted row marked %s',
    async (condition) => {
      const app = await createTestApp();
      const file = readLines(
        'rebrickable',
        'Set Number,Quantity,Condition',
        `10255-1,1,${condition}`,
      );
      await importFile(app, file, { destination: 'wishlist' });

      expect((await readStoredData(app)).wishItems).toMatchObject([{ priceType: 'used' }]);
    },
  );

  it('writes nothing if its last statement fails', async () => {
    const app = await createTestApp();
    const dataBefore = await readStoredData(app);
    await failInserts(app, 'wish_items');

    await expect(importFile(app, readMixedFile())).rejects.toThrow('disk is full');

    expect(await readStoredData(app)).toEqual(dataBefore);
  });
});

describe('a row for a set that is already owned', () => {
  it.each([
    ['states nothing', SEALED_COPY],
    ['states the same price and date', '10255-1,$50.00,New,2026-06-01,'],
  ])('raises the quantity if it %s', async (_, row) => {
    const app = await createTestApp({ ownedItems: [buildOwnedItem()] });

    await importFile(app, readPurchaseRows(row, row));

    expect((await readStoredData(app)).ownedItems).toMatchObject([
      { quantity: 3, purchasePrice: { cents: 5000 } },
    ]);
  });

  it.each([
    ['price', '10255-1,$60.00,New,,'],
    ['currency', '10255-1,€50.00,New,,'],
    ['date', '10255-1,,New,2026-06-02,'],
    ['note', '10255-1,,New,,Dented box'],
    ['condition', '10255-1,,UsedComplete,,'],
  ])('is its own record if it states a different %s', async (_, row) => {
    const app = await createTestApp({ ownedItems: [buildOwnedItem()] });

    await importFile(app, readPurchaseRows(row));

    expect(await readQuantities(app)).toEqual([1, 1]);
  });

  it('does not raise a sold record', async () => {
    const app = await createTestApp({ ownedItems: [buildOwnedItem({ sale: buildSale() })] });

    await importFile(app, readPurchaseRows(SEALED_COPY));

    expect(await readQuantities(app)).toEqual([1, 1]);
  });

  it('does not raise a record past 999', async () => {
    const app = await createTestApp({ ownedItems: [buildOwnedItem({ quantity: 999 })] });

    await importFile(app, readPurchaseRows(SEALED_COPY));

    expect(await readQuantities(app)).toEqual([999, 1]);
  });

  it('is skipped if the user skips owned sets', async () => {
    const app = await createTestApp({ ownedItems: [buildOwnedItem({ condition: 'built' })] });

    const { plan } = await importFile(app, readPurchaseRows(SEALED_COPY), {
      skipsOwnedItems: true,
    });

    expect(plan).toMatchObject({ addedRows: [], skippedRows: [{ reason: 'alreadyOwned' }] });
  });
});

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

  it('does not bring back a copy that was sold since', async () => {
    const app = await createTestApp();
    await importFile(app, readPurchaseRows(SEALED_COPY));
    await editFirstRecord(app, { sale: buildSale() });

    await importFile(app, readPurchaseRows(SEALED_COPY));

    expect(await readQuantities(app)).toEqual([1]);
  });

  it('adds the same copies again if the user says so', async () => {
    const app = await createTestApp();
    await importFile(app, readPurchaseRows(SEALED_COPY));

    await importFile(app, readPurchaseRows(SEALED_COPY), { repeatsImportedCopies: true });

    expect(await readQuantities(app)).toEqual([2]);
  });

  it("counts each site's copies separately", async () => {
    const app = await createTestApp();
    await importFile(app, readLines('brickset', 'Number,QtyOwned', '10255-1,1'));

    await importFile(app, readLines('rebrickable', 'Set Number,Quantity', '10255-1,1'));

    expect(await readQuantities(app)).toEqual([2]);
  });
});
