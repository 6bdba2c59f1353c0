import { fetchHighlights } from '@/api/catalog';
import { getErrorStatus } from '@/api/httpClient';
import { applyStage, deleteCatalog, dropStage } from '@/db/repositories/catalogUpdate';
import { storedCatalogVersion } from '@/db/repositories/catalogVersion';
import { replaceHighlights } from '@/db/repositories/highlights';
import { readFxTable } from '@/db/repositories/prices';
import type { Highlight } from '@/domain/catalog/highlights';
import type { Runtime, SyncFailure } from '@/runtime/runtime';

import { type CatalogDownload, downloadCatalog, StageWriteError } from './downloadCatalog';

async function applyDownload(
  { database, queryClient, syncStore }: Runtime,
  { version, isComplete, hasRows }: CatalogDownload,
  highlights: Highlight[] | null,
): Promise<void> {
  const hasChanges = isComplete || hasRows;
  const fxTable = await database.write(async (sql) => {
    if (isComplete) await deleteCatalog(sql);
    await applyStage(sql, 'sync');
    if (highlights) await replaceHighlights(sql, highlights);
    await storedCatalogVersion.write(sql, version);
    return hasChanges ? readFxTable(sql) : syncStore.getState().fxTable;
  });
  syncStore.setState({ version, fxTable });
  await queryClient.invalidateQueries(hasChanges ? {} : { queryKey: ['catalog'] });
}

async function runSync(runtime: Runtime): Promise<SyncFailure | null> {
  let download: CatalogDownload;
  try {
    download = await downloadCatalog(runtime);
  } catch (error) {
    if (error instanceof StageWriteError) return 'storage';
    return getErrorStatus(error) === null ? 'unreachable' : 'serverError';
  }

  // New prices matter more than new highlights, so a failure here keeps the cached highlights.
  const highlights = await fetchHighlights(runtime.services.http).catch(() => null);
  try {
    await applyDownload(runtime, download, highlights);
    return null;
  } catch {
    return 'storage';
  }
}

/**
 * Brings the cached catalog up to date in one transaction; an interrupted sync changes nothing.
 * Joins a sync that is in progress. Resolves to the failure, if any.
 */
export function syncCatalog(runtime: Runtime): Promise<SyncFailure | null> {
  const { database, syncStore } = runtime;
  const { activeSync } = syncStore.getState();
  if (activeSync) return activeSync;

  const sync = runSync(runtime).then(async (failure) => {
    // This only frees memory, so its own failure does not fail the sync.
    await database.read((sql) => dropStage(sql, 'sync')).catch(() => undefined);
    syncStore.setState({ activeSync: null, failure });
    return failure;
  });
  syncStore.setState({ activeSync: sync, progress: 0 });
  return sync;
}
