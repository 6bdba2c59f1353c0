import type { SqlConnection } from '@/db/database';
import { findCatalogItem } from '@/db/repositories/catalog';
import { saveOwnedItems } from '@/db/repositories/ownedItems';
import { listWishlists, saveWishItems, saveWishlists } from '@/db/repositories/wishlists';
import { addCalendarDays, getToday } from '@/domain/calendar/dates';
import type { ItemKind } from '@/domain/catalog/catalog';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import type { Money } from '@/domain/money/money';
import { ARMED_ALERTS, getWishlistNameKey } from '@/domain/wishlists/wishlist';
import { createOwnedItem } from '@/features/ownedItems/services/addOwnedItems';
import { checkWishAlerts } from '@/features/wishlists/services/checkWishAlerts';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

import {
  SAMPLE_PURCHASES,
  SAMPLE_WISHLISTS,
  type SamplePurchase,
  type SampleWish,
} from './records';

function getItemKind(refId: string): ItemKind {
  return refId.startsWith('fig-') ? 'minifig' : 'set';
}

/** The stub server's catalog has only some of the sample's items. */
async function filterByCatalog<Entry extends { refId: string }>(
  sql: SqlConnection,
  entries: Entry[],
): Promise<Entry[]> {
  const items = await Promise.all(
    entries.map(({ refId }) => findCatalogItem(sql, getItemKind(refId), refId)),
  );
  return entries.filter((_entry, index) => items[index]);
}

function toOwnedItem(runtime: Runtime, purchase: SamplePurchase): OwnedItem {
  const { priceCents, ageDays, sale, ...fields } = purchase;
  const ownedItem = createOwnedItem(runtime, {
    kind: getItemKind(purchase.refId),
    quantity: 1,
    condition: 'sealed',
    source: 'purchase',
    notes: '',
    location: '',
    ownValue: null,
    purchasePrice: priceCents === null ? null : { cents: priceCents, currency: 'USD' },
    purchaseDate: addCalendarDays(getToday(), -ageDays),
    ...fields,
  });
  if (!sale) return ownedItem;
  const { ageDays: saleAgeDays, ...amounts } = sale;
  const date = addCalendarDays(getToday(), -saleAgeDays);
  return { ...ownedItem, sale: { ...amounts, currency: 'USD', date } };
}

/** In whole dollars. Simulated prices change daily, so a fixed target would not stay met. */
async function findTargetPrice(sql: SqlConnection, wish: SampleWish): Promise<Money | null> {
  const item = await findCatalogItem(sql, getItemKind(wish.refId), wish.refId);
  const price = item?.prices[wish.priceType];
  if (!price || wish.targetRatio === null) return null;
  return { cents: Math.ceil((price.usdCents * wish.targetRatio) / 100) * 100, currency: 'USD' };
}

/** Skips a list whose name is taken. */
async function addSampleWishlists({ services }: Runtime, sql: SqlConnection): Promise<void> {
  for (const { name, wishes } of SAMPLE_WISHLISTS) {
    const wishlists = await listWishlists(sql);
    const nameKeys = wishlists.map((wishlist) => getWishlistNameKey(wishlist.name));
    if (nameKeys.includes(getWishlistNameKey(name))) continue;

    const wishlistId = services.createId();
    const order = (wishlists.at(-1)?.order ?? -1) + 1;
    await saveWishlists(sql, [{ id: wishlistId, name, order }]);
    for (const wish of await filterByCatalog(sql, wishes)) {
      await saveWishItems(sql, [
        {
          id: services.createId(),
          wishlistId,
          kind: getItemKind(wish.refId),
          refId: wish.refId,
          priceType: wish.priceType,
          targetPrice: await findTargetPrice(sql, wish),
          ...ARMED_ALERTS,
          createdAt: new Date().toISOString(),
        },
      ]);
    }
  }
}

export async function loadSampleCollection(runtime: Runtime): Promise<void> {
  await commitChanges(runtime, ['collection', 'wishlists'], async (sql) => {
    const purchases = await filterByCatalog(sql, SAMPLE_PURCHASES);
    const ownedItems = purchases.map((purchase) => toOwnedItem(runtime, purchase));
    await saveOwnedItems(sql, ownedItems);
    await addSampleWishlists(runtime, sql);
  });
  await checkWishAlerts(runtime);
}
