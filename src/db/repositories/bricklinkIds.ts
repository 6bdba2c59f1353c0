import type { SqlConnection } from '../database';

/** The id of every cached minifigure that has a BrickLink id, keyed by that id in lower case. */
export async function mapFigIdsByBricklinkId(sql: SqlConnection): Promise<Map<string, string>> {
  const rows = await sql.getAllAsync<{ bricklink_id: string; ref_id: string }>(
    `SELECT lower(bricklink_id) AS bricklink_id, ref_id FROM catalog_items
     WHERE kind = 'minifig' AND bricklink_id IS NOT NULL`,
    [],
  );
  return new Map(rows.map((row) => [row.bricklink_id, row.ref_id]));
}

/** The number of every cached set that BrickLink numbers differently, keyed by BrickLink's. */
export async function mapSetNumbersByBricklinkNumber(
  sql: SqlConnection,
): Promise<Map<string, string>> {
  const rows = await sql.getAllAsync<{ bricklink_number: string; ref_id: string }>(
    `SELECT bricklink_number, ref_id FROM catalog_items
     WHERE kind = 'set' AND bricklink_number IS NOT NULL`,
    [],
  );
  return new Map(rows.map((row) => [row.bricklink_number, row.ref_id]));
}
