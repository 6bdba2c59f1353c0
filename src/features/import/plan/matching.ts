import { type CatalogItem, getItemKey } from '@/domain/catalog/catalog';

import { getUnpaddedId } from '../readers/references';
import type { FileEntry, ImportFile } from '../readers/types';

export interface MatchedEntry extends FileEntry {
  catalogItem: CatalogItem;
}

/** A file whose entries are all in the catalog; the others have joined its skipped rows. */
export interface MatchedFile extends ImportFile {
  entries: MatchedEntry[];
}

/**
 * Replaces each figure's BrickLink id with its catalog id. An exact id wins; zero padding is
 * ignored only where that leaves one candidate, since `pln010` and `pln0010` both exist.
 */
export function translateMinifigIds(
  entries: FileEntry[],
  figIdByBricklinkId: Map<string, string>,
): FileEntry[] {
  const figIdByUnpaddedId = new Map<string, string | null>();
  for (const [bricklinkId, figId] of figIdByBricklinkId) {
    const unpaddedId = getUnpaddedId(bricklinkId);
    figIdByUnpaddedId.set(unpaddedId, figIdByUnpaddedId.has(unpaddedId) ? null : figId);
  }
  return entries.map((entry) => {
    if (entry.kind !== 'minifig') return entry;
    const figId =
      figIdByBricklinkId.get(entry.refId) ?? figIdByUnpaddedId.get(getUnpaddedId(entry.refId));
    return { ...entry, refId: figId ?? entry.refId };
  });
}

export function matchCatalogItems(file: ImportFile, catalogItems: CatalogItem[]): MatchedFile {
  const itemByKey = new Map(catalogItems.map((item) => [getItemKey(item).toLowerCase(), item]));
  const entries: MatchedEntry[] = [];
  // A row with several entries is still one skipped row.
  const skippedRowByNumber = new Map(file.skippedRows.map((row) => [row.label.rowNumber, row]));
  for (const entry of file.entries) {
    const catalogItem = itemByKey.get(getItemKey(entry).toLowerCase());
    if (catalogItem) {
      entries.push({ ...entry, refId: catalogItem.refId, catalogItem });
    } else {
      const reason = entry.kind === 'set' ? 'unknownSet' : 'unknownMinifig';
      skippedRowByNumber.set(entry.label.rowNumber, { label: entry.label, reason });
    }
  }
  return { ...file, entries, skippedRows: [...skippedRowByNumber.values()] };
}
