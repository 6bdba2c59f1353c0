import type { MinifigCopies, OwnedMinifig } from '@/domain/collection/ownedMinifigs';
import { groupByKey } from '@/domain/groupByKey';
import { getSearchText } from '@/domain/search/searchText';

import type { SqlConnection } from '../database';
import {
  ITEM_SUMMARY_COLUMNS,
  type ItemSummaryRow,
  joinItemSummary,
  toItemSummary,
} from './catalogItemRow';
import { FIGURELESS_BAGS_QUERY } from './collectibles';
import { type OwnedItemRow, toMoney } from '../rows/ownedItemRow';

/**
 * One `CopiesRow` per unsold record and figure. A set's own value does not apply to its figures. A
 * collectible's one-bag set stands in for a figure that the catalog does not list yet.
 */
export const COPIES_QUERY = `
  SELECT 'minifig' AS kind, fig_id, owned_items.quantity * set_minifigs.quantity AS quantity,
    condition, location, notes, set_number, 'set' AS source,
    NULL AS own_value_cents, NULL AS own_value_currency
  FROM owned_items CROSS JOIN set_minifigs ON set_number = ref_id
  WHERE owned_items.kind = 'set' AND sale_cents IS NULL
  UNION ALL
  SELECT kind, ref_id, quantity, condition, location, notes, NULL, source,
    own_value_cents, own_value_currency
  FROM owned_items WHERE kind = 'minifig' AND sale_cents IS NULL
  UNION ALL
  SELECT kind, ref_id, quantity, condition, location, notes, ref_id, 'set', NULL, NULL
  FROM owned_items
  WHERE kind = 'set' AND sale_cents IS NULL AND ref_id IN (${FIGURELESS_BAGS_QUERY})`;

type CopiesRow = { fig_id: string; set_number: string | null } & Pick<
  OwnedItemRow,
  | 'kind'
  | 'quantity'
  | 'condition'
  | 'location'
  | 'notes'
  | 'source'
  | 'own_value_cents'
  | 'own_value_currency'
>;

function toMinifigCopies(row: CopiesRow): MinifigCopies {
  return {
    quantity: row.quantity,
    condition: row.condition,
    setNumber: row.set_number,
    source: row.source,
    ownValue: toMoney(row.own_value_cents, row.own_value_currency),
  };
}

type OwnedMinifigRow = { figId: string; itemText: string } & (ItemSummaryRow | { kind: null });

/** The figures inside unsold sets, by the current catalog, and the unsold standalone figures. */
export async function listOwnedMinifigs(sql: SqlConnection): Promise<OwnedMinifig[]> {
  const copiesRows = await sql.getAllAsync<CopiesRow>(COPIES_QUERY, []);
  const copiesByFigId = groupByKey(copiesRows, (row) => row.fig_id);
  const kindsByFigId = Object.fromEntries(copiesRows.map((row) => [row.fig_id, row.kind]));
  const rows = await sql.getAllAsync<OwnedMinifigRow>(
    `SELECT key AS figId, coalesce(search_text, '') AS itemText,
       ${ITEM_SUMMARY_COLUMNS}
     FROM json_each(?) LEFT ${joinItemSummary('value', 'key')} ORDER BY key`,
    [JSON.stringify(kindsByFigId)],
  );
  return rows.map((row) => {
    const copies = copiesByFigId.get(row.figId) ?? [];
    const recordTexts = copies.flatMap((copy) => [copy.set_number, copy.location, copy.notes]);
    return {
      figId: row.figId,
      minifig: row.kind === null ? null : toItemSummary(row),
      searchText: row.itemText + getSearchText(recordTexts),
      copies: copies.map(toMinifigCopies),
    };
  });
}

export async function listMinifigCopies(
  sql: SqlConnection,
  figId: string,
): Promise<MinifigCopies[]> {
  const rows = await sql.getAllAsync<CopiesRow>(
    `SELECT * FROM (${COPIES_QUERY}) WHERE fig_id = ?`,
    [figId],
  );
  return rows.map(toMinifigCopies);
}

export async function countOwnedMinifigs(sql: SqlConnection): Promise<number> {
  const [row] = await sql.getAllAsync<{ copyCount: number | null }>(
    `SELECT sum(quantity) AS copyCount FROM (${COPIES_QUERY})`,
    [],
  );
  return row?.copyCount ?? 0;
}
