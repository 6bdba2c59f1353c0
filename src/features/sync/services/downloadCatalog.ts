import type { AxiosInstance } from 'axios';

import { fetchCatalogPage } from '@/api/catalog';
import { getErrorStatus } from '@/api/httpClient';
import type { BulkStatement } from '@/db/bulkInsert';
import { buildCatalogUpdate } from '@/db/repositories/catalogUpdate';
import type { CatalogVersion } from '@/db/repositories/catalogVersion';
import { getToday } from '@/domain/dates';

export interface CatalogDownload {
  version: CatalogVersion;
  /** True if `statements` hold the whole catalog, which then replaces the cached one. */
  isComplete: boolean;
  statements: BulkStatement[];
}

type ProgressListener = (progress: number) => void;

const EXPIRED_CURSOR_STATUS = 410;

async function downloadPages(
  http: AxiosInstance,
  cachedVersion: CatalogVersion | null,
  onProgress: ProgressListener,
): Promise<CatalogDownload> {
  const statements: BulkStatement[] = [];
  const since = cachedVersion?.publishedAt ?? null;
  let page = await fetchCatalogPage(http, { since, cursor: null });

  // Changes from another database, or from one restored to an earlier state, do not fit the cache.
  const isCacheForeign =
    cachedVersion !== null &&
    (page.catalogId !== cachedVersion.catalogId ||
      Date.parse(page.publishedAt) < Date.parse(cachedVersion.publishedAt));
  if (isCacheForeign) return downloadPages(http, null, onProgress);

  while (true) {
    statements.push(...buildCatalogUpdate(page));
    if (page.nextCursor === null) break;
    onProgress((page.pageIndex + 1) / page.pageCount);
    page = await fetchCatalogPage(http, { since, cursor: page.nextCursor });
  }
  onProgress(1);

  const { catalogId, publishedAt, credits } = page;
  return {
    version: { catalogId, publishedAt, credits, syncedOn: getToday() },
    isComplete: cachedVersion === null,
    statements,
  };
}

/** Downloads everything newer than `cachedVersion`, restarting once if its version expires. */
export async function downloadCatalog(
  http: AxiosInstance,
  cachedVersion: CatalogVersion | null,
  onProgress: ProgressListener,
): Promise<CatalogDownload> {
  try {
    return await downloadPages(http, cachedVersion, onProgress);
  } catch (error) {
    if (getErrorStatus(error) !== EXPIRED_CURSOR_STATUS) throw error;
    return downloadPages(http, cachedVersion, onProgress);
  }
}
