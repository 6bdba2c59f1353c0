import type { SqlConnection } from '../database';

/** Unsold copies by set number. */
export async function readOwnedSetCounts(sql: SqlConnection): Promise<Map<string, number>> {
  const rows = await sql.getAllAsync<{ ref_id: string; copy_count: number }>(
    `SELECT ref_id, sum(quantity) AS copy_count FROM owned_items
     WHERE kind = 'set' AND sale_cents IS NULL GROUP BY ref_id`,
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
