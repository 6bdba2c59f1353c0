import { readEntries } from './entries';
import { getFileLayout, isReadable, listUnreadColumns, type SheetMapping } from './sheetMapping';
import { buildTable } from './table';
import type { ImportFile } from './types';

/** Reads the rows of every included sheet that has a set number column. */
export function readImportFile(allMappings: SheetMapping[]): ImportFile {
  const mappings = allMappings.filter(isReadable);
  const tables = mappings.map(buildTable);
  const results = tables.map((table) =>
    readEntries(table, tables.length > 1 ? table.mapping.sheet.name : ''),
  );
  const entries = results.flatMap((result) => result.entries);

  const { site, suggestedDestination = null } = getFileLayout(mappings);
  const statesOwnership = entries.some(
    ({ destination, sale }) => destination !== suggestedDestination || sale !== null,
  );
  return {
    site,
    suggestedDestination: statesOwnership ? null : suggestedDestination,
    rowCount: tables.reduce((count, { rows }) => count + rows.length, 0),
    entries,
    skippedRows: results.flatMap((result) => result.skippedRows),
    unmatchedEntries: results.flatMap((result) => result.unmatchedEntries),
    unreadColumns: mappings.flatMap(listUnreadColumns),
  };
}
