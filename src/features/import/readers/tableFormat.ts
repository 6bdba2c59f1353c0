import {
  type CurrencyMark,
  type DecimalSeparator,
  detectDecimalSeparator,
  findCurrencyText,
  isAmbiguousAmount,
  parseCurrencyMark,
} from './amounts';
import { type DateOrder, detectDateOrder, parseDateReadings } from './dates';
import { AMOUNT_FIELDS, type AmountField, type Field, type RowFields } from './fields';
import type { Table } from './table';
import { foldText } from './text';
import { parseWordMeaning } from './words';

/** What is decided once for a whole table. */
export interface TableFormat extends Omit<Table, 'rows'> {
  separator: DecimalSeparator | null;
  dateOrder: DateOrder | null;
  headingMarks: Map<AmountField, CurrencyMark>;
  /** False if the sale prices may be asking prices, so that they mark no row as sold. */
  salePriceImpliesSale: boolean;
}

export function detectTableFormat(table: Table): TableFormat {
  const { mapping, headings, rows } = table;
  const dates = listDistinctTexts(table, ['purchaseDate', 'saleDate']).map(parseDateReadings);
  const saleHeadingWords = foldText(headings.salePrice ?? '').split(' ');
  return {
    mapping,
    headings,
    separator: detectTableSeparator(table) ?? mapping.decimalSeparator,
    dateOrder: detectDateOrder(dates) ?? mapping.layout.dateOrder ?? null,
    headingMarks: new Map(AMOUNT_FIELDS.map((field) => [field, getHeadingMark(headings, field)])),
    salePriceImpliesSale:
      saleHeadingWords.some((word) => parseWordMeaning(word) === 'sold') ||
      rows.some(({ fields }) => /\d/.test(fields.number ?? '') && !hasValue(fields.salePrice)),
  };
}

/** A list often names its currency once, in the heading of the price paid. */
function getHeadingMark(headings: RowFields, field: AmountField): CurrencyMark {
  const ownText = findCurrencyText(headings[field] ?? '');
  return parseCurrencyMark(ownText || findCurrencyText(headings.pricePaid ?? ''));
}

/** Returns null if the table does not settle its decimal separator. */
export function detectTableSeparator(table: Table): DecimalSeparator | null {
  const { sheet, layout } = table.mapping;
  const amountTexts = listDistinctTexts(table, AMOUNT_FIELDS);
  // A site writes `5.100` with three decimals, whereas a person may mean thousands.
  const mayGroupWithPoints =
    layout.site === 'spreadsheet' &&
    amountTexts.some((text) => text.includes('.') && isAmbiguousAmount(text));
  const fallback = sheet.impliesDecimalPoint && !mayGroupWithPoints ? '.' : null;
  return detectDecimalSeparator(amountTexts, fallback);
}

export function listDistinctTexts({ rows }: Table, fields: readonly Field[]): string[] {
  const texts = new Set(fields.flatMap((field) => rows.map((row) => row.fields[field])));
  return [...texts].filter((text) => text !== undefined);
}

/** False for a blank cell, and for the zero that a formula leaves in an unused one. */
export function hasValue(amountText = ''): boolean {
  return /[1-9]/.test(amountText);
}
