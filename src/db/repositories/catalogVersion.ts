import type { CalendarDate } from '@/domain/calendar/dates';
import type { SourceCredit } from '@/domain/catalog/catalog';

import type { SqlConnection } from '../database';

export interface CatalogVersion {
  catalogId: string;
  /** The server's UTC timestamp, unchanged: it is the `since` of the next sync. */
  publishedAt: string;
  credits: SourceCredit[];
  /** The device's date at the last complete sync. */
  syncedOn: CalendarDate;
}

interface CatalogVersionRow {
  catalog_id: string;
  published_at: string;
  synced_on: CalendarDate;
  /** A JSON array. */
  credits: string;
}

/** Kept in the cache's own file, so that it commits and is deleted with the rows that it describes. */
export const storedCatalogVersion = {
  async read(sql: SqlConnection): Promise<CatalogVersion | null> {
    const [row] = await sql.getAllAsync<CatalogVersionRow>('SELECT * FROM catalog_version', []);
    if (!row) return null;
    return {
      catalogId: row.catalog_id,
      publishedAt: row.published_at,
      syncedOn: row.synced_on,
      credits: JSON.parse(row.credits),
    };
  },
  async write(sql: SqlConnection, version: CatalogVersion): Promise<void> {
    await sql.runAsync(
      `REPLACE INTO catalog_version (id, catalog_id, published_at, synced_on, credits)
       VALUES (1, ?, ?, ?, ?)`,
      [version.catalogId, version.publishedAt, version.syncedOn, JSON.stringify(version.credits)],
    );
  },
};
