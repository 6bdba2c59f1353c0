import type { CalendarDate } from '@/domain/calendar/dates';
import type { ItemKind } from '@/domain/catalog/catalog';
import type { Condition, ItemSource, OwnedItem, Sale } from '@/domain/collection/ownedItem';
import type { Money } from '@/domain/money/money';
import type { Holding } from '@/domain/portfolio/portfolio';

import { upsertRows } from '../bulkInsert';
import type { SqlConnection } from '../database';
import { decodeItemSummary, type ItemDocument } from '../itemDocument';
import { listDocuments } from '../listDocuments';
import type { PriceDocument } from '../priceDocument';
import { joinCatalogItem } from './catalogItemRow';

const OWNED_ITEM_JSON = `json_array(
  id, owned_items.kind, owned_items.ref_id, quantity,
  CASE WHEN purchase_cents IS NOT NULL THEN
    json_object('cents', purchase_cents, 'currency', purchase_currency) END,
  purchase_date, condition, source, notes,
  CASE WHEN sale_cents IS NOT NULL THEN json_object('priceCents', sale_cents,
    'feesCents', sale_fees_cents, 'currency', sale_currency, 'date', sale_date) END,
  created_at, purchase_id, location,
  CASE WHEN own_value_cents IS NOT NULL THEN
    json_object('cents', own_value_cents, 'currency', own_value_currency) END
)`;

/** The value of `OWNED_ITEM_JSON`. A tuple parses in half the time of an object. */
type OwnedItemDocument = [
  id: string,
  kind: ItemKind,
  refId: string,
  quantity: number,
  purchasePrice: Money | null,
  purchaseDate: CalendarDate | null,
  condition: Condition,
  source: ItemSource,
  notes: string,
  sale: Sale | null,
  createdAt: string,
  purchaseId: string,
  location: string,
  ownValue: Money | null,
];

interface HoldingDocument {
  owned: OwnedItemDocument;
  item: ItemDocument | null;
  prices: PriceDocument | null;
}

function decodeOwnedItem(document: OwnedItemDocument): OwnedItem {
  return {
    id: document[0],
    kind: document[1],
    refId: document[2],
    quantity: document[3],
    purchasePrice: document[4],
    purchaseDate: document[5],
    condition: document[6],
    source: document[7],
    notes: document[8],
    sale: document[9],
    createdAt: document[10],
    purchaseId: document[11],
    location: document[12],
    ownValue: document[13],
  };
}

/** Oldest record first. */
export async function listOwnedItems(sql: SqlConnection): Promise<OwnedItem[]> {
  const documents = await listDocuments<OwnedItemDocument>(
    sql,
    `SELECT ${OWNED_ITEM_JSON} AS document FROM owned_items ORDER BY rowid`,
  );
  return documents.map(decodeOwnedItem);
}

export async function listOwnedItemsByIds(sql: SqlConnection, ids: string[]): Promise<OwnedItem[]> {
  const documents = await listDocuments<OwnedItemDocument>(
    sql,
    `SELECT ${OWNED_ITEM_JSON} AS document FROM owned_items
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return documents.map(decodeOwnedItem);
}

export async function findOwnedItem(sql: SqlConnection, id: string): Promise<OwnedItem | null> {
  const [ownedItem] = await listOwnedItemsByIds(sql, [id]);
  return ownedItem ?? null;
}

/** Every owned item, sold ones included, with its catalog entry. Oldest record first. */
export async function listHoldings(sql: SqlConnection): Promise<Holding[]> {
  const documents = await listDocuments<HoldingDocument>(
    sql,
    `SELECT concat(
       '{"owned":', ${OWNED_ITEM_JSON},
       ',"item":', coalesce(catalog_items.document, 'null'),
       ',"prices":', coalesce(current_prices.document, 'null'), '}'
     ) AS document
     FROM owned_items LEFT ${joinCatalogItem('owned_items.kind', 'owned_items.ref_id')}
     ORDER BY owned_items.rowid`,
  );
  return documents.map(({ owned, item, prices }) => ({
    ownedItem: decodeOwnedItem(owned),
    catalogItem: item && decodeItemSummary(item, prices),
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
    purchase_id: item.purchaseId,
    location: item.location,
    own_value_cents: item.ownValue?.cents ?? null,
    own_value_currency: item.ownValue?.currency ?? null,
  }));
  return upsertRows(sql, 'owned_items', rows);
}

export async function deleteOwnedItems(sql: SqlConnection, ids: string[]): Promise<void> {
  await sql.runAsync('DELETE FROM owned_items WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
