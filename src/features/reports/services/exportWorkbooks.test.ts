import fc from 'fast-check';
import readXlsxFile from 'read-excel-file/universal';

import { fromEpochDay } from '@/domain/calendar/dates';
import { CONDITIONS, ITEM_SOURCES, MAX_QUANTITY } from '@/domain/collection/ownedItem';
import { CURRENCIES, MAX_AMOUNT_CENTS } from '@/domain/money/money';
import { valuePortfolio } from '@/domain/portfolio/portfolio';
import { listSalesReports } from '@/domain/reports/salesReport';
import { createTestApp } from '@test/createTestApp';
import {
  buildHolding,
  buildMinifigListing,
  buildOwnedItem,
  buildSale,
  buildSetListing,
  createTestId,
  USD_EXCHANGE,
} from '@test/factories';
import { importFile, readStoredData } from '@test/importActions';
import { readBytes } from '@test/importFiles';

import { exportCollection, exportSalesReport } from './exportWorkbooks';

const SET_NUMBERS = ['10255', '8831-5', '001', '1e3', '700.0', 'DBASE-4696-1'];
const CATALOG = {
  sets: SET_NUMBERS.map((setNumber) => buildSetListing({ setNumber })),
  minifigs: [
    buildMinifigListing(),
    buildMinifigListing({ figId: 'fig-000001', bricklinkId: null }),
  ],
};

async function exportRecords(ownedItems) {
  const app = await createTestApp({ ...CATALOG, ownedItems });
  await exportCollection(app.runtime, USD_EXCHANGE);
  return app.services.files.sharedFiles[0].content;
}

/** Each sheet's rows, keyed by heading. */
async function readWorkbook(bytes) {
  jest.useRealTimers();
  const sheets = await readXlsxFile(bytes.buffer);
  return sheets.map(({ data: [headings, ...rows] }) =>
    rows.map((row) => Object.fromEntries(headings.map((heading, index) => [heading, row[index]]))),
  );
}

describe('exportCollection', () => {
  it.each([
    ['Catalogue number', '8831-5', { refId: '8831-5' }],
    ['Catalogue number', '001', { refId: '001' }],
    ['Notes', '=1+1', { notes: '=1+1' }],
    ['Price paid each', 49.99, { purchasePrice: { cents: 4999, currency: 'GBP' } }],
    ['Purchase date', new Date('2026-06-01T00:00:00Z'), { purchaseDate: '2026-06-01' }],
    ['Current value (USD)', 500, { quantity: 2 }],
    ['Current value (USD)', null, { sale: buildSale() }],
    ['Value source', 'Your value', { ownValue: { cents: 100, currency: 'USD' } }],
  ])('writes %s as %p', async (heading, expected, record) => {
    const [[row]] = await readWorkbook(await exportRecords([buildOwnedItem(record)]));

    expect(row[heading]).toEqual(expected);
  });

  it('imports again without loss', async () => {
    const text = fc
      .oneof(
        fc.string(),
        fc.string({ unit: 'grapheme-composite' }),
        fc.constantFrom('a;=1+1;b', "'=1", '001', 'two\nlines', '_x0041_', 'Sold', 'Total', 'n/a'),
      )
      .map((value) => value.trim());
    const date = fc.integer({ min: 0, max: 20_800 }).map(fromEpochDay);
    const cents = fc.nat(MAX_AMOUNT_CENTS);
    const currency = fc.constantFrom(...CURRENCIES);
    const optionalMoney = fc.option(fc.record({ cents, currency }));
    const part = fc.record({
      quantity: fc.integer({ min: 1, max: MAX_QUANTITY }),
      condition: fc.constantFrom(...CONDITIONS),
      notes: text,
      location: text,
      ownValue: optionalMoney,
      sale: fc.option(fc.record({ priceCents: cents, feesCents: cents, currency, date }), {
        freq: 2,
      }),
    });
    const purchase = fc
      .record({
        refId: fc.constantFrom(...SET_NUMBERS, 'fig-014655', 'fig-000001'),
        purchasePrice: optionalMoney,
        purchaseDate: fc.option(date),
        source: fc.constantFrom(...ITEM_SOURCES),
        parts: fc.array(part, { minLength: 1, maxLength: 3 }),
      })
      .map(({ parts, ...details }) => {
        const kind = details.refId.startsWith('fig-') ? 'minifig' : 'set';
        const purchaseId = createTestId();
        return parts.map((fields) => buildOwnedItem({ ...details, ...fields, kind, purchaseId }));
      });
    // An import assigns new ids, so a purchase is identified by the index of its first part.
    const removeIds = (items) =>
      items.map(({ id, createdAt, purchaseId, ...fields }) => ({
        ...fields,
        purchaseIndex: items.findIndex((item) => item.purchaseId === purchaseId),
      }));

    const property = fc.asyncProperty(fc.array(purchase, { minLength: 1 }), async (purchases) => {
      const bytes = await exportRecords(purchases.flat());
      const target = await createTestApp(CATALOG);

      await importFile(target, await readBytes('spreadsheet', bytes));

      expect(removeIds((await readStoredData(target)).ownedItems)).toEqual(
        removeIds(purchases.flat()),
      );
    });
    await fc.assert(property, { seed: 20270108 });
  });
});

describe('exportSalesReport', () => {
  it('ends both sheets with totals that explain the profit', async () => {
    const { runtime, services } = await createTestApp();
    const records = [
      buildHolding({ sale: buildSale() }),
      buildHolding({ sale: buildSale(), purchasePrice: null }),
    ];
    const [report] = listSalesReports(
      valuePortfolio(records, USD_EXCHANGE).holdings,
      USD_EXCHANGE,
      '01-01',
    );

    await exportSalesReport(runtime, { report, currency: 'USD' });

    const sheets = await readWorkbook(services.files.sharedFiles[0].content);
    const expected = {
      'Proceeds (USD)': 240,
      'Cost (USD)': 50,
      'Fees (USD)': 20,
      'Left out: cost unknown (USD)': 110,
      'Profit (USD)': 60,
    };
    const totalRows = sheets.flat().filter((row) => Object.values(row).includes('Total'));
    expect(totalRows).toMatchObject([expected, expected]);
  });
});
