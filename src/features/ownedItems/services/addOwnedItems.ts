import { saveOwnedItems } from '@/db/repositories/ownedItems';
import { fulfilWishes } from '@/db/repositories/wishlists';
import type { NewOwnedItem, OwnedItem } from '@/domain/collection/ownedItem';
import type { WishItem } from '@/domain/wishlists/wishlist';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

export function createOwnedItem({ services }: Runtime, newItem: NewOwnedItem): OwnedItem {
  const id = services.createId();
  return { ...newItem, id, purchaseId: id, sale: null, createdAt: new Date().toISOString() };
}

/** Adds all of `newItems`, or none. Resolves to the wish items that they fulfilled. */
export function addOwnedItems(runtime: Runtime, newItems: NewOwnedItem[]): Promise<WishItem[]> {
  const ownedItems = newItems.map((newItem) => createOwnedItem(runtime, newItem));
  return commitChanges(runtime, ['collection', 'wishlists'], async (sql) => {
    await saveOwnedItems(sql, ownedItems);
    return fulfilWishes(sql, ownedItems);
  });
}
