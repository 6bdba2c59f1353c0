import { createTestApp } from '@test/createTestApp';
import { buildMinifigListing, buildOwnedItem, buildSale } from '@test/factories';
import { failInserts } from '@test/failInserts';
import { importFile, readQuantities, readStoredData } from '@test/importActions';
import { readLines, readMixedFile, readPurchaseRows, readXmlItems } from '@test/importFiles';

const SEALED_COPY = '10255-1,,New,,';
const MORE_COPIES = { overlapAnswer: 'moreCopies' };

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

describe('a further copy of an owned set', () => {
  it.each([
    ['states nothing', SEALED_COPY],
    ['states the same price and date', '10255-1,$50.00,New,2026-06-01,'],
  ])('raises the quantity if it %s', async (_, row) => {
    const app = await createTestApp({ ownedItems: [buildOwnedItem()] });

    await importFile(app, readPurchaseRows(row, row), MORE_COPIES);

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

    await importFile(app, readPurchaseRows(row), MORE_COPIES);

    expect(await readQuantities(app)).toEqual([1, 1]);
  });

  it('does not raise a sold record', async () => {
    const app = await createTestApp({ ownedItems: [buildOwnedItem({ sale: buildSale() })] });

    await importFile(app, readPurchaseRows(SEALED_COPY), MORE_COPIES);

    expect(await readQuantities(app)).toEqual([1, 1]);
  });

  it('does not raise a record past 999', async () => {
    const app = await createTestApp({ ownedItems: [buildOwnedItem({ quantity: 999 })] });

    await importFile(app, readPurchaseRows(SEALED_COPY), MORE_COPIES);

    expect(await readQuantities(app)).toEqual([999, 1]);
  });

  it("does not inherit a gift's price", async () => {
    const gift = buildOwnedItem({ purchasePrice: { cents: 0, currency: 'USD' } });
    const app = await createTestApp({ ownedItems: [gift] });

    await importFile(app, readPurchaseRows(SEALED_COPY), MORE_COPIES);

    expect((await readStoredData(app)).ownedItems).toMatchObject([gift, { purchasePrice: null }]);
  });
});
