import type { OwnedItem } from '@/domain/ownedItem';
import type { Holding } from '@/domain/portfolio';

import { upsertRows } from '../bulkInsert';
import type { SqlConnection } from '../database';
import {
  CATALOG_ITEM_COLUMNS,
  type CatalogItemRow,
  joinCatalogItem,
  toCatalogItem,
} from './catalogItemRow';

/** The `OwnedItem` as JSON: one column reaches JavaScript much faster than fifteen. */
const OWNED_ITEM_COLUMN = `json_object(
  'id', id, 'kind', owned_items.kind, 'refId', owned_items.ref_id, 'quantity', quantity,
  'purchasePrice', CASE WHEN purchase_cents IS NOT NULL THEN
    json_object('cents', purchase_cents, 'currency', purchase_currency) END,
  'purchaseDate', purchase_date, 'condition', condition, 'source', source, 'notes', notes,
  'sale', CASE WHEN sale_cents IS NOT NULL THEN json_object('priceCents', sale_cents,
    'feesCents', sale_fees_cents, 'currency', sale_currency, 'date', sale_date) END,
  'createdAt', created_at
) AS owned_document`;

interface OwnedItemRow {
  owned_document: string;
}

function toOwnedItem(row: OwnedItemRow): OwnedItem {
  return JSON.parse(row.owned_document) as OwnedItem;
}

/** Oldest record first. */
export async function listOwnedItems(sql: SqlConnection): Promise<OwnedItem[]> {
  const rows = await sql.getAllAsync<OwnedItemRow>(
    `SELECT ${OWNED_ITEM_COLUMN} FROM owned_items ORDER BY rowid`,
    [],
  );
  return rows.map(toOwnedItem);
}

export async function listOwnedItemsByIds(sql: SqlConnection, ids: string[]): Promise<OwnedItem[]> {
  const rows = await sql.getAllAsync<OwnedItemRow>(
    `SELECT ${OWNED_ITEM_COLUMN} FROM owned_items WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return rows.map(toOwnedItem);
}

export async function findOwnedItem(sql: SqlConnection, id: string): Promise<OwnedItem | null> {
  const [ownedItem] = await listOwnedItemsByIds(sql, [id]);
  return ownedItem ?? null;
}

/** Every owned item, sold ones included, with its catalog entry. Oldest record first. */
export async function listHoldings(sql: SqlConnection): Promise<Holding[]> {
  const rows = await sql.getAllAsync<OwnedItemRow & (CatalogItemRow | { item_document: null })>(
    `SELECT ${OWNED_ITEM_COLUMN}, ${CATALOG_ITEM_COLUMNS}
     FROM owned_items LEFT ${joinCatalogItem('owned_items.kind', 'owned_items.ref_id')}
     ORDER BY owned_items.rowid`,
    [],
  );
  return rows.map((row) => ({
    ownedItem: toOwnedItem(row),
    catalogItem: row.item_document === null ? null : toCatalogItem(row),
  }));
}

/** Inserts each item, or updates the record with its id. */
export function saveOwnedItems(sql: SqlConnection, ownedItems: OwnedItem[]): Promise<void> {
  const rows = ownedItems.map((item) => ({
    id: item.id,
    kind: item.kind,
    ref_id: item.refId,
    quantity: item.quantity,
    purchase_cents: item.purchasePrice?.cents ?? null,
    purchase_currency: item.purchasePrice?.currency ?? null,
    purchase_date: item.purchaseDate,
    condition: item.condition,
    source: item.source,
    notes: item.notes,
    sale_cents: item.sale?.priceCents ?? null,
    sale_fees_cents: item.sale?.feesCents ?? null,
    sale_currency: item.sale?.currency ?? null,
    sale_date: item.sale?.date ?? null,
    created_at: item.createdAt,
  }));
  return upsertRows(sql, 'owned_items', rows);
}

export async function deleteOwnedItems(sql: SqlConnection, ids: string[]): Promise<void> {
  await sql.runAsync('DELETE FROM owned_items WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
