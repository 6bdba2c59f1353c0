import { deleteOwnedItems, saveOwnedItems } from '@/db/repositories/ownedItems';
import { readUserData } from '@/db/repositories/userData';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import type { ImportChoices } from '@/features/import/plan/importPlan';
import { getDefaultAnswers } from '@/features/import/plan/questions';
import type { ImportFile } from '@/features/import/readers/types';
import { commitImport } from '@/features/import/services/commitImport';
import { matchImportFile } from '@/features/import/services/readPlanInputs';

import type { TestApp } from './createTestApp';

/** Matches and commits `parsedFile`. `choices` override the default answers. */
export async function importFile(
  { runtime }: TestApp,
  parsedFile: ImportFile,
  { fileName = 'list.csv', ...choices }: Partial<ImportChoices> & { fileName?: string } = {},
) {
  const file = await runtime.database.read((sql) => matchImportFile(sql, parsedFile, fileName));
  return commitImport(runtime, {
    file,
    choices: { ...getDefaultAnswers(file, 'USD'), ...choices },
  });
}

export function readStoredData({ runtime }: TestApp) {
  return runtime.database.read(readUserData);
}

export async function readRecords(app: TestApp) {
  return (await readStoredData(app)).ownedItems;
}

export async function readQuantities(app: TestApp) {
  return (await readStoredData(app)).ownedItems.map((item) => item.quantity);
}

export async function deleteFirstRecord(app: TestApp) {
  const [item] = (await readStoredData(app)).ownedItems;
  await app.runtime.database.write((sql) => deleteOwnedItems(sql, [item.id]));
}

export async function editFirstRecord(app: TestApp, changes: Partial<OwnedItem>) {
  const [item] = (await readStoredData(app)).ownedItems;
  await app.runtime.database.write((sql) => saveOwnedItems(sql, [{ ...item, ...changes }]));
}
