import type { OwnedItem } from '@/domain/collection/ownedItem';
import type { Holding } from '@/domain/portfolio/portfolio';

import { upsertRows } from '../bulkInsert';
import type { SqlConnection } from '../database';
import {
  ITEM_SUMMARY_COLUMNS,
  type ItemSummaryRow,
  joinItemSummary,
  toItemSummary,
} from './catalogItemRow';
import { type OwnedItemRow, toOwnedItem, toOwnedItemRow } from '../rows/ownedItemRow';

/** Oldest record first. */
export async function listOwnedItems(sql: SqlConnection): Promise<OwnedItem[]> {
  const rows = await sql.getAllAsync<OwnedItemRow>('SELECT * FROM owned_items ORDER BY rowid', []);
  return rows.map(toOwnedItem);
}

/** The records `ids` and the other parts of their purchases. Oldest record first. */
export async function listPurchaseParts(sql: SqlConnection, ids: string[]): Promise<OwnedItem[]> {
  const rows = await sql.getAllAsync<OwnedItemRow>(
    `SELECT * FROM owned_items WHERE purchase_id IN (
       SELECT purchase_id FROM owned_items WHERE id IN (SELECT value FROM json_each(?))
     ) ORDER BY rowid`,
    [JSON.stringify(ids)],
  );
  return rows.map(toOwnedItem);
}

/** Every owned item, sold ones included, with its catalog entry. Oldest record first. */
export async function listHoldings(sql: SqlConnection): Promise<Holding[]> {
  const rows = await sql.getAllAsync<ItemSummaryRow & { owned_item_id: string }>(
    `SELECT id AS owned_item_id, ${ITEM_SUMMARY_COLUMNS}
     FROM owned_items CROSS ${joinItemSummary('owned_items.kind', 'owned_items.ref_id')}`,
    [],
  );
  const summariesById = new Map(rows.map((row) => [row.owned_item_id, toItemSummary(row)]));
  return (await listOwnedItems(sql)).map((ownedItem) => ({
    ownedItem,
    catalogItem: summariesById.get(ownedItem.id) ?? null,
  }));
}

/** Inserts each item, or updates the record with its id. */
export function saveOwnedItems(sql: SqlConnection, ownedItems: OwnedItem[]): Promise<void> {
  return upsertRows(sql, 'owned_items', ownedItems.map(toOwnedItemRow));
}

export async function deleteOwnedItems(sql: SqlConnection, ids: string[]): Promise<void> {
  await sql.runAsync('DELETE FROM owned_items WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
