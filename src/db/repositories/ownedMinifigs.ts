import type { Minifig } from '@/domain/catalog/catalog';
import type { MinifigCopies, OwnedMinifig } from '@/domain/collection/ownedMinifigs';
import { groupByKey } from '@/domain/groupByKey';

import type { SqlConnection } from '../database';
import {
  ITEM_SUMMARY_COLUMNS,
  type ItemSummaryRow,
  joinItemSummary,
  toItemSummary,
} from './catalogItemRow';

/** One `MinifigCopies` row, with its `figId`, per unsold record and figure. */
const COPIES_QUERY = `
  SELECT fig_id AS figId, owned_items.quantity * set_minifigs.quantity AS quantity, condition,
    set_number AS setNumber, 'set' AS source
  FROM owned_items CROSS JOIN set_minifigs ON set_number = ref_id
  WHERE kind = 'set' AND sale_cents IS NULL
  UNION ALL
  SELECT ref_id, quantity, condition, NULL, source
  FROM owned_items WHERE kind = 'minifig' AND sale_cents IS NULL`;

type OwnedMinifigRow = { figId: string; itemText: string } & (ItemSummaryRow | { kind: null });

/** The figures inside unsold sets, by the current catalog, and the unsold standalone figures. */
export async function listOwnedMinifigs(sql: SqlConnection): Promise<OwnedMinifig[]> {
  const copiesByFigId = groupByKey(
    await sql.getAllAsync<MinifigCopies & { figId: string }>(COPIES_QUERY, []),
    ({ figId }) => figId,
  );
  // A withdrawn figure has an empty search_text, and one that the catalog lacks has none.
  const rows = await sql.getAllAsync<OwnedMinifigRow>(
    `SELECT value AS figId, coalesce(nullif(search_text, ''), name, value) AS itemText,
       ${ITEM_SUMMARY_COLUMNS}
     FROM json_each(?) LEFT ${joinItemSummary("'minifig'", 'value')}`,
    [JSON.stringify([...copiesByFigId.keys()].sort())],
  );
  return rows.map((row) => {
    const copies = copiesByFigId.get(row.figId) ?? [];
    const setNumbers = copies.flatMap(({ setNumber }) => setNumber ?? []);
    return {
      figId: row.figId,
      minifig: row.kind === null ? null : (toItemSummary(row) as Minifig),
      searchText: [row.itemText, ...setNumbers].join(' ').toLowerCase(),
      copies,
    };
  });
}

export function listMinifigCopies(sql: SqlConnection, figId: string): Promise<MinifigCopies[]> {
  return sql.getAllAsync(
    `SELECT quantity, condition, setNumber, source FROM (${COPIES_QUERY}) WHERE figId = ?`,
    [figId],
  );
}

export async function countOwnedMinifigs(sql: SqlConnection): Promise<number> {
  const [row] = await sql.getAllAsync<{ copyCount: number | null }>(
    `SELECT sum(quantity) AS copyCount FROM (${COPIES_QUERY})`,
    [],
  );
  return row?.copyCount ?? 0;
}
