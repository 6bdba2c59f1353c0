import { addImportedCopies } from '@/db/repositories/importedCopies';
import { deleteSetBadgesEarnedSince, deleteWishlistIfEmpty } from '@/db/repositories/importUndo';
import { deleteOwnedItems, listOwnedItems, saveOwnedItems } from '@/db/repositories/ownedItems';
import { deleteWishItems } from '@/db/repositories/wishlists';
import type { OwnedItem } from '@/domain/ownedItem';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

import type { ImportReceipt } from './commitImport';
import type { AddedRow } from '../plan/importPlan';

/** The records that `addedRows` raised, lowered again. Their other fields keep any later edit. */
function subtractMergedCopies(ownedItems: OwnedItem[], addedRows: AddedRow[]): OwnedItem[] {
  const mergedCountById = new Map<string, number>();
  for (const { mergeTarget, purchase } of addedRows) {
    if (mergeTarget === null) continue;
    mergedCountById.set(
      mergeTarget.id,
      (mergedCountById.get(mergeTarget.id) ?? 0) + purchase.quantity,
    );
  }
  return ownedItems.flatMap((item) => {
    const mergedCount = mergedCountById.get(item.id);
    return mergedCount ? { ...item, quantity: Math.max(1, item.quantity - mergedCount) } : [];
  });
}

export function undoImport(runtime: Runtime, receipt: ImportReceipt): Promise<void> {
  const { plan, committedAt, createdItemIds, importedCopies, wishes } = receipt;
  return commitChanges(runtime, ['collection', 'wishlists', 'achievements'], async (sql) => {
    await deleteOwnedItems(sql, createdItemIds);
    await saveOwnedItems(sql, subtractMergedCopies(await listOwnedItems(sql), plan.addedRows));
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
