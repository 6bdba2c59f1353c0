import type { OwnedItem } from '@/domain/ownedItem';
import type { Holding } from '@/domain/portfolio';

import { upsertRows } from '../bulkInsert';
import type { SqlConnection, SqlValue } from '../database';
import { decodeCatalogItem, type ItemDocument } from '../itemDocument';
import type { PriceDocument } from '../priceDocument';
import { joinCatalogItem } from './catalogItemRow';

const OWNED_ITEM_JSON = `json_object(
  'id', id, 'kind', owned_items.kind, 'refId', owned_items.ref_id, 'quantity', quantity,
  'purchasePrice', CASE WHEN purchase_cents IS NOT NULL THEN
    json_object('cents', purchase_cents, 'currency', purchase_currency) END,
  'purchaseDate', purchase_date, 'condition', condition, 'source', source, 'notes', notes,
  'sale', CASE WHEN sale_cents IS NOT NULL THEN json_object('priceCents', sale_cents,
    'feesCents', sale_fees_cents, 'currency', sale_currency, 'date', sale_date) END,
  'createdAt', created_at
)`;

type HoldingDocument = [OwnedItem, ItemDocument | null, PriceDocument | null];

/**
 * Parses the JSON column `document` of each row of `query`. The rows travel as one text, which
 * reaches JavaScript and parses much faster than thousands of cells.
 */
async function listDocuments<Document>(
  sql: SqlConnection,
  query: string,
  parameters: SqlValue[] = [],
): Promise<Document[]> {
  const [row] = await sql.getAllAsync<{ documents: string }>(
    `SELECT concat('[', group_concat(document), ']') AS documents FROM (${query})`,
    parameters,
  );
  return JSON.parse(row?.documents ?? '[]') as Document[];
}

/** Oldest record first. */
export function listOwnedItems(sql: SqlConnection): Promise<OwnedItem[]> {
  return listDocuments(
    sql,
    `SELECT ${OWNED_ITEM_JSON} AS document FROM owned_items ORDER BY rowid`,
  );
}

export function listOwnedItemsByIds(sql: SqlConnection, ids: string[]): Promise<OwnedItem[]> {
  return listDocuments(
    sql,
    `SELECT ${OWNED_ITEM_JSON} AS document FROM owned_items
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}

export async function findOwnedItem(sql: SqlConnection, id: string): Promise<OwnedItem | null> {
  const [ownedItem] = await listOwnedItemsByIds(sql, [id]);
  return ownedItem ?? null;
}

/** Every owned item, sold ones included, with its catalog entry. Oldest record first. */
export async function listHoldings(sql: SqlConnection): Promise<Holding[]> {
  const documents = await listDocuments<HoldingDocument>(
    sql,
    `SELECT concat('[', ${OWNED_ITEM_JSON}, ',', coalesce(catalog_items.document, 'null'), ',',
       coalesce(current_prices.document, 'null'), ']') AS document
     FROM owned_items LEFT ${joinCatalogItem('owned_items.kind', 'owned_items.ref_id')}
     ORDER BY owned_items.rowid`,
  );
  return documents.map(([ownedItem, item, prices]) => ({
    ownedItem,
    catalogItem: item && decodeCatalogItem(item, prices),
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
