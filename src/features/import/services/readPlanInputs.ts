import type { SqlConnection } from '@/db/database';
import {
  mapFigIdsByBricklinkId,
  mapSetNumbersByBricklinkNumber,
} from '@/db/repositories/bricklinkIds';
import { listCatalogItems } from '@/db/repositories/catalog';
import { listImportedCopies, mapRecordedEquivalents } from '@/db/repositories/importedCopies';
import { listOwnedItems } from '@/db/repositories/ownedItems';
import { listWishItems } from '@/db/repositories/wishlists';

import type { CollectionState } from '../plan/importPlan';
import {
  assignItem,
  matchCatalogItems,
  type MatchedFile,
  translateMinifigIds,
  translateSetNumbers,
} from '../plan/matching';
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
  const matchedFile = matchCatalogItems({ ...file, entries }, [...sets, ...minifigs]);
  const equivalentsByRefId = await mapRecordedEquivalents(sql);
  return {
    ...matchedFile,
    name: fileName,
    entries: matchedFile.entries.map((entry) => {
      const equivalent = equivalentsByRefId.get(entry.refId);
      return equivalent ? assignItem(entry, equivalent) : entry;
    }),
  };
}

export async function readCollectionState(sql: SqlConnection): Promise<CollectionState> {
  return {
    ownedItems: await listOwnedItems(sql),
    wishItems: await listWishItems(sql),
    importedCopies: await listImportedCopies(sql),
  };
}
