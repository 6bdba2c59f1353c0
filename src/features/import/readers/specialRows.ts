import { listFilledCells, type SheetRow } from './sheet';
import { foldText, joinPatterns } from './text';
import { parseTitleStatus, type RowStatus } from './words';

/** A spreadsheet's total row also sums the set numbers, which gives another valid number. */
const TOTAL_LABEL_PATTERN = joinPatterns(
  /^(grand |sub ?)?total[est]?( (sets|items|pieces|value|cost|paid|spent|general))?$/,
  /^(sum|(gesamt|zwischen)?summe|(ins)?gesamt|(sub)?totaal|summ?a|i alt|yhteens.|razem)$/,
);

/** Three or more digits that are not a year. */
const SET_NUMBER_PATTERN = /\b(?!20[0-3]\d\b)\d{3}/;

export function isTotalRow({ cells }: SheetRow): boolean {
  return TOTAL_LABEL_PATTERN.test(foldText(cells.find((cell) => /^[a-z]/i.test(cell)) ?? ''));
}

/** The status that a row with one cell, such as "Wishlist", gives the rows under it. */
export function getSubheadingStatus(row: SheetRow): RowStatus | undefined {
  const [title = '', ...otherCells] = listFilledCells(row);
  const isSubheading =
    otherCells.length === 0 && row.cells.indexOf(title) <= 1 && !SET_NUMBER_PATTERN.test(title);
  return isSubheading ? parseTitleStatus(title) : undefined;
}
