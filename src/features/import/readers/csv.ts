import Papa from 'papaparse';

import { assertRowCount, ImportFileError } from './errors';
import { CSV_LAYOUTS, PARTS_LIST_HEADINGS } from './layouts';
import {
  type ColumnMapping,
  extractFields,
  findColumnMapping,
  normalizeLabel,
  type Table,
  type TableRow,
} from './table';

const DELIMITERS = [',', ';', '\t', '|'];
/** Title rows and export details may precede the header. */
const MAX_HEADER_LINE_NUMBER = 30;
const MAX_HEADER_LENGTH = 10_000;
/** A spreadsheet's total row also sums the set numbers, which gives another valid number. */
const TOTAL_LABEL_PATTERN = /^\s*(grand |sub)?totals?:?\s*$/i;

interface Header {
  lineIndex: number;
  delimiter: string;
  headings: string[];
}

interface CsvRecord {
  rowNumber: number;
  cells: string[];
}

/** Returns null when no line near the top is the header of a known layout. */
export function readCsvTable(text: string): Table | null {
  const leadingLines = text.split('\n', MAX_HEADER_LINE_NUMBER);
  const candidates = leadingLines.flatMap((line, lineIndex) =>
    DELIMITERS.map((delimiter) => ({ lineIndex, delimiter, headings: splitLine(line, delimiter) })),
  );
  for (const header of candidates) {
    const mapping = findColumnMapping(header.headings, CSV_LAYOUTS);
    if (mapping === null) continue;
    // A parts list that names each part's set has the columns of Rebrickable's set list.
    if (mapping.layout.site === 'rebrickable' && isPartsListHeader(header)) break;
    const bodyOffset = leadingLines.slice(0, header.lineIndex + 1).join('\n').length + 1;
    return readBody(text.slice(bodyOffset), header, mapping);
  }
  if (candidates.some(isPartsListHeader)) throw new ImportFileError({ code: 'partsList' });
  return null;
}

function splitLine(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(line.slice(0, MAX_HEADER_LENGTH), { delimiter }).data[0] ?? [];
}

function isPartsListHeader({ headings }: Header): boolean {
  const partsLabels = PARTS_LIST_HEADINGS.map(normalizeLabel);
  return headings.some((heading) => partsLabels.includes(normalizeLabel(heading)));
}

function readBody(body: string, header: Header, mapping: ColumnMapping): Table {
  const { delimiter, headings } = header;
  // Papa Parse sees a quote only directly after the delimiter.
  const hasPaddedDelimiter = headings.slice(1).every((heading) => heading.startsWith(' '));
  const records = parseRecords(
    hasPaddedDelimiter ? body.replaceAll(`${delimiter} "`, `${delimiter}"`) : body,
    header,
  );
  // Some exports write more cells than headings in every row.
  const columnCount = Math.max(headings.length, getMedianCellCount(records));
  return {
    layout: mapping.layout,
    impliesDecimalPoint: delimiter === ',',
    rows: records.map(({ rowNumber, cells }) => ({
      rowNumber,
      fields: extractFields(cells, mapping),
      skipReason: getSkipReason(cells, columnCount),
    })),
  };
}

function getSkipReason(cells: string[], columnCount: number): TableRow['skipReason'] {
  if (TOTAL_LABEL_PATTERN.test(cells[0] ?? '')) return 'totalRow';
  return hasText(cells.slice(columnCount)) ? 'extraCells' : undefined;
}

function parseRecords(body: string, header: Header, quoteChar = '"'): CsvRecord[] {
  const records: CsvRecord[] = [];
  let rowNumber = header.lineIndex + 1;
  let hasUnclosedQuote = false;
  Papa.parse<string[]>(body, {
    delimiter: header.delimiter,
    newline: '\n',
    quoteChar,
    step: ({ data: cells, errors }, parser) => {
      rowNumber += 1;
      // A stray quote inside a cell is harmless; one that joins cells or rows loses data.
      hasUnclosedQuote = errors.some(
        ({ code }) => code === 'MissingQuotes' || cells.some((cell) => /[\n\t]/.test(cell)),
      );
      if (hasUnclosedQuote) parser.abort();
      else if (hasText(cells)) records.push({ rowNumber, cells });
      assertRowCount(records.length);
    },
  });
  if (!hasUnclosedQuote) return records;
  // BrickLink's tab-separated export quotes nothing, so a quote in it is text.
  if (header.delimiter === '\t' && quoteChar === '"') return parseRecords(body, header, '\0');
  throw new ImportFileError({ code: 'unclosedQuote', lineNumber: rowNumber });
}

function hasText(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

function getMedianCellCount(records: CsvRecord[]): number {
  const cellCounts = records
    .map(({ cells }) => cells.length)
    .sort((first, second) => first - second);
  return cellCounts[Math.floor((cellCounts.length - 1) / 2)] ?? 0;
}
