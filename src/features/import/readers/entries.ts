import { MAX_QUANTITY } from '@/domain/collection/ownedItem';
import { MAX_AMOUNT_CENTS } from '@/domain/money/money';

import {
  type CurrencyMark,
  type DecimalSeparator,
  detectDecimalSeparator,
  parseCurrencyMark,
  parseFileAmount,
  parseQuantity,
} from './amounts';
import { isFlagSet, parseCopyGroups } from './copies';
import { type DateOrder, detectDateOrder, narrowDateReadings, parseDateReadings } from './dates';
import type { Layout } from './layouts';
import { joinNumber, resolveReference } from './references';
import type { Table, TableRow } from './table';
import type { FileEntry, FilePrice, ImportFile, RowLabel, RowWarning, SkipReason } from './types';

/** What is decided once for a whole file. */
interface FileFormat {
  layout: Layout;
  separator: DecimalSeparator | null;
  dateOrder: DateOrder | null;
}

interface ParsedCell<Value> {
  value: Value;
  warning?: RowWarning;
}

export function readEntries(table: Table): Pick<ImportFile, 'entries' | 'skippedRows'> {
  const format = detectFormat(table);
  const result: Pick<ImportFile, 'entries' | 'skippedRows'> = { entries: [], skippedRows: [] };
  for (const row of table.rows) {
    const outcome = readRow(row, format);
    if (Array.isArray(outcome)) result.entries.push(...outcome);
    else result.skippedRows.push({ label: getLabel(row), reason: outcome });
  }
  return result;
}

function detectFormat({ layout, rows, impliesDecimalPoint }: Table): FileFormat {
  const amountTexts = rows
    .flatMap(({ fields }) => [fields.pricePaid, fields.additionalCost, fields.listPrice])
    .filter((text) => text !== undefined);
  const dateTexts = new Set(rows.map(({ fields }) => fields.purchaseDate ?? ''));
  return {
    layout,
    separator: detectDecimalSeparator(amountTexts, impliesDecimalPoint ? '.' : null),
    dateOrder: detectDateOrder([...dateTexts].map(parseDateReadings)),
  };
}

function getLabel({ rowNumber, fields }: TableRow): RowLabel {
  return { rowNumber, number: joinNumber(fields), name: fields.name ?? '' };
}

function readRow(row: TableRow, format: FileFormat): FileEntry[] | SkipReason {
  const { fields } = row;
  const { layout, separator } = format;
  if (row.skipReason) return row.skipReason;
  const reference = resolveReference(fields, layout);
  if (typeof reference === 'string') return reference;
  if (isFlagSet(fields.deletedFlag)) return 'deleted';
  if (readDate(fields.saleDate, 'dayFirst').value.dayFirst !== null) return 'sold';
  const copyGroups = parseCopyGroups(fields, layout);
  if (copyGroups === null) return 'invalidQuantity';

  const pricePaid = readPrice([fields.pricePaid, fields.additionalCost], row, separator);
  const purchaseDate = readDate(fields.purchaseDate, format.dateOrder);
  const targetPrice = readPrice([fields.targetPrice], row, separator).value;
  const details = {
    ...reference,
    label: getLabel(row),
    pricePaid: pricePaid.value,
    // BrickLink writes -1 or 0 for "no maximum price".
    targetPrice: targetPrice?.cents ? targetPrice : null,
    purchaseDate: purchaseDate.value,
    notes: fields.notes ?? '',
  };

  const entries = copyGroups.map((group): FileEntry => {
    const quantity = limitQuantity(group.quantity);
    return {
      ...details,
      destination: layout.suggestedDestination ?? 'collection',
      quantity: quantity.value,
      condition: group.condition,
      warnings: [quantity, pricePaid, purchaseDate].flatMap(({ warning }) => warning ?? []),
    };
  });
  if (isWishRow(row)) {
    entries.push({
      ...details,
      destination: 'wishlist',
      quantity: 1,
      condition: 'unstated',
      warnings: [],
    });
  }
  if (entries.length > 0) return entries;
  return layout.itemKind === 'minifig' ? 'insideSets' : 'notOwned';
}

function isWishRow({ fields }: TableRow): boolean {
  return [fields.wishFlag, fields.wishQuantity].some(
    (text) => text !== undefined && (isFlagSet(text) || (parseQuantity(text) ?? 0) > 0),
  );
}

function limitQuantity(quantity: number): ParsedCell<number> {
  if (quantity <= MAX_QUANTITY) return { value: quantity };
  return { value: MAX_QUANTITY, warning: { code: 'quantityLimit', cellText: String(quantity) } };
}

/** An additional cost is added to the price; on its own it leaves the price unknown. */
function readPrice(
  [priceText, additionalText = '0']: (string | undefined)[],
  { fields }: TableRow,
  separator: DecimalSeparator | null,
): ParsedCell<FilePrice | null> {
  if (priceText === undefined) return { value: null };
  const price = parseFileAmount(priceText, separator);
  const additionalCost = parseFileAmount(additionalText, separator);
  if (!price || !additionalCost || price.cents + additionalCost.cents > MAX_AMOUNT_CENTS) {
    const cellText = additionalCost ? priceText : additionalText;
    return { value: null, warning: { code: 'invalidPrice', cellText } };
  }

  const currencyMark = resolveCurrencyMark(price.currencyMark, fields.currency);
  if (currencyMark === 'unsupported') {
    const cellText = `${priceText} ${fields.currency ?? ''}`.trim();
    return { value: null, warning: { code: 'unsupportedCurrency', cellText } };
  }
  return { value: { cents: price.cents + additionalCost.cents, currencyMark } };
}

/** A currency column settles an amount that has a bare `$` or no symbol. */
function resolveCurrencyMark(symbolMark: CurrencyMark, currencyText?: string): CurrencyMark {
  const isUndetermined = symbolMark === 'missing' || symbolMark === 'dollar';
  return isUndetermined && currencyText ? parseCurrencyMark(currencyText) : symbolMark;
}

function readDate(
  cellText: string | undefined,
  dateOrder: DateOrder | null,
): ParsedCell<FileEntry['purchaseDate']> {
  if (cellText === undefined) return { value: { dayFirst: null, monthFirst: null } };
  const value = narrowDateReadings(parseDateReadings(cellText), dateOrder);
  return value.dayFirst ? { value } : { value, warning: { code: 'invalidDate', cellText } };
}
