import type { ItemKind } from '@/domain/catalog';
import type { CalendarDate } from '@/domain/dates';
import type { Cents, Currency } from '@/domain/money';
import type { Condition, ItemSource, OwnedItem } from '@/domain/ownedItem';
import type { Holding } from '@/domain/portfolio';

import { upsertRows } from '../bulkInsert';
import type { SqlConnection } from '../database';
import {
  CATALOG_ITEM_COLUMNS,
  type CatalogItemRow,
  joinCatalogItem,
  toCatalogItem,
} from './catalogItemRow';

/** A currency, fee or sale date is null, and unread, whenever its amount is null. */
interface OwnedItemRow {
  id: string;
  kind: ItemKind;
  ref_id: string;
  quantity: number;
  purchase_cents: Cents | null;
  purchase_currency: Currency;
  purchase_date: CalendarDate | null;
  condition: Condition;
  source: ItemSource;
  notes: string;
  sale_cents: Cents | null;
  sale_fees_cents: Cents;
  sale_currency: Currency;
  sale_date: CalendarDate;
  created_at: string;
}

function toOwnedItem(row: OwnedItemRow): OwnedItem {
  return {
    id: row.id,
    kind: row.kind,
    refId: row.ref_id,
    quantity: row.quantity,
    purchasePrice:
      row.purchase_cents === null
        ? null
        : { cents: row.purchase_cents, currency: row.purchase_currency },
    purchaseDate: row.purchase_date,
    condition: row.condition,
    source: row.source,
    notes: row.notes,
    sale:
      row.sale_cents === null
        ? null
        : {
            priceCents: row.sale_cents,
            feesCents: row.sale_fees_cents,
            currency: row.sale_currency,
            date: row.sale_date,
          },
    createdAt: row.created_at,
  };
}

/** Oldest record first. */
export async function listOwnedItems(sql: SqlConnection): Promise<OwnedItem[]> {
  const rows = await sql.getAllAsync<OwnedItemRow>('SELECT * FROM owned_items ORDER BY rowid', []);
  return rows.map(toOwnedItem);
}

export async function listOwnedItemsByIds(sql: SqlConnection, ids: string[]): Promise<OwnedItem[]> {
  const rows = await sql.getAllAsync<OwnedItemRow>(
    'SELECT * FROM owned_items WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return rows.map(toOwnedItem);
}

export async function findOwnedItem(sql: SqlConnection, id: string): Promise<OwnedItem | null> {
  const [row] = await sql.getAllAsync<OwnedItemRow>('SELECT * FROM owned_items WHERE id = ?', [id]);
  return row ? toOwnedItem(row) : null;
}

/** Every owned item, sold ones included, with its catalog entry. Oldest record first. */
export async function listHoldings(sql: SqlConnection): Promise<Holding[]> {
  const rows = await sql.getAllAsync<OwnedItemRow & (CatalogItemRow | { item_document: null })>(
    `SELECT owned_items.*, ${CATALOG_ITEM_COLUMNS}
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
