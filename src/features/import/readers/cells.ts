import { MAX_QUANTITY } from '@/domain/collection/ownedItem';
import { MAX_AMOUNT_CENTS, roundCents } from '@/domain/money/money';

import {
  type CurrencyMark,
  type FileAmount,
  isAmbiguousAmount,
  parseCurrencyMark,
  parseFileAmount,
} from './amounts';
import { type DateOrder, type DateReadings, narrowDateReadings, parseDateReadings } from './dates';
import type { AmountField, Field, RowFields } from './fields';
import type { TableFormat } from './tableFormat';
import type { FilePrice, RowWarning } from './types';
import { isGiftWord } from './words';

const MAX_NOTE_LENGTH = 5000;
const MAX_LOCATION_LENGTH = 200;
const MAX_QUOTED_LENGTH = 40;

/** The limit that each of these warnings reports. */
export const WARNING_LIMITS = {
  quantityLimit: MAX_QUANTITY,
  longNote: MAX_NOTE_LENGTH,
  longLocation: MAX_LOCATION_LENGTH,
};

/** An amount without a currency column of its own uses the `currency` column. */
const CURRENCY_FIELDS: Partial<Record<AmountField, Field>> = {
  ownValue: 'ownValueCurrency',
  salePrice: 'saleCurrency',
  saleFees: 'saleCurrency',
};

const GIFT_AMOUNT: FileAmount = { cents: 0, currencyMark: 'missing' };

export interface ParsedCell<Value> {
  value: Value;
  warnings: RowWarning[];
}

export function createWarning(code: RowWarning['code'], cellText = ''): RowWarning {
  return { code, cellText: cellText.slice(0, MAX_QUOTED_LENGTH) };
}

export function limitText(code: 'longNote' | 'longLocation', text = ''): ParsedCell<string> {
  if (text.length <= WARNING_LIMITS[code]) return { value: text, warnings: [] };
  // The cut must not leave half of a surrogate pair.
  const value = text
    .slice(0, WARNING_LIMITS[code])
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
  return { value, warnings: [createWarning(code, text)] };
}

/** `factor` converts between a price per copy and a total. */
export function readPrice(
  field: AmountField,
  fields: RowFields,
  format: TableFormat,
  factor = 1,
): ParsedCell<FilePrice | null> {
  const text = fields[field];
  if (text === undefined) return { value: null, warnings: [] };
  const amount = parseFileAmount(text, format.separator) ?? (isGiftWord(text) ? GIFT_AMOUNT : null);
  if (amount === null || amount.cents * factor > MAX_AMOUNT_CENTS) {
    const code = isAmbiguousAmount(text) && !format.separator ? 'ambiguousPrice' : 'invalidPrice';
    return { value: null, warnings: [createWarning(code, text)] };
  }

  const currencyText = fields[CURRENCY_FIELDS[field] ?? 'currency'] ?? fields.currency ?? '';
  const currencyMark = resolveCurrencyMark([
    amount.currencyMark,
    parseCurrencyMark(currencyText),
    format.headingMarks.get(field) ?? 'missing',
  ]);
  if (currencyMark === 'unsupported') {
    const warning = createWarning('unsupportedCurrency', `${text} ${currencyText}`.trim());
    return { value: null, warnings: [warning] };
  }
  return { value: { cents: roundCents(amount.cents * factor), currencyMark }, warnings: [] };
}

/** True if both prices name a currency, and not the same one. */
export function haveDifferentCurrencies(first: FilePrice, second: FilePrice): boolean {
  const marks = [first.currencyMark, second.currencyMark];
  return resolveCurrencyMark(marks) !== resolveCurrencyMark(marks.reverse());
}

/** The first mark wins, except that a later one can say which dollar a bare `$` is. */
function resolveCurrencyMark(marks: CurrencyMark[]): CurrencyMark {
  const [firstMark = 'missing', ...laterMarks] = marks.filter((mark) => mark !== 'missing');
  if (firstMark !== 'dollar') return firstMark;
  return laterMarks.find((mark) => ['USD', 'CAD', 'AUD', 'unsupported'].includes(mark)) ?? 'dollar';
}

export function readDate(
  cellText: string | undefined,
  dateOrder: DateOrder | null,
): ParsedCell<DateReadings> {
  if (cellText === undefined) return { value: { dayFirst: null, monthFirst: null }, warnings: [] };
  const value = narrowDateReadings(parseDateReadings(cellText), dateOrder);
  return { value, warnings: value.dayFirst ? [] : [createWarning('invalidDate', cellText)] };
}
