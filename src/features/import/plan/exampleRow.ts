import type { CalendarDate } from '@/domain/calendar/dates';
import type { Currency } from '@/domain/money/money';

import { buildImportPlan, type CollectionState } from './importPlan';
import type { MatchedFile } from './matching';
import type { AddedRow, WishRow } from './planRows';
import { getDefaultAnswers } from './questions';

const EMPTY_COLLECTION: CollectionState = { ownedItems: [], wishItems: [], importedCopies: [] };

/** The first matched row of a sheet, planned with the default answers into an empty collection. */
export function planExampleRow(
  file: MatchedFile,
  sheetName: string,
  userCurrency: Currency,
  today: CalendarDate,
): AddedRow | WishRow | undefined {
  const entry = file.entries.find(
    ({ label, sale }) => [sheetName, ''].includes(label.sheetName) && sale?.price !== null,
  );
  if (!entry) return undefined;
  const answers = getDefaultAnswers(file, userCurrency);
  const plan = buildImportPlan({ ...file, entries: [entry] }, answers, EMPTY_COLLECTION, today);
  return plan.addedRows[0] ?? plan.wishRows[0];
}
