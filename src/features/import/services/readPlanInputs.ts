import type { SqlConnection } from '@/db/database';
import { mapFigIdsByBricklinkId } from '@/db/repositories/bricklinkIds';
import { listCatalogItems } from '@/db/repositories/catalog';
import { listImportedCopies } from '@/db/repositories/importedCopies';
import { listOwnedItems } from '@/db/repositories/ownedItems';
import { listWishItems } from '@/db/repositories/wishlists';
import type { ItemKind } from '@/domain/catalog/catalog';
import type { ImportSite } from '@/domain/collection/importSite';

import type { CollectionState } from '../plan/importPlan';
import { matchCatalogItems, type MatchedFile, translateMinifigIds } from '../plan/matching';
import type { FileEntry, ImportFile } from '../readers/types';

function listRefIds(entries: FileEntry[], kind: ItemKind): string[] {
  return [...new Set(entries.filter((entry) => entry.kind === kind).map((entry) => entry.refId))];
}

export async function matchImportFile(sql: SqlConnection, file: ImportFile): Promise<MatchedFile> {
  // Mapping the ids scans every cached figure, so a file of sets does without it.
  const entries = file.entries.some((entry) => entry.kind === 'minifig')
    ? translateMinifigIds(file.entries, await mapFigIdsByBricklinkId(sql))
    : file.entries;
  const sets = await listCatalogItems(sql, 'set', listRefIds(entries, 'set'));
  const minifigs = await listCatalogItems(sql, 'minifig', listRefIds(entries, 'minifig'));
  return matchCatalogItems({ ...file, entries }, [...sets, ...minifigs]);
}

export async function readCollectionState(
  sql: SqlConnection,
  site: ImportSite,
): Promise<CollectionState> {
  return {
    ownedItems: await listOwnedItems(sql),
    wishItems: await listWishItems(sql),
    importedCopies: (await listImportedCopies(sql)).filter((copies) => copies.site === site),
  };
}
