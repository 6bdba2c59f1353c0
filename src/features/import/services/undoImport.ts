import { addImportedCopies } from '@/db/repositories/importedCopies';
import { deleteSetBadgesEarnedSince, deleteWishlistIfEmpty } from '@/db/repositories/importUndo';
import { deleteOwnedItems, listOwnedItems, saveOwnedItems } from '@/db/repositories/ownedItems';
import { deleteWishItems } from '@/db/repositories/wishlists';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

import type { ImportReceipt, QuantityChange } from './commitImport';

/** The user may have lowered `quantity` since, so the copies from before the import are kept. */
function revertQuantity(quantity: number, change: QuantityChange): number {
  return Math.max(quantity - change.addedQuantity, Math.min(quantity, change.previousQuantity));
}

/** Removes only the copies that the import added. A sale recorded since then stays. */
export function undoImport(runtime: Runtime, receipt: ImportReceipt): Promise<void> {
  const { committedAt, quantityChangeById, importedCopies, wishes } = receipt;
  return commitChanges(runtime, ['collection', 'wishlists', 'achievements'], async (sql) => {
    const revertedItems = (await listOwnedItems(sql)).flatMap((item) => {
      const change = quantityChangeById.get(item.id);
      if (!change || (item.sale && !change.isSold)) return [];
      return { ...item, quantity: revertQuantity(item.quantity, change) };
    });
    const remainingItems = revertedItems.filter((item) => item.quantity > 0);
    const emptyItemIds = revertedItems.filter((item) => item.quantity === 0).map(({ id }) => id);
    await saveOwnedItems(sql, remainingItems);
    await deleteOwnedItems(sql, emptyItemIds);
    await addImportedCopies(
      sql,
      importedCopies.map((copies) => ({ ...copies, quantity: -copies.quantity })),
    );
    await deleteSetBadgesEarnedSince(sql, committedAt);
    if (wishes === null) return;
    await deleteWishItems(sql, wishes.wishItemIds);
    if (wishes.isNewWishlist) await deleteWishlistIfEmpty(sql, wishes.wishlist.id);
  });
}
