/** Today's change and chart over several days, through the services and the database. */
import { listHoldings, listOwnedItems } from '@/db/repositories/ownedItems';
import { readUserData } from '@/db/repositories/userData';
import { getToday } from '@/domain/calendar/dates';
import { valuePortfolio } from '@/domain/portfolio/portfolio';
import { buildPortfolioHistory } from '@/domain/portfolio/portfolioHistory';
import { getValueChange } from '@/domain/portfolio/valueChange';
import { parseBackup, serializeBackup } from '@/features/backup/backupFile';
import { restoreBackup } from '@/features/backup/services/replaceUserData';
import { addOwnedItems } from '@/features/ownedItems/services/addOwnedItems';
import { editOwnedItems } from '@/features/ownedItems/services/editOwnedItems';
import { saveSale, undoSale } from '@/features/ownedItems/services/sales';
import { readChangeStart, readPastValues } from '@/features/portfolio/readPortfolioPast';
import { recordPortfolioPoint } from '@/features/portfolio/services/recordPortfolioPoint';
import { syncCatalog } from '@/features/sync/services/syncCatalog';

import { createTestApp } from './createTestApp';
import { buildOwnedItem, buildSale, buildSetListing } from './factories';
import { importFile } from './importActions';
import { readSpreadsheet } from './importFiles';

const NO_CHANGE = { prices: 0, exchangeRate: 0, bought: 0, sold: 0, revalued: 0 };
const OWN_VALUE = { cents: 50_000, currency: 'USD' };
const RECORD = buildOwnedItem({ quantity: 2, purchaseDate: '2027-01-08' });

/** Two sealed copies at $100 each, bought on 8 January, with that day's point saved. */
async function createCollection() {
  const sets = [buildSetListing({ newPrice: 100 })];
  const app = await createTestApp({ sets, ownedItems: [RECORD] });
  await recordPortfolioPoint(app.runtime);
  return app;
}

async function openOnDay({ runtime, server }, dayOfMonth, newPrice) {
  jest.setSystemTime(new Date(2027, 0, dayOfMonth, 12));
  server.publish({ sets: [buildSetListing({ newPrice, newPriceDate: getToday() })] });
  await syncCatalog(runtime);
  await recordPortfolioPoint(runtime);
}

/** Edits the record at `index`, oldest first, and saves the point again as the app does. */
async function editRecord({ runtime }, index, edit) {
  const { id } = (await runtime.database.read(listOwnedItems))[index];
  await editOwnedItems(runtime, [{ id, ...edit }]);
  await recordPortfolioPoint(runtime);
}

async function sellOneCopy({ runtime }, date) {
  await saveSale(runtime, { id: RECORD.id, quantity: 1, sale: buildSale({ date }) });
  await recordPortfolioPoint(runtime);
}

function readToday({ runtime }, currency = 'USD') {
  return runtime.database.read(async (sql) => {
    const today = getToday();
    const exchange = { currency, fxTable: runtime.syncStore.getState().fxTable };
    const portfolio = valuePortfolio(await listHoldings(sql), exchange);
    const inputs = { portfolio, exchange, ...(await readChangeStart(sql, today)) };
    const change = getValueChange(inputs);
    const chartInputs = { ...(await readPastValues(sql)), change, range: 'All', today };
    const { samples } = buildPortfolioHistory({ ...inputs, ...chartInputs });
    return {
      centsByCause: change.centsByCause,
      chartCents: samples.map(({ valueCents }) => valueCents),
    };
  });
}

describe('an own value on one of two copies', () => {
  async function setOwnValueOnDay9() {
    const app = await createCollection();
    await openOnDay(app, 9, 110);
    await editRecord(app, 0, { ownValue: OWN_VALUE, editedCount: 1 });
    return app;
  }

  it('revalues that copy on the day on which it is set', async () => {
    const app = await setOwnValueOnDay9();

    expect(await readToday(app)).toEqual({
      centsByCause: { ...NO_CHANGE, prices: 1000, revalued: 40_000 },
      chartCents: [20_000, 61_000],
    });
  });

  it('leaves the other copy at the market price when it is changed', async () => {
    const app = await setOwnValueOnDay9();
    await openOnDay(app, 10, 120);

    await editRecord(app, 1, { ownValue: { cents: 60_000, currency: 'USD' } });

    expect(await readToday(app)).toEqual({
      centsByCause: { ...NO_CHANGE, prices: 1000, revalued: 10_000 },
      chartCents: [20_000, 61_000, 72_000],
    });
  });

  it('revalues one copy when it is cleared, although the records merge', async () => {
    const app = await setOwnValueOnDay9();
    await openOnDay(app, 10, 120);

    await editRecord(app, 1, { ownValue: null });

    expect(await readToday(app)).toEqual({
      centsByCause: { ...NO_CHANGE, prices: 1000, revalued: -38_000 },
      chartCents: [20_000, 61_000, 24_000],
    });
  });

  it('changes nothing if it is cleared on the same day', async () => {
    const app = await setOwnValueOnDay9();

    await editRecord(app, 1, { ownValue: null });

    expect((await readToday(app)).centsByCause).toEqual({ ...NO_CHANGE, prices: 2000 });
  });

  it('keeps its date when the condition is corrected', async () => {
    const app = await setOwnValueOnDay9();

    await editRecord(app, 1, { condition: 'built' });

    // The used price is $200.
    expect((await readToday(app)).chartCents).toEqual([30_000, 61_000]);
  });

  it('keeps its date through a backup', async () => {
    const app = await setOwnValueOnDay9();
    const data = await app.runtime.database.read(readUserData);
    const text = serializeBackup({ createdOn: getToday(), data });

    await restoreBackup(app.runtime, parseBackup(new TextEncoder().encode(text)));

    // A backup has no baseline, and the server gives no previous price.
    expect((await readToday(app)).centsByCause).toEqual({ ...NO_CHANGE, revalued: 39_000 });
  });
});

describe('with points saved at $100, $110, $120 and $130', () => {
  async function openDaily() {
    const app = await createCollection();
    await openOnDay(app, 9, 110);
    await openOnDay(app, 10, 120);
    await openOnDay(app, 11, 130);
    return app;
  }

  it('another currency converts the change and every point', async () => {
    const app = await openDaily();

    expect(await readToday(app, 'GBP')).toEqual({
      centsByCause: { ...NO_CHANGE, prices: 1600 },
      chartCents: [16_000, 17_600, 19_200, 20_800],
    });
  });

  it('a backdated purchase raises the chart from its purchase date', async () => {
    const app = await openDaily();

    await addOwnedItems(app.runtime, [buildOwnedItem({ purchaseDate: '2027-01-10' })]);

    expect(await readToday(app)).toEqual({
      centsByCause: { ...NO_CHANGE, prices: 3000 },
      chartCents: [20_000, 22_000, 36_000, 39_000],
    });
  });

  it('a backdated sale lowers the chart from its sale date', async () => {
    const app = await openDaily();

    await sellOneCopy(app, '2027-01-10');

    expect(await readToday(app)).toEqual({
      centsByCause: { ...NO_CHANGE, prices: 1000 },
      chartCents: [20_000, 22_000, 12_000, 13_000],
    });
  });
});

test('a sale undone on a later day leaves no step in the chart', async () => {
  const app = await createCollection();
  await openOnDay(app, 9, 110);
  await sellOneCopy(app, '2027-01-09');
  await openOnDay(app, 12, 140);
  const [, soldRecord] = await app.runtime.database.read(listOwnedItems);

  await undoSale(app.runtime, soldRecord.id);

  expect(await readToday(app)).toEqual({
    centsByCause: { ...NO_CHANGE, prices: 6000 },
    chartCents: [20_000, 22_000, 28_000],
  });
});

test('an own value that an import fills in is a revaluation', async () => {
  const app = await createCollection();
  await openOnDay(app, 9, 110);
  const file = readSpreadsheet('Set number,Quantity,My value', '10255,1,$500.00');

  await importFile(app, file, { overlapAnswer: 'sameCopies' });

  expect(await readToday(app)).toEqual({
    centsByCause: { ...NO_CHANGE, prices: 1000, revalued: 40_000 },
    chartCents: [20_000, 61_000],
  });
});
