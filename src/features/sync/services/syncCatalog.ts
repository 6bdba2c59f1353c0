import { isRequestError } from '@/api/httpClient';
import {
  applyStage,
  deleteCatalog,
  dropStage,
  hasStagedItems,
} from '@/db/repositories/catalogUpdate';
import { storedCatalogVersion } from '@/db/repositories/catalogVersion';
import { replaceHighlights } from '@/db/repositories/highlights';
import { readFxTable } from '@/db/repositories/prices';
import { rebuildSearchIndex } from '@/db/repositories/searchIndex';
import { HIGHLIGHT_LIST_NAMES } from '@/domain/catalog/highlights';
import type { Runtime } from '@/runtime/runtime';
import type { SyncFailure } from '@/runtime/syncState';

import { type CatalogDownload, downloadCatalog } from './downloadCatalog';
import { downloadHighlights, type HighlightsByListName } from './downloadHighlights';
import { classifySyncError } from '../syncFailure';

async function applyDownload(
  { database, queryClient, syncStore }: Runtime,
  { version, isComplete, hasRows }: CatalogDownload,
  highlightsByListName: HighlightsByListName,
): Promise<void> {
  const hasChanges = isComplete || hasRows;
  const fxTable = await database.write(async (sql) => {
    if (isComplete) await deleteCatalog(sql);
    else if ((await storedCatalogVersion.read(sql)) === null) {
      throw new Error('The cache was rebuilt during the download, so the delta has no base.');
    }
    await applyStage(sql, 'sync');
    if (isComplete || (await hasStagedItems(sql, 'sync'))) await rebuildSearchIndex(sql);
    await dropStage(sql, 'sync');
    for (const [listName, highlights] of highlightsByListName) {
      await replaceHighlights(sql, listName, highlights);
    }
    await storedCatalogVersion.write(sql, version);
    return hasChanges ? readFxTable(sql) : syncStore.getState().fxTable;
  });
  const failedListNames = HIGHLIGHT_LIST_NAMES.filter((name) => !highlightsByListName.has(name));
  syncStore.setState({ version, fxTable, failedListNames });
  await queryClient.invalidateQueries(hasChanges ? {} : { queryKey: ['catalog', 'highlights'] });
}

async function runSync(runtime: Runtime): Promise<SyncFailure | null> {
  const baseVersion = runtime.syncStore.getState().version;
  try {
    const download = await downloadCatalog(runtime);
    await applyDownload(runtime, download, await downloadHighlights(runtime.services.http));
    return null;
  } catch (error) {
    const wasCacheRecreated = baseVersion !== null && runtime.syncStore.getState().version === null;
    if (wasCacheRecreated) return runSync(runtime);
    if (!isRequestError(error)) console.warn('The catalog sync failed.', error);
    return classifySyncError(error);
  }
}

/**
 * Brings the cached catalog up to date in one transaction; an interrupted sync changes nothing.
 * Joins a sync that is in progress. Resolves to the failure, if any.
 */
export function syncCatalog(runtime: Runtime): Promise<SyncFailure | null> {
  const { syncStore } = runtime;
  const { activeSync } = syncStore.getState();
  if (activeSync) return activeSync;

  const sync = runSync(runtime).then((failure) => {
    syncStore.setState(({ failedListNames, failedAttemptCount }) => ({
      activeSync: null,
      failure,
      failedAttemptCount: failure || failedListNames.length > 0 ? failedAttemptCount + 1 : 0,
    }));
    return failure;
  });
  syncStore.setState({ activeSync: sync });
  return sync;
}
