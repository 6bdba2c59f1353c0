import { type CatalogItem, getItemKey, ITEM_KINDS, type ItemRef } from '@/domain/catalog/catalog';
import { groupByKey } from '@/domain/groupByKey';
import type { Cents, Currency } from '@/domain/money/money';
import {
  getWishlistNameKey,
  type Wish,
  type WishItem,
  type Wishlist,
  type WishlistContents,
} from '@/domain/wishlists/wishlist';

import { upsertRows } from '../bulkInsert';
import type { SqlConnection } from '../database';
import { listCatalogItems } from './catalog';
import { listEquivalentItems } from './collectibles';

interface WishItemRow extends Omit<WishItem, 'targetPrice' | 'alerted' | 'isAlertDismissed'> {
  cents: Cents | null;
  currency: Currency;
  alerted: number;
  isAlertDismissed: number;
}

export function listWishlists(sql: SqlConnection): Promise<Wishlist[]> {
  return sql.getAllAsync(
    'SELECT id, name, sort_order AS "order" FROM wishlists ORDER BY sort_order',
    [],
  );
}

/** Rejects if a name is already that of another list, ignoring case. */
export async function saveWishlists(sql: SqlConnection, wishlists: Wishlist[]): Promise<void> {
  for (const { id, name, order } of wishlists) {
    await sql.runAsync(
      `INSERT INTO wishlists (id, name, name_key, sort_order) VALUES (?1, ?2, ?3, ?4)
       ON CONFLICT (id) DO UPDATE SET name = ?2, name_key = ?3, sort_order = ?4`,
      [id, name, getWishlistNameKey(name), order],
    );
  }
}

/** Also deletes the list's items. */
export async function deleteWishlist(sql: SqlConnection, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM wishlists WHERE id = ?', [id]);
}

export async function listWishItems(sql: SqlConnection): Promise<WishItem[]> {
  const rows = await sql.getAllAsync<WishItemRow>(
    `SELECT id, wishlist_id AS wishlistId, kind, ref_id AS refId, price_type AS priceType,
       target_cents AS cents, target_currency AS currency, created_at AS createdAt,
       alerted, is_alert_dismissed AS isAlertDismissed, retirement_alert AS retirementAlert
     FROM wish_items ORDER BY rowid`,
    [],
  );
  return rows.map(({ cents, currency, alerted, isAlertDismissed, ...fields }) => ({
    ...fields,
    targetPrice: cents === null ? null : { cents, currency },
    alerted: alerted === 1,
    isAlertDismissed: isAlertDismissed === 1,
  }));
}

/** Every wish item with its catalog entry, newest first. */
export async function listWishes(sql: SqlConnection): Promise<Wish[]> {
  const wishItems = await listWishItems(sql);
  const catalogItemsByKey = new Map<string, CatalogItem>();
  for (const kind of ITEM_KINDS) {
    const refIds = wishItems.filter((item) => item.kind === kind).map((item) => item.refId);
    for (const catalogItem of await listCatalogItems(sql, kind, refIds)) {
      catalogItemsByKey.set(getItemKey(catalogItem), catalogItem);
    }
  }
  const equivalentItems = await listEquivalentItems(sql, wishItems);
  const equivalentsByRefId = groupByKey(equivalentItems, ({ originalRefId }) => originalRefId);
  return wishItems
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .map((wishItem) => ({
      wishItem,
      catalogItem: catalogItemsByKey.get(getItemKey(wishItem)) ?? null,
      equivalentItems: equivalentsByRefId.get(wishItem.refId) ?? [],
    }));
}

export async function listWishlistContents(sql: SqlConnection): Promise<WishlistContents[]> {
  const wishes = await listWishes(sql);
  return (await listWishlists(sql)).map((wishlist) => ({
    ...wishlist,
    wishes: wishes.filter(({ wishItem }) => wishItem.wishlistId === wishlist.id),
  }));
}

/** An item replaces any other with the same reference in its list. */
export function saveWishItems(sql: SqlConnection, wishItems: WishItem[]): Promise<void> {
  const rows = wishItems.map((wishItem) => ({
    id: wishItem.id,
    wishlist_id: wishItem.wishlistId,
    kind: wishItem.kind,
    ref_id: wishItem.refId,
    price_type: wishItem.priceType,
    target_cents: wishItem.targetPrice?.cents ?? null,
    target_currency: wishItem.targetPrice?.currency ?? null,
    alerted: wishItem.alerted,
    is_alert_dismissed: wishItem.isAlertDismissed,
    retirement_alert: wishItem.retirementAlert,
    created_at: wishItem.createdAt,
  }));
  return upsertRows(sql, 'wish_items', rows);
}

export async function deleteWishItems(sql: SqlConnection, ids: string[]): Promise<void> {
  await sql.runAsync('DELETE FROM wish_items WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}

/**
 * Deletes the wish items of `acquiredItems` from every list, whatever their price type. Resolves
 * to the deleted items, which `saveWishItems` restores.
 */
export async function fulfilWishes(
  sql: SqlConnection,
  acquiredItems: ItemRef[],
): Promise<WishItem[]> {
  const equivalentItems = await listEquivalentItems(sql, acquiredItems);
  const itemKeys = new Set([...acquiredItems, ...equivalentItems].map(getItemKey));
  const wishItems = (await listWishItems(sql)).filter((item) => itemKeys.has(getItemKey(item)));
  await deleteWishItems(
    sql,
    wishItems.map(({ id }) => id),
  );
  return wishItems;
}
