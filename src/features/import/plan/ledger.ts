import { getItemKey, type ItemRef } from '@/domain/catalog/catalog';
import type { ImportedCopies, ImportList, ImportSite } from '@/domain/collection/importSite';
import { groupByKey } from '@/domain/groupByKey';
import { hashText } from '@/domain/hashText';

import type { MatchedEntry } from './matching';
import { findHighest } from '../readers/findHighest';
import { getFileTitle } from '../readers/text';

/** The copies and wishes that the earlier imports of one list recorded. */
export interface Ledger {
  list: ImportList;
  copiesByItemKey: Map<string, ImportedCopies>;
}

interface ListedItems {
  site: ImportSite;
  name: string;
  entries: ItemRef[];
}

/** The name of a site's export often holds its date, so only a spreadsheet's identifies a list. */
function getListName({ site, name }: ListedItems): string {
  return site === 'spreadsheet' ? getFileTitle(name).toLowerCase() : '';
}

export function createLedger(file: ListedItems, importedCopies: ImportedCopies[]): Ledger {
  const listNumber = importedCopies.reduce((next, row) => Math.max(next, row.listNumber + 1), 0);
  return {
    list: { site: file.site, listNumber, listName: getListName(file) },
    copiesByItemKey: new Map(),
  };
}

/**
 * The ledger of the list that `file` is a later version of: one with the same site and name, at
 * least half of whose items are still in the file.
 */
export function findLedger(file: ListedItems, importedCopies: ImportedCopies[]): Ledger | null {
  const { site } = file;
  const listName = getListName(file);
  const itemKeys = new Set(file.entries.map(getItemKey));
  const copiesByListNumber = groupByKey(
    importedCopies.filter((row) => row.site === site && row.listName === listName),
    (row) => row.listNumber,
  );
  // The reversal makes the newest list win a tie.
  const match = findHighest([...copiesByListNumber].reverse(), ([, rows]) => {
    const sharedCount = rows.filter((row) => itemKeys.has(getItemKey(row))).length;
    return sharedCount >= rows.length / 2 ? sharedCount : 0;
  });
  if (!match) return null;
  const [listNumber, rows] = match;
  return {
    list: { site, listNumber, listName },
    copiesByItemKey: new Map(rows.map((row) => [getItemKey(row), row])),
  };
}

/** An item that the list has never named has an entry without copies. */
export function getLedgerEntry({ list, copiesByItemKey }: Ledger, item: ItemRef): ImportedCopies {
  const { kind, refId } = item;
  const { site, listNumber, listName } = list;
  return (
    copiesByItemKey.get(getItemKey(item)) ?? {
      site,
      listNumber,
      listName,
      kind,
      refId,
      quantity: 0,
      isWished: false,
      assumedCondition: null,
      checksum: null,
    }
  );
}

/** Covers the values of `entries`, but not their order or their positions in the file. */
export function computeEntryChecksum(entries: MatchedEntry[]): number {
  const texts = entries.map((entry) =>
    JSON.stringify([
      entry.quantity,
      entry.condition,
      entry.pricePaid?.cents,
      entry.pricePaid?.currencyMark,
      entry.purchaseDate.dayFirst,
      entry.location,
      entry.ownValue,
      entry.notes,
      entry.sale,
    ]),
  );
  return hashText(texts.sort().join());
}
