import { type Field, FIELDS, type RowFields } from './fields';
import { parseNumberCell } from './setNumbers';
import { getMedianCount, type SheetRow } from './sheet';
import { getBodyRows, getHeadings, type SheetMapping } from './sheetMapping';
import { getSubheadingStatus, isTotalRow } from './specialRows';
import type { RowStatus } from './words';

export interface TableRow {
  rowNumber: number;
  fields: RowFields;
  /** The status of the nearest subheading above, such as "Sold", or else the sheet's. */
  defaultStatus: RowStatus;
  /** `extraCells` is a value past the last column, so cells may be under the wrong headings. */
  skipReason?: 'extraCells' | 'totalRow' | 'noItem';
}

/** A sheet reduced to the fields of its mapping. */
export interface Table {
  mapping: SheetMapping;
  headings: RowFields;
  rows: TableRow[];
}

const FREE_TEXT_FIELDS: Field[] = ['name', 'location', 'notes'];
/** What people and accounting formats put in a cell without a value. */
const PLACEHOLDER_PATTERN = /^[$£€]?\s*[-–—?]+\s*€?$|^#?n\/a$/i;
/** A blank cell, or the zero that a formula leaves in an unused row. */
const ZERO_PATTERN = /^[\s$£€0.,%-]*$/;

export function buildTable(mapping: SheetMapping): Table {
  const headings = getHeadings(mapping);
  const bodyRows = getBodyRows(mapping);
  const columns = FIELDS.flatMap((field) => {
    const index = mapping.columnIndexes[field];
    return index === undefined ? [] : { field, index };
  });
  // Some exports write more cells than headings in every row.
  const columnCount =
    mapping.headerIndex === null
      ? Infinity
      : Math.max(headings.length, getMedianCount(bodyRows.map(({ cells }) => cells.length)));

  const fieldHeadings = extractFields(headings, columns);
  let { defaultStatus } = mapping;
  const rows = bodyRows.map((row): TableRow => {
    defaultStatus = getSubheadingStatus(row) ?? defaultStatus;
    const cells = mapping.layout.site === 'bricklink' ? row.cells.map(decodeEntities) : row.cells;
    const fields = extractFields(cells, columns);
    return {
      rowNumber: row.rowNumber,
      fields: splitNumberCell(fields),
      defaultStatus,
      skipReason:
        getSkipReason(row, columnCount) ??
        (namesNoItem(row, fields, fieldHeadings) ? 'noItem' : undefined),
    };
  });
  return { mapping, headings: fieldHeadings, rows: inheritOrderFields(rows) };
}

function getSkipReason(row: SheetRow, columnCount: number): TableRow['skipReason'] {
  if (isTotalRow(row)) return 'totalRow';
  return row.cells.slice(columnCount).some((cell) => cell !== '') ? 'extraCells' : undefined;
}

/** True for a repeated header, a subheading, an unlabelled total or a row of unused formulas. */
function namesNoItem(row: SheetRow, { number, name }: RowFields, headings: RowFields): boolean {
  if (number !== undefined) return number === headings.number;
  return name === undefined && row.cells.filter((cell) => !ZERO_PATTERN.test(cell)).length <= 1;
}

function extractFields(cells: string[], columns: { field: Field; index: number }[]): RowFields {
  const fields: RowFields = {};
  for (const { field, index } of columns) {
    const text = cells[index];
    if (text && (FREE_TEXT_FIELDS.includes(field) || !PLACEHOLDER_PATTERN.test(text))) {
      fields[field] = text;
    }
  }
  return fields;
}

/** Leaves the bare number, joined with its variant, in `number`. */
function splitNumberCell(fields: RowFields): RowFields {
  if (fields.number === undefined) return fields;
  const { number, name, quantity } = parseNumberCell(fields.number);
  const variant = fields.variant && !/-\d+$/.test(number) && parseNumberCell(fields.variant).number;
  return { name, quantity, ...fields, number: variant ? `${number}-${variant}` : number };
}

/** BrickLink's order download has a row for each order, followed by the rows of its items. */
function inheritOrderFields(rows: TableRow[]): TableRow[] {
  let orderFields: RowFields = {};
  return rows.flatMap((row) => {
    const { orderId, number, purchaseDate, currency, orderStatus } = row.fields;
    if (orderId === undefined) return { ...row, fields: { ...orderFields, ...row.fields } };
    orderFields = { purchaseDate, currency, orderStatus };
    return number === undefined ? [] : row;
  });
}

const NAMED_ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

/** BrickLink writes entities such as `&#40;` in its CSV as well as in its XML. */
function decodeEntities(text: string): string {
  if (!text.includes('&')) return text;
  return text
    .replace(/&(amp|lt|gt|quot|apos);/g, (entity, name: string) => NAMED_ENTITIES[name] ?? entity)
    .replace(/&#(\d{1,6}|x[\da-f]{1,5});/gi, (_, code: string) =>
      String.fromCodePoint(Number(`0${code}`)),
    );
}
