import Papa from 'papaparse';

import { assertRowCount, ImportFileError } from './errors';
import { findHighest } from './findHighest';
import { createSheetRow, HEADER_SEARCH_ROW_COUNT, type Sheet, type SheetRow } from './sheet';

/** The comma is last because it loses a tie: `21309;99,90` has two cells, with a decimal comma. */
export const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 20_000;

export function readCsvSheet(text: string): Sheet {
  const delimiter =
    findHighest(DELIMITERS, (candidate) => scoreGrid(parseSample(text, candidate))) ?? ',';
  // Papa Parse sees a quote only directly after the delimiter.
  const unpaddedText = hasPaddedDelimiter(parseSample(text, delimiter))
    ? text.replaceAll(`${delimiter} "`, `${delimiter}"`)
    : text;
  const rows = parseRows(unpaddedText, delimiter);
  return { name: '', isXml: false, impliesDecimalPoint: delimiter === ',', rows };
}

/** The leading records that `delimiter` splits into two or more cells. */
function parseSample(text: string, delimiter: string): string[][] {
  const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), { delimiter, newline: '\n' });
  return data.filter((cells) => cells.length > 1);
}

/** Many wide records of equal width score highest. Papa Parse's own guess fails on title rows. */
function scoreGrid(records: string[][]): number {
  const delimiterCountByWidth = new Map<number, number>();
  for (const { length } of records) {
    delimiterCountByWidth.set(length, (delimiterCountByWidth.get(length) ?? 0) + length - 1);
  }
  return records.length + Math.max(0, ...delimiterCountByWidth.values());
}

function hasPaddedDelimiter(records: string[][]): boolean {
  return records.filter((cells) => cells[1]?.startsWith(' ')).length > records.length / 2;
}

function parseRows(text: string, delimiter: string, quoteChar = '"'): SheetRow[] {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  let hasUnclosedQuote = false;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    quoteChar,
    step: ({ data: cells, errors }, parser) => {
      rowNumber += 1;
      // A stray quote inside a cell is harmless; one that joins cells or rows loses data.
      hasUnclosedQuote = errors.some(
        ({ code }) => code === 'MissingQuotes' || cells.some((cell) => /[\n\t]/.test(cell)),
      );
      if (hasUnclosedQuote) return parser.abort();
      const row = createSheetRow(rowNumber, cells);
      if (row) rows.push({ rowNumber, cells: row.cells.map(unescapeFormula) });
      assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
    },
  });
  if (!hasUnclosedQuote) return rows;
  // BrickLink's tab-separated export quotes nothing, so a quote in it is text.
  if (delimiter === '\t' && quoteChar === '"') return parseRows(text, delimiter, '\0');
  throw new ImportFileError({ code: 'unclosedQuote', lineNumber: rowNumber });
}

/** CSV writers put an apostrophe before text that a spreadsheet would run as a formula. */
function unescapeFormula(cell: string): string {
  return cell.replace(/^'(?=\s*[=+\-@])/, '');
}
