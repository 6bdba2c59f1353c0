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
import { getHeadings } from './sheetMapping';
import type { Table } from './table';
import { foldText } from './text';
import { parseWordMeaning } from './words';

const REMAINING_COUNT_PATTERN = /stock|on hand|\bleft\b|remaining|unsold|owned|bestand/;
const LISTING_PATTERN = /^(for sale|selling|to sell)$/;

/** The conventions that apply to every row of a table. */
export interface TableFormat extends Omit<Table, 'rows'> {
  separator: DecimalSeparator | null;
  dateOrder: DateOrder | null;
  headingMarks: Map<AmountField, CurrencyMark>;
  /** False if the sale prices may be asking prices, so that they mark no row as sold. */
  salePriceImpliesSale: boolean;
  /** True if the quantity is headed "In stock" or the like, so that sold copies add to it. */
  quantityExcludesSold: boolean;
}

export function detectTableFormat(table: Table): TableFormat {
  const { mapping, headings } = table;
  const dates = listDistinctTexts(table, ['purchaseDate', 'saleDate']).map(parseDateReadings);
  return {
    mapping,
    headings,
    separator: detectTableSeparator(table) ?? mapping.decimalSeparator,
    dateOrder: detectDateOrder(dates) ?? mapping.layout.dateOrder ?? null,
    headingMarks: new Map(AMOUNT_FIELDS.map((field) => [field, getHeadingMark(headings, field)])),
    salePriceImpliesSale: areSalePricesRealised(table),
    quantityExcludesSold: REMAINING_COUNT_PATTERN.test(foldText(headings.quantity ?? '')),
  };
}

/** A "Sale price" can also be an asking price or, without a price paid beside it, a discount. */
function areSalePricesRealised({ mapping, headings, rows }: Table): boolean {
  if (mapping.columnIndexes.salePrice === undefined) return false;
  const headingWords = foldText(headings.salePrice ?? '').split(' ');
  if (headingWords.some((word) => parseWordMeaning(word) === 'sold')) return true;
  const hasListingColumn = getHeadings(mapping).some((heading) =>
    LISTING_PATTERN.test(foldText(heading)),
  );
  if (hasListingColumn || mapping.columnIndexes.pricePaid === undefined) return false;
  return rows.some(({ fields }) => /\d/.test(fields.number ?? '') && !hasValue(fields.salePrice));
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
