import writeXlsxFile, { type CellObject } from 'write-excel-file/universal-single-thread';

import type { CalendarDate } from '@/domain/calendar/dates';
import type { Cents, Currency } from '@/domain/money/money';
import { i18n } from '@/i18n';
import type { reports } from '@/i18n/en/reports';

const DEFAULT_COLUMN_WIDTH = 14;
const DEFAULT_FONT = { fontFamily: 'Arial', fontSize: 10 };
const HEADING_STYLE = {
  fontWeight: 'bold',
  textColor: '#FFFFFF',
  backgroundColor: '#1D3AA8',
  alignVertical: 'center',
  wrap: true,
  height: 34,
} as const;

type Cell = CellObject | null;

export interface Column<Row> {
  name: keyof typeof reports.workbook.headings;
  /** In characters. */
  width?: number;
  getCell: (row: Row) => Cell;
}

export interface Worksheet {
  sheet: string;
  columns: { width: number }[];
  data: Cell[][];
}

/** The text format keeps `8831-5` and `=1+1` text even after the user edits the cell. */
export function createTextCell(text: string | null | undefined): Cell {
  return text ? { type: String, value: text, format: '@' } : null;
}

export function createCountCell(count: number): Cell {
  return { type: Number, value: count, align: 'center' };
}

export function createAmountCell(cents: Cents | null | undefined): Cell {
  if (cents === null || cents === undefined) return null;
  return { type: Number, value: cents / 100, format: '#,##0.00', align: 'right', indent: 1 };
}

/** A date without a time parses as UTC midnight, which the workbook stores as a whole day. */
export function createDateCell(date: CalendarDate | null | undefined, format = 'yyyy-mm-dd'): Cell {
  return date ? { type: Date, value: new Date(date), format, align: 'left' } : null;
}

export function buildWorksheet<Row>(
  name: keyof typeof reports.workbook.sheets,
  columns: Column<Row>[],
  rows: Row[],
  currency: Currency,
): Worksheet {
  const cellRows = rows.map((row) => columns.map(({ getCell }) => getCell(row)));
  const headings = columns.map((column, index) => ({
    ...HEADING_STYLE,
    align: cellRows.find((cells) => cells[index])?.[index]?.align,
    value: i18n.t(`reports.workbook.headings.${column.name}`, { currency }),
  }));
  return {
    sheet: i18n.t(`reports.workbook.sheets.${name}`),
    columns: columns.map(({ width = DEFAULT_COLUMN_WIDTH }) => ({ width })),
    data: [headings, ...cellRows],
  };
}

export async function writeWorkbook(worksheets: Worksheet[]): Promise<Uint8Array<ArrayBuffer>> {
  const sheets = worksheets.map((worksheet) => ({ ...worksheet, stickyRowsCount: 1 }));
  return new Uint8Array(await writeXlsxFile(sheets, DEFAULT_FONT).toArrayBuffer());
}
