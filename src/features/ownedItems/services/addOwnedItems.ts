import { saveOwnedItems } from '@/db/repositories/ownedItems';
import { deleteWishItems } from '@/db/repositories/wishlists';
import type { NewOwnedItem, OwnedItem } from '@/domain/collection/ownedItem';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

export function createOwnedItem({ services }: Runtime, newItem: NewOwnedItem): OwnedItem {
  const id = services.createId();
  return { ...newItem, id, purchaseId: id, sale: null, createdAt: new Date().toISOString() };
}

/** Adds all of `newItems`, or none. */
export function addOwnedItems(runtime: Runtime, newItems: NewOwnedItem[]): Promise<void> {
  const ownedItems = newItems.map((newItem) => createOwnedItem(runtime, newItem));
  return commitChanges(runtime, ['collection'], (sql) => saveOwnedItems(sql, ownedItems));
}

/** Adds `newItem` and, in the same transaction, removes the wish item that it fulfils. */
export function addOwnedItem(
  runtime: Runtime,
  newItem: NewOwnedItem,
  wishItemId: string | null,
): Promise<void> {
  return commitChanges(runtime, ['collection', 'wishlists'], async (sql) => {
    if (wishItemId !== null) await deleteWishItems(sql, [wishItemId]);
    await saveOwnedItems(sql, [createOwnedItem(runtime, newItem)]);
  });
}
