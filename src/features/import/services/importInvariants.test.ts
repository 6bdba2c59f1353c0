import fc from 'fast-check';

import { writeUserData } from '@/db/repositories/userData';
import { sumQuantities } from '@/domain/collection/itemCounts';
import { EMPTY_USER_DATA } from '@/domain/user/userData';
import { createTestApp } from '@test/createTestApp';
import { buildSetListing } from '@test/factories';
import { importFile, readRecords, readStoredData } from '@test/importActions';
import { readSpreadsheet } from '@test/importFiles';

import { undoImport } from './undoImport';
import { OVERLAP_ANSWERS } from '../plan/planPurchases';

const SET_NUMBERS = ['10255', '10264', '10270'];
const HEADER = 'Set,Qty,Paid,Bought on,Condition,Location,Status,Sold for,Sold on';

const rows = fc.tuple(
  fc.constantFrom(...SET_NUMBERS),
  fc.integer({ min: 1, max: 3 }),
  fc.constantFrom('', '0', '200', '275'),
  fc.constantFrom('', '2022-03-15', '2025-03-15'),
  fc.constantFrom('', 'Sealed', 'Built'),
  fc.constantFrom('', 'Loft'),
  fc.constantFrom('Owned,,', 'Owned,,', 'Wanted,,', 'Sold,310,2025-06-01'),
);
const imports = fc.record({
  rows: fc.array(rows, { minLength: 1, maxLength: 6 }),
  fileName: fc.constantFrom('loft.csv', 'garage.csv'),
  overlapAnswer: fc.constantFrom(...OVERLAP_ANSWERS),
});

/** A restored wish item is stored last, which no screen shows. */
async function readSortedData(app) {
  const data = await readStoredData(app);
  data.wishItems.sort((first, second) => first.id.localeCompare(second.id));
  return data;
}

function runImport(app, { rows, ...choices }) {
  return importFile(app, readSpreadsheet(HEADER, ...rows.map((row) => row.join())), choices);
}

/** Calls `checkImport` with an app that has run arbitrary imports, and with one more to run. */
async function assertForAnyImport(checkImport) {
  const sets = SET_NUMBERS.map((setNumber) => buildSetListing({ setNumber }));
  const app = await createTestApp({ sets });
  const earlierImports = fc.array(imports, { maxLength: 3 });
  const property = fc.asyncProperty(earlierImports, imports, async (history, nextImport) => {
    await app.runtime.database.write((sql) => writeUserData(sql, EMPTY_USER_DATA));
    for (const earlierImport of history) await runImport(app, earlierImport);
    await checkImport(app, nextImport);
  });
  await fc.assert(property, { seed: 20270108, numRuns: 60 });
}

test('importing the same rows again, in another order, changes nothing', () =>
  assertForAnyImport(async (app, nextImport) => {
    await runImport(app, nextImport);
    const expectedData = await readSortedData(app);

    const rows = [...nextImport.rows].reverse();
    await runImport(app, { ...nextImport, rows, overlapAnswer: 'moreCopies' });

    expect(await readSortedData(app)).toEqual(expectedData);
  }));

test('Undo restores the data from before any import', () =>
  assertForAnyImport(async (app, nextImport) => {
    const expectedData = await readSortedData(app);
    await runImport(app, nextImport);

    await undoImport(app.runtime);

    expect(await readSortedData(app)).toEqual(expectedData);
  }));

test('the same copies leave the larger of the recorded and the listed count', () =>
  assertForAnyImport(async (app, nextImport) => {
    const countCopies = async () =>
      sumQuantities((await readRecords(app)).filter(({ refId }) => refId === '10255'));
    const listedCount = nextImport.rows
      .filter((row) => row[0] === '10255' && !row.includes('Wanted,,'))
      .reduce((sum, [, quantity]) => sum + quantity, 0);
    const recordedCount = await countCopies();

    await runImport(app, { ...nextImport, overlapAnswer: 'sameCopies' });

    expect(await countCopies()).toBe(Math.max(recordedCount, listedCount));
  }));
