import { createTestApp } from '@test/createTestApp';
import { buildCatalogSet, buildSetListing } from '@test/factories';
import { importFile, readQuantities } from '@test/importActions';
import { readSpreadsheet } from '@test/importFiles';

import { commitImport } from './commitImport';
import { matchImportFile } from './readPlanInputs';
import { applyPickedItems, getRowKey } from '../plan/pickedMatches';
import { getDefaultAnswers } from '../plan/questions';

const HEADER = 'Set number,Name';
const MISTYPED_ROW = '102555,Assembly Square';

async function importWithPick(app, setNumber) {
  const matchedFile = await app.runtime.database.read((sql) =>
    matchImportFile(sql, readSpreadsheet(HEADER, MISTYPED_ROW), 'list.csv'),
  );
  const rowKey = getRowKey(matchedFile.unmatchedEntries[0].label);
  const file = applyPickedItems(matchedFile, new Map([[rowKey, buildCatalogSet({ setNumber })]]));
  await commitImport(app.runtime, { file, choices: getDefaultAnswers(file, 'USD') });
}

it('matches a moved row to the item picked in an earlier import', async () => {
  const app = await createTestApp();
  await importWithPick(app, '10255');

  const { plan } = await importFile(app, readSpreadsheet(HEADER, '', MISTYPED_ROW));

  expect(plan).toMatchObject({ skippedRows: [], repeatedRows: [{ cause: 'recorded' }] });
});

it('adds no copy when the same item is picked again', async () => {
  const app = await createTestApp();
  await importWithPick(app, '10255');

  await importWithPick(app, '10255');

  expect(await readQuantities(app)).toEqual([1]);
});

it('stores only the latest pick of a row', async () => {
  const sets = ['10255', '10264'].map((setNumber) => buildSetListing({ setNumber }));
  const app = await createTestApp({ sets });
  await importWithPick(app, '10264');
  await importWithPick(app, '10255');

  const { plan } = await importFile(app, readSpreadsheet(HEADER, MISTYPED_ROW));

  expect(plan.repeatedRows).toMatchObject([{ catalogItem: { refId: '10255' } }]);
});
