import type { CatalogVersion } from '@/db/repositories/catalogVersion';
import type { HighlightListName } from '@/domain/catalog/highlights';
import type { FxTable } from '@/domain/money/exchange';

export type SyncFailure = 'offline' | 'unreachable' | 'serverError' | 'storage' | 'unexpected';

/** The request that continues an interrupted download. The earlier pages are still staged. */
export interface DownloadCheckpoint {
  catalogId: string;
  since: string | null;
  cursor: string;
}

interface SyncActivity {
  /** The sync in progress. It resolves to its failure, if any, and never rejects. */
  activeSync: Promise<SyncFailure | null> | null;
  /** The staged share of the current download, from 0 to 1. */
  progress: number;
  checkpoint: DownloadCheckpoint | null;
  /** Why the cached prices may be out of date. */
  failure: SyncFailure | null;
  /** The lists whose request failed in the last sync. They keep their cached rows. */
  failedListNames: HighlightListName[];
  /** The number of consecutive syncs that failed, wholly or for a list. */
  failedAttemptCount: number;
}

export interface SyncState extends SyncActivity {
  /** Null until the first sync completes. */
  version: CatalogVersion | null;
  fxTable: FxTable;
}

export const NO_SYNC_ACTIVITY: SyncActivity = {
  activeSync: null,
  progress: 0,
  checkpoint: null,
  failure: null,
  failedListNames: [],
  failedAttemptCount: 0,
};
