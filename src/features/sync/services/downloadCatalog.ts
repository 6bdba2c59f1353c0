import { fetchCatalogPage } from '@/api/catalog';
import { getErrorStatus } from '@/api/httpClient';
import type { ApiSchemas } from '@/api/types';
import { createStage, stageContent } from '@/db/repositories/catalogUpdate';
import type { CatalogVersion } from '@/db/repositories/catalogVersion';
import { getToday } from '@/domain/calendar/dates';
import type { Runtime } from '@/runtime/runtime';
import type { DownloadCheckpoint } from '@/runtime/syncState';

type CatalogPage = ApiSchemas['CatalogPage'];

export interface CatalogDownload {
  version: CatalogVersion;
  /** True if the stage holds the whole catalog, which then replaces the cached one. */
  isComplete: boolean;
  hasRows: boolean;
}

const EXPIRED_CURSOR_STATUS = 410;

/** False if `page` comes from another database, or from one restored to an earlier state. */
function isSuccessor(page: CatalogPage, version: CatalogVersion): boolean {
  return (
    page.catalogId === version.catalogId &&
    Date.parse(page.publishedAt) >= Date.parse(version.publishedAt)
  );
}

async function stagePage(runtime: Runtime, since: string | null, page: CatalogPage): Promise<void> {
  await runtime.database.write((sql) => stageContent(sql, 'sync', page));
  const { catalogId, nextCursor, pageIndex, pageCount } = page;
  runtime.syncStore.setState({
    checkpoint: nextCursor === null ? null : { catalogId, since, cursor: nextCursor },
    progress: (pageIndex + 1) / pageCount,
  });
}

/** Stages `firstPage` and every page after it. Resolves to the version that they belong to. */
async function stageRemainingPages(
  runtime: Runtime,
  since: string | null,
  firstPage: CatalogPage,
): Promise<CatalogVersion> {
  let page = firstPage;
  while (page.nextCursor !== null) {
    // SQLite stages this page on its own thread while the next one downloads.
    const nextPage = fetchCatalogPage(runtime.services.http, { since, cursor: page.nextCursor });
    const staging = stagePage(runtime, since, page);
    // A failed request must not end the sync before `staging` has saved its checkpoint.
    await Promise.allSettled([nextPage, staging]);
    await staging;
    page = await nextPage;
  }
  await stagePage(runtime, since, page);
  const { catalogId, publishedAt, credits } = page;
  return { catalogId, publishedAt, credits, syncedOn: getToday() };
}

/** Stages everything newer than `baseVersion`, or the whole catalog if that is null. */
async function startDownload(
  runtime: Runtime,
  baseVersion: CatalogVersion | null,
): Promise<CatalogDownload> {
  runtime.syncStore.setState({ checkpoint: null, progress: 0 });
  const since = baseVersion?.publishedAt ?? null;
  const page = await fetchCatalogPage(runtime.services.http, { since, cursor: null });
  if (baseVersion && !isSuccessor(page, baseVersion)) return startDownload(runtime, null);

  await runtime.database.write((sql) => createStage(sql, 'sync'));
  const version = await stageRemainingPages(runtime, since, page);
  // The last page holds only the credits, so a download of one page has no rows.
  return { version, isComplete: since === null, hasRows: page.nextCursor !== null };
}

async function resumeDownload(
  runtime: Runtime,
  { catalogId, since, cursor }: DownloadCheckpoint,
): Promise<CatalogDownload> {
  const page = await fetchCatalogPage(runtime.services.http, { since, cursor });
  if (page.catalogId !== catalogId) return startDownload(runtime, null);
  const version = await stageRemainingPages(runtime, since, page);
  return { version, isComplete: since === null, hasRows: true };
}

/**
 * Stages everything newer than the cached version. Resumes an interrupted download from its
 * checkpoint, and restarts once if the server no longer holds the version that the cursor pins.
 */
export async function downloadCatalog(runtime: Runtime): Promise<CatalogDownload> {
  const { version, checkpoint } = runtime.syncStore.getState();
  // After the cache was rebuilt, the staged changes have no base.
  const canResume = checkpoint !== null && checkpoint.since === (version?.publishedAt ?? null);
  try {
    return await (canResume
      ? resumeDownload(runtime, checkpoint)
      : startDownload(runtime, version));
  } catch (error) {
    if (getErrorStatus(error) !== EXPIRED_CURSOR_STATUS) throw error;
    return startDownload(runtime, version);
  }
}
