import type { SqlConnection } from '@/db/database';
import { deleteImportedCopies, saveImportedCopies } from '@/db/repositories/importedCopies';
import {
  deleteSetBadgesEarnedSince,
  deleteWishlistIfEmpty,
  storedLastImport,
} from '@/db/repositories/importUndo';
import { deleteOwnedItems, listOwnedItems, saveOwnedItems } from '@/db/repositories/ownedItems';
import { deleteWishItems, listWishlists, saveWishItems } from '@/db/repositories/wishlists';
import type { LastImport, PurchaseRewrite, QuantityChange } from '@/domain/collection/lastImport';
import { getDetailsKey, type OwnedItem } from '@/domain/collection/ownedItem';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

type RecordsById = Map<string, OwnedItem>;

/** Reverts the latest import. What the user has added, sold or corrected since then stays. */
export function undoImport(runtime: Runtime): Promise<void> {
  return commitChanges(runtime, ['collection', 'wishlists', 'achievements'], async (sql) => {
    const lastImport = await storedLastImport.read(sql);
    if (lastImport === null) return;
    const recordsById = new Map((await listOwnedItems(sql)).map((record) => [record.id, record]));
    await removeAddedCopies(sql, lastImport.quantityChanges, recordsById);
    await revertRewrites(sql, lastImport.rewrites, recordsById);
    await revertWishes(sql, lastImport);
    await deleteImportedCopies(sql, lastImport.list);
    await saveImportedCopies(sql, lastImport.previousCopies);
    await deleteSetBadgesEarnedSince(sql, lastImport.committedAt);
    await storedLastImport.write(sql, null);
  });
}

/** The user may have lowered `quantity` since, so the copies from before the import are kept. */
function revertQuantity(quantity: number, change: QuantityChange): number {
  return Math.max(quantity - change.addedQuantity, Math.min(quantity, change.previousQuantity));
}

async function removeAddedCopies(
  sql: SqlConnection,
  changes: QuantityChange[],
  recordsById: RecordsById,
): Promise<void> {
  const revertedRecords = changes.flatMap((change) => {
    const record = recordsById.get(change.id);
    if (!record || (record.sale && !change.isSold)) return [];
    return { ...record, quantity: revertQuantity(record.quantity, change) };
  });
  const remainingRecords = revertedRecords.filter((record) => record.quantity > 0);
  const emptyIds = revertedRecords.filter((record) => record.quantity === 0).map(({ id }) => id);
  await saveOwnedItems(sql, remainingRecords);
  await deleteOwnedItems(sql, emptyIds);
}

function getRecordKey(record: OwnedItem): string {
  const { quantity, sale } = record;
  const saleValues = [sale?.priceCents, sale?.feesCents, sale?.currency, sale?.date];
  return [getDetailsKey(record), quantity, ...saleValues].join();
}

/** Skips a purchase that the user has edited, sold or deleted since. */
async function revertRewrites(
  sql: SqlConnection,
  rewrites: PurchaseRewrite[],
  recordsById: RecordsById,
): Promise<void> {
  const intactRewrites = rewrites.filter(({ newParts }) =>
    newParts.every((part) => {
      const record = recordsById.get(part.id);
      return record !== undefined && getRecordKey(record) === getRecordKey(part);
    }),
  );
  const oldParts = intactRewrites.flatMap((rewrite) => rewrite.oldParts);
  const oldIds = new Set(oldParts.map(({ id }) => id));
  const splitIds = intactRewrites
    .flatMap(({ newParts }) => newParts.map(({ id }) => id))
    .filter((id) => !oldIds.has(id));
  await saveOwnedItems(sql, oldParts);
  await deleteOwnedItems(sql, splitIds);
}

async function revertWishes(
  sql: SqlConnection,
  { addedWishIds, createdWishlistId, fulfilledWishes }: LastImport,
): Promise<void> {
  const wishlistIds = new Set((await listWishlists(sql)).map(({ id }) => id));
  const restoredWishes = fulfilledWishes.filter(({ wishlistId }) => wishlistIds.has(wishlistId));
  await deleteWishItems(sql, addedWishIds);
  await saveWishItems(sql, restoredWishes);
  if (createdWishlistId !== null) await deleteWishlistIfEmpty(sql, createdWishlistId);
}
