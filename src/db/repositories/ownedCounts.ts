import type { SqlConnection } from '../database';
import { COLLECTIBLE_PAIRS_QUERY } from './collectibles';

/**
 * The unsold `copy_count` of each `set_number`. A standalone collectible figure counts as its one-bag
 * set, and a complete series also as one of each of its bags.
 */
export const OWNED_SETS_QUERY = `
  SELECT set_number, sum(quantity) AS copy_count FROM (
    SELECT ref_id AS set_number, quantity FROM owned_items WHERE kind = 'set' AND sale_cents IS NULL
    UNION ALL
    SELECT set_number, quantity
    FROM owned_items CROSS JOIN (${COLLECTIBLE_PAIRS_QUERY}) ON fig_id = ref_id
    WHERE kind = 'minifig' AND sale_cents IS NULL
    UNION ALL
    SELECT singles.ref_id, quantity
    FROM owned_items
    CROSS JOIN catalog_items AS bundles
    ON bundles.kind = owned_items.kind AND bundles.ref_id = owned_items.ref_id
    CROSS JOIN catalog_items AS singles ON singles.series_number = bundles.series_number
    WHERE bundles.collectible_kind = 'completeSeries' AND singles.collectible_kind = 'single'
      AND sale_cents IS NULL
  ) GROUP BY set_number`;

/** Unsold copies by set number. */
export async function readOwnedSetCounts(sql: SqlConnection): Promise<Map<string, number>> {
  const rows = await sql.getAllAsync<{ set_number: string; copy_count: number }>(
    OWNED_SETS_QUERY,
    [],
  );
  return new Map(rows.map((row) => [row.set_number, row.copy_count]));
}

/** Unsold copies of a figure, standalone or inside a set. */
export async function countOwnedMinifigCopies(sql: SqlConnection, figId: string): Promise<number> {
  const [row] = await sql.getAllAsync<{ copy_count: number | null }>(
    `SELECT sum(owned_items.quantity * coalesce(set_minifigs.quantity, 1)) AS copy_count
     FROM owned_items
     LEFT JOIN set_minifigs ON kind = 'set' AND set_number = ref_id AND fig_id = ?1
     WHERE sale_cents IS NULL AND (fig_id IS NOT NULL OR (kind = 'minifig' AND ref_id = ?1))`,
    [figId],
  );
  return row?.copy_count ?? 0;
}
