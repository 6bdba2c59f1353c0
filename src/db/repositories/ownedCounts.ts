import type { SqlConnection } from '../database';

/** Unsold copies by set number. A standalone collectible figure counts as its one-bag set. */
export async function readOwnedSetCounts(sql: SqlConnection): Promise<Map<string, number>> {
  const rows = await sql.getAllAsync<{ ref_id: string; copy_count: number }>(
    `SELECT ref_id, sum(quantity) AS copy_count FROM (
       SELECT ref_id, quantity FROM owned_items WHERE kind = 'set' AND sale_cents IS NULL
       UNION ALL
       SELECT singles.ref_id, owned_items.quantity
       FROM owned_items
       CROSS JOIN set_minifigs ON fig_id = owned_items.ref_id
       CROSS JOIN catalog_items AS singles ON singles.kind = 'set' AND singles.ref_id = set_number
       WHERE owned_items.kind = 'minifig' AND sale_cents IS NULL AND is_collectible_figure
         AND (SELECT count(*) FROM set_minifigs WHERE set_number = singles.ref_id) = 1
     ) GROUP BY ref_id`,
    [],
  );
  return new Map(rows.map((row) => [row.ref_id, row.copy_count]));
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
