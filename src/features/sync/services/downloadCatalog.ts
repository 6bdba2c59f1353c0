import type { AxiosInstance } from 'axios';

import { fetchCatalogPage } from '@/api/catalog';
import { getErrorStatus } from '@/api/httpClient';
import { type BulkStatement, runBulkStatements } from '@/db/bulkInsert';
import type { Database, SqlOperation } from '@/db/database';
import { buildStageInserts, createStage } from '@/db/repositories/catalogUpdate';
import type { CatalogVersion } from '@/db/repositories/catalogVersion';
import { getToday } from '@/domain/calendar/dates';
import type { Runtime } from '@/runtime/runtime';

export interface CatalogDownload {
  version: CatalogVersion;
  /** True if the stage holds the whole catalog, which then replaces the cached one. */
  isComplete: boolean;
  hasRows: boolean;
}

interface PreparedPage {
  version: CatalogVersion;
  nextCursor: string | null;
  progress: number;
  inserts: BulkStatement[];
}

export class StageWriteError extends Error {}

const EXPIRED_CURSOR_STATUS = 410;

/** Needs no transaction, because a stage is discarded after any failure. */
async function writeStage(database: Database, operation: SqlOperation<void>): Promise<void> {
  try {
    await database.read(operation);
  } catch (cause) {
    throw new StageWriteError('Writing the sync stage failed.', { cause });
  }
}

/** Keeps no reference to the parsed rows, so that they are freed before the next page arrives. */
async function preparePage(
  http: AxiosInstance,
  since: string | null,
  cursor: string | null,
): Promise<PreparedPage> {
  const page = await fetchCatalogPage(http, { since, cursor });
  const { catalogId, publishedAt, credits, nextCursor } = page;
  return {
    version: { catalogId, publishedAt, credits, syncedOn: getToday() },
    nextCursor,
    progress: (page.pageIndex + 1) / page.pageCount,
    inserts: buildStageInserts('sync', page),
  };
}

async function downloadPages(
  runtime: Runtime,
  cachedVersion: CatalogVersion | null,
): Promise<CatalogDownload> {
  const { services, database, syncStore } = runtime;
  const since = cachedVersion?.publishedAt ?? null;
  let page = await preparePage(services.http, since, null);

  // Changes from another database, or from one restored to an earlier state, do not fit the cache.
  const isCacheForeign =
    cachedVersion !== null &&
    (page.version.catalogId !== cachedVersion.catalogId ||
      Date.parse(page.version.publishedAt) < Date.parse(cachedVersion.publishedAt));
  if (isCacheForeign) return downloadPages(runtime, null);

  await writeStage(database, (sql) => createStage(sql, 'sync'));
  let hasRows = false;
  while (true) {
    const { version, nextCursor, progress, inserts } = page;
    hasRows ||= inserts.length > 0;
    syncStore.setState({ progress });
    // SQLite stages this page on its own thread while the next one downloads.
    const [nextPage] = await Promise.all([
      nextCursor === null ? null : preparePage(services.http, since, nextCursor),
      writeStage(database, (sql) => runBulkStatements(sql, inserts)),
    ]);
    if (!nextPage) return { version, isComplete: cachedVersion === null, hasRows };
    page = nextPage;
  }
}

/** Stages everything newer than the cached version, restarting once if the new version expires. */
export async function downloadCatalog(runtime: Runtime): Promise<CatalogDownload> {
  const cachedVersion = runtime.syncStore.getState().version;
  try {
    return await downloadPages(runtime, cachedVersion);
  } catch (error) {
    if (getErrorStatus(error) !== EXPIRED_CURSOR_STATUS) throw error;
    return downloadPages(runtime, cachedVersion);
  }
}
