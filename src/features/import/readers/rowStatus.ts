import { CONDITIONS } from '@/domain/collection/ownedItem';

import { parseQuantity } from './amounts';
import { readDate } from './cells';
import type { RowFields } from './fields';
import { SPREADSHEET_LAYOUT } from './layouts';
import type { TableRow } from './table';
import { hasValue, type TableFormat } from './tableFormat';
import { truncateLabel } from './text';
import type { FileCondition } from './types';
import {
  getWordKey,
  isNoWord,
  isYesWord,
  parseWordMeaning,
  ROW_STATUSES,
  type RowStatus,
  type WordMeaning,
} from './words';

export const WORD_FIELDS = ['status', 'condition'] as const;
export type WordField = (typeof WORD_FIELDS)[number];

export interface CellWord {
  text: string;
  /** Equal for spellings that differ only in case, spaces or punctuation. */
  key: string;
  /** Undefined for a word that the user has to explain. */
  meaning: WordMeaning | undefined;
}

interface RowState {
  status: RowStatus | 'notOwned' | 'unknownStatus' | 'skippedStatus';
  condition: FileCondition;
}

/** A date that names no day, such as `June 2024` or `Jun-24`. */
const PARTIAL_DATE_PATTERN = /\b20\d\d\b|^[a-z]{3,9}.\d\d$/i;

export function readWord(
  field: WordField,
  fields: RowFields,
  headings: RowFields,
): CellWord | null {
  const cellTexts = field === 'status' ? [fields.status] : [fields.condition, fields.subCondition];
  const text = truncateLabel(cellTexts.join(' ').trim());
  if (text === '') return null;
  const meaning = parseCellMeaning(text, headings[field] ?? '');
  return { text, key: `${field}:${getWordKey(text)}`, meaning };
}

/** A "yes" under the heading "Sealed?" means sealed, and an "N" there does not mean new. */
function parseCellMeaning(text: string, heading: string): WordMeaning | undefined {
  const isYes = isYesWord(text);
  const headingMeaning = isYes || isNoWord(text) ? parseWordMeaning(heading) : undefined;
  if (headingMeaning === undefined) return parseWordMeaning(text);
  return isYes ? headingMeaning : undefined;
}

export function readRowState(row: TableRow, format: TableFormat): RowState {
  const [statusWord, conditionWord] = WORD_FIELDS.map((field) =>
    readWord(field, row.fields, format.headings),
  );
  const [statusMeaning, conditionMeaning] = [statusWord, conditionWord].map((word) =>
    word ? (word.meaning ?? format.mapping.wordMeanings[word.key]) : undefined,
  );
  const condition = findMeaning(CONDITIONS, [conditionMeaning, statusMeaning]) ?? 'unstated';
  if (statusWord && !statusMeaning) return { status: 'unknownStatus', condition };
  if (statusMeaning === 'skipped' || conditionMeaning === 'skipped') {
    return { status: 'skippedStatus', condition };
  }
  const statedStatus = findMeaning(ROW_STATUSES, [statusMeaning, conditionMeaning]);
  // People record a sale's date and leave the row marked as owned.
  if (statedStatus === 'owned' && hasSaleRecord(row.fields)) return { status: 'sold', condition };
  return { status: statedStatus ?? inferStatus(row, format), condition };
}

/** True for a yes or a count above zero. */
export function isFlagSet(text?: string): boolean {
  return text !== undefined && (isYesWord(text) || (parseQuantity(text) ?? 0) > 0);
}

export function hasWishFlag({ wishFlag, wishQuantity }: RowFields): boolean {
  return isFlagSet(wishFlag) || isFlagSet(wishQuantity);
}

function findMeaning<Meaning extends WordMeaning>(
  options: readonly Meaning[],
  meanings: (WordMeaning | undefined)[],
): Meaning | undefined {
  return meanings.find((meaning): meaning is Meaning =>
    options.some((option) => option === meaning),
  );
}

function inferStatus({ fields, defaultStatus }: TableRow, format: TableFormat): RowState['status'] {
  const hasSalePrice = format.salePriceImpliesSale && hasValue(fields.salePrice);
  if (hasSaleRecord(fields) || (hasSalePrice && fields.soldQuantity === undefined)) return 'sold';
  const { layout, columnIndexes } = format.mapping;
  if (layout === SPREADSHEET_LAYOUT && hasSoldRemark(fields)) return 'sold';
  // A layout that counts the owned copies needs no flag to say that there are none.
  if (layout.defaultQuantity === 0 || isFlagSet(fields.ownedFlag)) return defaultStatus;
  if (hasWishFlag(fields)) return 'wanted';
  return columnIndexes.ownedFlag === undefined || defaultStatus !== 'owned'
    ? defaultStatus
    : 'notOwned';
}

function hasSaleRecord({ soldQuantity, saleDate }: RowFields): boolean {
  if (soldQuantity !== undefined) {
    // Under "Sold?", "Listed" or "Keep" denies a sale, whereas other text describes it.
    const meaning = parseWordMeaning(soldQuantity) ?? 'sold';
    return meaning === 'sold' && !isNoWord(soldQuantity) && parseQuantity(soldQuantity) !== 0;
  }
  if (saleDate === undefined) return false;
  return (
    readDate(saleDate, 'dayFirst').value.dayFirst !== null || PARTIAL_DATE_PATTERN.test(saleDate)
  );
}

/** A list without a status column has "Sold" as the note or location, or after the name. */
function hasSoldRemark({ name, location, notes }: RowFields): boolean {
  const nameSuffix = name?.split(/ - |\(/).at(-1);
  return [nameSuffix, location, notes].some(
    (text) => text !== undefined && parseWordMeaning(text) === 'sold',
  );
}
