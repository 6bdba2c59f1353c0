import type { ImportSite } from '@/domain/collection/importSite';

import { guessAmountBases } from './amountBases';
import { guessColumns } from './guessColumns';
import { guessHeaderIndex } from './headerRow';
import { findNumberColumn } from './numberColumn';
import {
  findLayoutMatch,
  isPartsList,
  isReceivedOrderList,
  isSiteExport,
  type LayoutMatch,
} from './siteLayout';
import { DELIMITERS } from '../readers/csv';
import { assertRowCount, type FileProblem, ImportFileError } from '../readers/errors';
import type { Field } from '../readers/fields';
import { EXPECTED_HEADINGS, SPREADSHEET_LAYOUT } from '../readers/layouts';
import { listFilledCells, type Sheet } from '../readers/sheet';
import {
  BASIS_FIELDS,
  getBodyRows,
  isReadable,
  listColumns,
  listUnreadColumns,
  type SheetMapping,
} from '../readers/sheetMapping';
import { getSubheadingStatus } from '../readers/specialRows';
import { getFileTitle } from '../readers/text';
import { parseTitleStatus } from '../readers/words';

/**
 * Maps each non-empty sheet by the layout of any site that fits it, or by a guess if `pickedSite`
 * is `spreadsheet`. Throws `ImportFileError`.
 */
export function mapSheets(sheets: Sheet[], pickedSite: ImportSite, fileName = ''): SheetMapping[] {
  const mappings = sheets
    .map((sheet) => mapSheet(sheet, pickedSite, fileName))
    .filter((mapping) => getBodyRows(mapping).length > 0);
  if (mappings.length === 0) throw new ImportFileError({ code: 'noRows' });
  if (mappings.every(({ sheet }) => hasLinesInOneCell(sheet))) {
    throw new ImportFileError({ code: 'linesInOneCell' });
  }
  if (mappings.every(isPartsList)) throw new ImportFileError({ code: 'partsList' });
  if (mappings.some(isReceivedOrderList)) throw new ImportFileError({ code: 'receivedOrders' });

  const itemLists = mappings.filter((mapping) => isReadable(mapping) && !isPartsList(mapping));
  const includedMappings = itemLists.length > 0 ? itemLists : mappings;
  assertRowCount(includedMappings.flatMap(getBodyRows).length);
  return mappings.map((mapping) => ({
    ...mapping,
    isIncluded: includedMappings.includes(mapping),
  }));
}

/** Returns null if `mappings` can be read without the user's corrections. */
export function findMappingProblem(
  mappings: SheetMapping[],
  pickedSite: ImportSite,
): FileProblem | null {
  if (pickedSite === 'spreadsheet')
    return mappings.some(isReadable) ? null : { code: 'noSetNumbers' };
  if (mappings.some(({ layout }) => layout !== SPREADSHEET_LAYOUT)) return null;
  return {
    code: 'unknownColumns',
    site: pickedSite,
    expectedHeadings: EXPECTED_HEADINGS[pickedSite],
  };
}

/** Guesses every column of `sheet`, given its header row. */
export function guessMapping(sheet: Sheet, headerIndex: number | null): SheetMapping {
  const number = findNumberColumn(listColumns({ sheet, headerIndex }))?.index;
  return completeMapping({
    sheet,
    headerIndex,
    layout: SPREADSHEET_LAYOUT,
    columnIndexes: { number },
  });
}

/** Gives `field` the column at `columnIndex`, or none. The field that had that column loses it. */
export function assignColumn(
  mapping: SheetMapping,
  field: Field,
  columnIndex: number | null,
): SheetMapping {
  if (mapping.columnIndexes[field] === columnIndex) return mapping;
  const otherEntries = Object.entries(mapping.columnIndexes).filter(
    ([, index]) => index !== columnIndex,
  );
  const columnIndexes = { ...Object.fromEntries(otherEntries), [field]: columnIndex ?? undefined };
  const changedMapping = { ...mapping, columnIndexes };
  const basisField = BASIS_FIELDS.find((name) => name === field);
  if (!basisField) return changedMapping;
  const basis = guessAmountBases(changedMapping)[basisField];
  return { ...changedMapping, amountBases: { ...mapping.amountBases, [basisField]: basis } };
}

function mapSheet(sheet: Sheet, pickedSite: ImportSite, fileName: string): SheetMapping {
  const match = findLayoutMatch(sheet);
  // A collector's own headings, such as "Set number" and "Qty", can fit a site's layout by chance.
  if (match && (pickedSite !== 'spreadsheet' || isSiteExport(match))) return completeMapping(match);
  // A CSV file has no sheet name, so `Wishlist.csv` gives its rows their status instead.
  const namedSheet = { ...sheet, name: sheet.name || getFileTitle(fileName) };
  return guessMapping(namedSheet, guessHeaderIndex(sheet));
}

/** Guesses the columns that `match` leaves unread, such as those added to a site's export. */
function completeMapping(match: LayoutMatch): SheetMapping {
  const { sheet, headerIndex } = match;
  const columnIndexes = guessColumns(listUnreadColumns(match), match.columnIndexes);
  const completedMatch = { ...match, columnIndexes };
  const titleStatus = sheet.rows
    .slice(0, headerIndex ?? 0)
    .map(getSubheadingStatus)
    .findLast(Boolean);
  return {
    ...completedMatch,
    isIncluded: true,
    defaultStatus: titleStatus ?? parseTitleStatus(sheet.name) ?? 'owned',
    amountBases: guessAmountBases(completedMatch),
    decimalSeparator: null,
    wordMeanings: {},
  };
}

/** A spreadsheet program does this when it opens a CSV file with another delimiter than its own. */
function hasLinesInOneCell({ rows }: Sheet): boolean {
  const lines = rows.map(listFilledCells).flatMap((cells) => (cells.length === 1 ? cells : []));
  return DELIMITERS.some((delimiter) => {
    const delimitedLines = lines.filter((line) => line.includes(delimiter));
    return (
      delimitedLines.length > rows.length * 0.6 &&
      /^\D+$/.test(delimitedLines[0]?.slice(0, 20) ?? '')
    );
  });
}
