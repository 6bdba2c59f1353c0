import { saveOwnedItems } from '@/db/repositories/ownedItems';
import { deleteWishItems } from '@/db/repositories/wishlists';
import type { NewOwnedItem } from '@/domain/ownedItem';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

import { createOwnedItem } from './addOwnedItems';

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
