import type { SqlConnection } from '../database';

/** The id of every cached figure that has a BrickLink id, keyed by that id in lower case. */
export async function mapFigIdsByBricklinkId(sql: SqlConnection): Promise<Map<string, string>> {
  const rows = await sql.getAllAsync<{ bricklink_id: string; ref_id: string }>(
    `SELECT lower(bricklink_id) AS bricklink_id, ref_id FROM catalog_items
     WHERE kind = 'minifig' AND bricklink_id IS NOT NULL`,
    [],
  );
  return new Map(rows.map((row) => [row.bricklink_id, row.ref_id]));
}
