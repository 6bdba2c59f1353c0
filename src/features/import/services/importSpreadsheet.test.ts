import { getToday } from '@/domain/calendar/dates';
import { createTestApp } from '@test/createTestApp';
import { importFile, readStoredData } from '@test/importActions';
import { readSpreadsheet } from '@test/importFiles';

import { undoImport } from './undoImport';

const SALE_HEADER = 'Set,Paid,Sold for,Fees,Sold on';
const SALE_ROW = '10255,200,310,20,2024-06-01';

async function importLines(lines, choices = {}) {
  const app = await createTestApp();
  const receipt = await importFile(app, readSpreadsheet(...lines), choices);
  return { app, receipt, ownedItems: (await readStoredData(app)).ownedItems };
}

it('stores the location and own value', async () => {
  const { ownedItems } = await importLines(['Set,Shelf,My value', '10255,Study,€150']);

  expect(ownedItems).toMatchObject([
    { location: 'Study', ownValue: { cents: 15000, currency: 'EUR' } },
  ]);
});

it('stores a sale in the currency that the user names', async () => {
  const { ownedItems } = await importLines([SALE_HEADER, SALE_ROW], { missingCurrency: 'GBP' });

  expect(ownedItems[0].sale).toEqual({
    priceCents: 31000,
    feesCents: 2000,
    currency: 'GBP',
    date: '2024-06-01',
  });
});

it('keeps identical sales as separate records', async () => {
  const { ownedItems } = await importLines([SALE_HEADER, SALE_ROW, SALE_ROW]);

  expect(ownedItems.map((item) => item.quantity)).toEqual([1, 1]);
});

it('gives the parts of a partly sold row one purchaseId', async () => {
  const { ownedItems } = await importLines([
    'Set,Qty,Qty sold,Sold for,Sold on',
    '10255,3,1,310,2024-06-01',
  ]);

  expect(ownedItems[1].purchaseId).toBe(ownedItems[0].purchaseId);
});

it('dates an undated sale today on request, with a warning', async () => {
  const { receipt } = await importLines([SALE_HEADER, '10255,200,310,,'], {
    undatedSale: 'dateToday',
  });

  expect(receipt.plan.addedRows).toMatchObject([
    { sale: { date: getToday() }, warnings: [{ code: 'saleDatedToday' }] },
  ]);
});

it.each([
  ['', 'undatedSale'],
  ['2099-01-15', 'futureSale'],
])('skips a sale dated "%s" as %s', async (date, reason) => {
  const { receipt } = await importLines([SALE_HEADER, `10255,200,310,,${date}`]);

  expect(receipt.plan).toMatchObject({ addedRows: [], skippedRows: [{ reason }] });
});

it('skips a sold row without a sale price', async () => {
  const { receipt } = await importLines(['Set,Status', '10255,Sold']);

  expect(receipt.plan).toMatchObject({ addedRows: [], skippedRows: [{ reason: 'sold' }] });
});

it('removes imported sales on Undo', async () => {
  const { app } = await importLines([SALE_HEADER, SALE_ROW]);

  await undoImport(app.runtime);

  expect((await readStoredData(app)).ownedItems).toEqual([]);
});

it("reads Studbook's own export, whose sale price is a total", async () => {
  const { ownedItems } = await importLines([
    'Type,Catalogue number,Quantity,Source,Price paid each,Purchase currency,Sale price,Sale currency,Sale date,Notes',
    "Set,10255,2,Trade,50,GBP,300,EUR,2025-01-02,'=1+1",
  ]);

  expect(ownedItems).toMatchObject([
    {
      source: 'trade',
      purchasePrice: { cents: 5000, currency: 'GBP' },
      sale: { priceCents: 30000, currency: 'EUR' },
      notes: '=1+1',
    },
  ]);
});
