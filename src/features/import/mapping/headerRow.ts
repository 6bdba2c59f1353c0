import { listTerms } from './headingTerms';
import { getCellLikelihood } from './numberColumn';
import { findHighest } from '../readers/findHighest';
import {
  getMedianCount,
  HEADER_SEARCH_ROW_COUNT,
  listFilledCells,
  type Sheet,
  type SheetRow,
} from '../readers/sheet';
import { isTotalRow } from '../readers/specialRows';

/** Above the likelihood of a year, which headings and titles also contain. */
const MIN_ITEM_LIKELIHOOD = 0.1;

/** The index of the row with the most heading-like cells; null if the list has no headings. */
export function guessHeaderIndex(sheet: Sheet): number | null {
  const rows = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const itemRows = rows.filter(mayListItem);
  const firstItemRowNumber = itemRows[0]?.rowNumber ?? Infinity;
  // A title has one cell, and so has the header of a list with one column.
  const minCellCount = Math.min(
    2,
    getMedianCount(itemRows.map((row) => listFilledCells(row).length)),
  );

  const candidates = rows.filter(
    (row) =>
      !itemRows.includes(row) &&
      listTextCells(row).length >= minCellCount &&
      // A summary above the header can hold numbers that resemble set numbers.
      (row.rowNumber < firstItemRowNumber || namesNumberColumn(row)),
  );
  const header = findHighest(candidates, scoreHeader);
  return header ? rows.indexOf(header) : null;
}

function mayListItem(row: SheetRow): boolean {
  return (
    !isTotalRow(row) && row.cells.some((cell) => getCellLikelihood(cell) > MIN_ITEM_LIKELIHOOD)
  );
}

function listTextCells(row: SheetRow): string[] {
  return listFilledCells(row).filter((cell) => !/^[$£€]?\d/.test(cell));
}

function namesNumberColumn(row: SheetRow): boolean {
  const knownHeadings = row.cells.map(listTerms).filter((terms) => terms.length > 0);
  const terms = knownHeadings.flat();
  const isMostlyKnown = knownHeadings.length > Math.max(1, listFilledCells(row).length * 0.6);
  return isMostlyKnown && (terms.includes('set') || terms.includes('identifier'));
}

function scoreHeader(row: SheetRow): number {
  const textCells = listTextCells(row);
  return textCells.length + 2 * textCells.filter((cell) => listTerms(cell).length > 0).length;
}
