import type { CatalogItem } from '@/domain/catalog/catalog';
import type { PickedMatch } from '@/domain/collection/importSite';

import { assignItem, type MatchedFile } from './matching';
import type { RowLabel } from '../readers/types';

/** Identifies a row within one file. */
export function getRowKey({ sheetName, rowNumber }: RowLabel): string {
  return `${sheetName}!${rowNumber}`;
}

/** Identifies a row across files. Null for a label such as `MOC`, which unrelated rows share. */
export function getRowText({ number, name }: RowLabel): string | null {
  return name !== '' || /\d/.test(number) ? `${number} ${name}`.toLowerCase() : null;
}

/** Matches unmatched rows to the items picked for them, which replace any earlier picks. */
export function applyPickedItems(
  file: MatchedFile,
  itemsByRowKey: ReadonlyMap<string, CatalogItem>,
): MatchedFile {
  if (itemsByRowKey.size === 0) return file;
  const lacksPick = ({ label }: { label: RowLabel }): boolean =>
    !itemsByRowKey.has(getRowKey(label));
  const pickedEntries = file.unmatchedEntries.flatMap((entry) => {
    const item = itemsByRowKey.get(getRowKey(entry.label));
    return item ? assignItem(entry, item) : [];
  });
  return {
    ...file,
    entries: [...file.entries.filter(lacksPick), ...pickedEntries],
    skippedRows: file.skippedRows.filter(lacksPick),
  };
}

/** Adds the picks of `file` to `storedMatches`, replacing those with the same `rowText`. */
export function mergePickedMatches(storedMatches: PickedMatch[], file: MatchedFile): PickedMatch[] {
  const matchesByRowText = new Map(storedMatches.map((match) => [match.rowText, match]));
  const unmatchedRowKeys = new Set(file.unmatchedEntries.map(({ label }) => getRowKey(label)));
  for (const { label, kind, refId } of file.entries) {
    const rowText = unmatchedRowKeys.has(getRowKey(label)) ? getRowText(label) : null;
    if (rowText !== null) matchesByRowText.set(rowText, { rowText, kind, refId });
  }
  return [...matchesByRowText.values()];
}
