import type { SqlConnection } from '@/db/database';
import {
  mapFigIdsByBricklinkId,
  mapSetNumbersByBricklinkNumber,
} from '@/db/repositories/bricklinkIds';
import { findCatalogItem, listCatalogItems } from '@/db/repositories/catalog';
import {
  listImportedCopies,
  mapRecordedEquivalents,
  storedPickedMatches,
} from '@/db/repositories/importedCopies';
import { listOwnedItems } from '@/db/repositories/ownedItems';
import { listWishItems } from '@/db/repositories/wishlists';
import type { CatalogItem } from '@/domain/catalog/catalog';

import type { CollectionState } from '../plan/importPlan';
import {
  assignItem,
  matchCatalogItems,
  type MatchedFile,
  translateMinifigIds,
  translateSetNumbers,
} from '../plan/matching';
import { applyPickedItems, getRowKey, getRowText } from '../plan/pickedMatches';
import type { FileEntry, ImportFile } from '../readers/types';

function listRefIds(entries: FileEntry[]): string[] {
  return [...new Set(entries.map((entry) => entry.refId))];
}

export async function matchImportFile(
  sql: SqlConnection,
  file: ImportFile,
  fileName: string,
): Promise<MatchedFile> {
  const entries = translateMinifigIds(
    translateSetNumbers(file, await mapSetNumbersByBricklinkNumber(sql)),
    await mapFigIdsByBricklinkId(sql),
  );
  const setEntries = entries.filter((entry) => entry.kind === 'set' || entry.isKindInferred);
  const minifigEntries = entries.filter((entry) => entry.kind === 'minifig');
  const sets = await listCatalogItems(sql, 'set', listRefIds(setEntries));
  const minifigs = await listCatalogItems(sql, 'minifig', listRefIds(minifigEntries));
  const matchedFile = await applyStoredPicks(sql, {
    ...matchCatalogItems({ ...file, entries }, [...sets, ...minifigs]),
    name: fileName,
  });
  const equivalentsByRefId = await mapRecordedEquivalents(sql);
  return {
    ...matchedFile,
    entries: matchedFile.entries.map((entry) => {
      const equivalent = equivalentsByRefId.get(entry.refId);
      return equivalent ? assignItem(entry, equivalent) : entry;
    }),
  };
}

/** Matches the rows whose items the user picked in an earlier import. */
async function applyStoredPicks(sql: SqlConnection, file: MatchedFile): Promise<MatchedFile> {
  const storedMatches = await storedPickedMatches.read(sql);
  const itemsByRowKey = new Map<string, CatalogItem>();
  for (const { label } of file.unmatchedEntries) {
    const rowText = getRowText(label);
    const match = storedMatches.find((storedMatch) => storedMatch.rowText === rowText);
    const item = match && (await findCatalogItem(sql, match.kind, match.refId));
    if (item) itemsByRowKey.set(getRowKey(label), item);
  }
  return applyPickedItems(file, itemsByRowKey);
}

export async function readCollectionState(sql: SqlConnection): Promise<CollectionState> {
  return {
    ownedItems: await listOwnedItems(sql),
    wishItems: await listWishItems(sql),
    importedCopies: await listImportedCopies(sql),
  };
}
