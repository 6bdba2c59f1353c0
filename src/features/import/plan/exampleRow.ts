import type { CalendarDate } from '@/domain/calendar/dates';
import type { Currency } from '@/domain/money/money';

import { buildImportPlan, type CollectionState } from './importPlan';
import type { MatchedFile } from './matching';
import type { AddedRow, WishRow } from './planRows';
import { getDefaultAnswers } from './questions';
import type { SkippedRow } from '../readers/types';

const CANDIDATE_COUNT = 20;
const EMPTY_COLLECTION: CollectionState = { ownedItems: [], wishItems: [], importedCopies: [] };

/** A leading matched row of a sheet, planned with the default answers into an empty collection. */
export function planExampleRow(
  file: MatchedFile,
  sheetName: string,
  userCurrency: Currency,
  today: CalendarDate,
): AddedRow | WishRow | SkippedRow | undefined {
  const entries = file.entries
    .filter(({ label }) => [sheetName, ''].includes(label.sheetName))
    .slice(0, CANDIDATE_COUNT);
  const answers = getDefaultAnswers(file, userCurrency);
  const plan = buildImportPlan(
    { ...file, entries, skippedRows: [] },
    answers,
    EMPTY_COLLECTION,
    today,
  );
  return plan.addedRows[0] ?? plan.wishRows[0] ?? plan.skippedRows[0];
}
