import {
  type CatalogItem,
  type CatalogSet,
  getItemKey,
  normalizeSetNumber,
} from '@/domain/catalog/catalog';

import type { FileEntry, ImportFile, RowLabel, SkipReason } from '../readers/types';

export interface MatchedEntry extends FileEntry {
  catalogItem: CatalogItem;
}

/** A file whose entries are all in the catalog; the others have joined its skipped rows. */
export interface MatchedFile extends ImportFile {
  name: string;
  entries: MatchedEntry[];
}

/** BrickLink has padded its ids over time: `sw453` and `sw0453` have the same key. */
export function getUnpaddedId(bricklinkId: string): string {
  return bricklinkId.toLowerCase().replace(/^([a-z]+)0+(?=\d)/, '$1');
}

/**
 * Replaces each minifigure's BrickLink id with its catalog id. An exact id wins; zero padding is
 * ignored only where that leaves one candidate, since `pln010` and `pln0010` both exist.
 */
export function translateMinifigIds(
  entries: FileEntry[],
  figIdByBricklinkId: Map<string, string>,
): FileEntry[] {
  if (!entries.some((entry) => entry.kind === 'minifig')) return entries;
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

/**
 * Replaces BrickLink's set numbers with the catalog's. In a file from another source `71039-2` is
 * already the catalog's, so there only numbers such as `col19-13` are replaced.
 */
export function translateSetNumbers(
  { site, entries }: ImportFile,
  setNumberByBricklinkNumber: Map<string, string>,
): FileEntry[] {
  const setNumberByKey = new Map(
    [...setNumberByBricklinkNumber].map(([number, setNumber]) => [getNumberKey(number), setNumber]),
  );
  return entries.map((entry) => {
    const isBricklinkNumber =
      entry.kind === 'set' && (site === 'bricklink' || /^col/i.test(entry.refId));
    const setNumber = isBricklinkNumber && setNumberByKey.get(getNumberKey(entry.label.number));
    return setNumber ? { ...entry, refId: setNumber } : entry;
  });
}

export function matchCatalogItems(
  file: ImportFile,
  catalogItems: CatalogItem[],
): Omit<MatchedFile, 'name'> {
  const itemByKey = new Map(catalogItems.map((item) => [getItemKey(item).toLowerCase(), item]));
  const entries: MatchedEntry[] = [];
  // The entries of one row share their label, so that row is skipped once.
  const reasonByLabel = new Map<RowLabel, SkipReason>();
  for (const entry of file.entries) {
    const outcome = matchEntry(entry, file, itemByKey);
    if (typeof outcome === 'string') reasonByLabel.set(entry.label, outcome);
    else entries.push(assignItem(entry, outcome));
  }
  const unmatchedRows = [...reasonByLabel].map(([label, reason]) => ({ label, reason }));
  const unmatchedEntries = file.entries.filter(({ label }) => reasonByLabel.has(label));
  return {
    ...file,
    entries,
    skippedRows: [...file.skippedRows, ...unmatchedRows],
    unmatchedEntries: [...file.unmatchedEntries, ...unmatchedEntries],
  };
}

export function assignItem(entry: FileEntry, catalogItem: CatalogItem): MatchedEntry {
  return { ...entry, kind: catalogItem.kind, refId: catalogItem.refId, catalogItem };
}

function matchEntry(
  { kind, refId, isKindInferred, label }: FileEntry,
  { site }: ImportFile,
  itemByKey: Map<string, CatalogItem>,
): CatalogItem | SkipReason {
  const findItem = (itemKind: typeof kind): CatalogItem | undefined =>
    itemByKey.get(getItemKey({ kind: itemKind, refId }).toLowerCase());
  const item = findItem(kind) ?? (isKindInferred ? findItem('set') : undefined);
  if (!item) return kind === 'set' ? 'unknownSet' : 'unknownMinifig';
  const isBricklinkSet = site === 'bricklink' && item.kind === 'set';
  return isBricklinkSet && namesOtherProduct(label.number, item) ? 'seriesMultipack' : item;
}

/** On BrickLink, the catalog's number of a series entry names a pack of that series. */
function namesOtherProduct(bricklinkNumber: string, set: CatalogSet): boolean {
  if (set.seriesNumber === null) return false;
  return getNumberKey(set.bricklinkNumber ?? '') !== getNumberKey(bricklinkNumber);
}

function getNumberKey(bricklinkNumber: string): string {
  return getUnpaddedId(normalizeSetNumber(bricklinkNumber));
}
