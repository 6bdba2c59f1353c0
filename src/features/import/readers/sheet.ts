import { assertColumnCount, MAX_COLUMN_COUNT } from './errors';

/** The header is among this many non-blank rows; titles and export details may precede it. */
export const HEADER_SEARCH_ROW_COUNT = 30;

export interface SheetRow {
  /** The row as a spreadsheet numbers it, or the position of an XML item, from 1. */
  rowNumber: number;
  /** Trimmed text. */
  cells: string[];
}

/** A CSV file, an XML list or one sheet of a workbook, as a grid of text without blank rows. */
export interface Sheet {
  /** The name in a workbook or the title of a collector's own CSV file; otherwise empty. */
  name: string;
  /** The first row of an XML list holds its tag names. */
  isXml: boolean;
  /** False for a file that a spreadsheet may have saved with decimal commas. */
  impliesDecimalPoint: boolean;
  rows: SheetRow[];
}

/** Returns null for a blank row. */
export function createSheetRow(rowNumber: number, cellTexts: string[]): SheetRow | null {
  const filledColumnCount = cellTexts.findLastIndex((text) => cleanCell(text) !== '') + 1;
  if (filledColumnCount === 0) return null;
  assertColumnCount(filledColumnCount);
  return { rowNumber, cells: cellTexts.slice(0, MAX_COLUMN_COUNT).map(cleanCell) };
}

export function listFilledCells({ cells }: SheetRow): string[] {
  return cells.filter((cell) => cell !== '');
}

/** The lower median, or 0 if `counts` is empty. */
export function getMedianCount(counts: number[]): number {
  const sortedCounts = [...counts].sort((first, second) => first - second);
  return sortedCounts[Math.floor((counts.length - 1) / 2)] ?? 0;
}

function cleanCell(text: string): string {
  return text.replaceAll('\0', '').trim();
}
