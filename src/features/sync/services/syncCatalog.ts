import { fetchHighlights } from '@/api/catalog';
import { getErrorStatus } from '@/api/httpClient';
import { runBulkStatements } from '@/db/bulkInsert';
import { deleteCatalog } from '@/db/repositories/catalogUpdate';
import { storedCatalogVersion } from '@/db/repositories/catalogVersion';
import { replaceHighlights } from '@/db/repositories/highlights';
import { readFxTable } from '@/db/repositories/prices';
import type { Highlight } from '@/domain/highlights';
import { checkWishAlerts } from '@/features/wishlists/services/checkWishAlerts';
import type { Runtime, SyncFailure } from '@/runtime/runtime';

import { type CatalogDownload, downloadCatalog } from './downloadCatalog';

async function applyDownload(
  { database, queryClient, syncStore }: Runtime,
  { version, isComplete, statements }: CatalogDownload,
  highlights: Highlight[] | null,
): Promise<void> {
  const hasChanges = isComplete || statements.length > 0;
  const fxTable = await database.write(async (sql) => {
    if (isComplete) await deleteCatalog(sql);
    await runBulkStatements(sql, statements);
    if (highlights) await replaceHighlights(sql, highlights);
    await storedCatalogVersion.write(sql, version);
    return hasChanges ? readFxTable(sql) : syncStore.getState().fxTable;
  });
  syncStore.setState({ version, fxTable });
  await queryClient.invalidateQueries(hasChanges ? {} : { queryKey: ['catalog'] });
}

async function runSync(runtime: Runtime): Promise<SyncFailure | null> {
  const { services, syncStore } = runtime;
  let download: CatalogDownload;
  try {
    download = await downloadCatalog(services.http, syncStore.getState().version, (progress) =>
      syncStore.setState({ progress }),
    );
  } catch (error) {
    return getErrorStatus(error) === null ? 'unreachable' : 'serverError';
  }

  // New prices matter more than new highlights, so a failure here keeps the cached highlights.
  const highlights = await fetchHighlights(services.http).catch(() => null);
  try {
    await applyDownload(runtime, download, highlights);
    await checkWishAlerts(runtime);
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
  const { syncStore } = runtime;
  const { activeSync } = syncStore.getState();
  if (activeSync) return activeSync;

  const sync = runSync(runtime).then((failure) => {
    syncStore.setState({ activeSync: null, failure });
    return failure;
  });
  syncStore.setState({ activeSync: sync, progress: 0 });
  return sync;
}
