import type { SqlConnection } from '@/db/database';
import {
  deleteOwnedItems,
  findOwnedItem,
  listOwnedItems,
  saveOwnedItems,
} from '@/db/repositories/ownedItems';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import { applySale, revertSale, type SoldCopies } from '@/domain/collection/sale';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

async function getOwnedItem(sql: SqlConnection, id: string): Promise<OwnedItem> {
  const ownedItem = await findOwnedItem(sql, id);
  if (!ownedItem) throw new Error(`No owned item has id ${id}.`);
  return ownedItem;
}

/** Sells copies of the record `id`, or replaces the sale that it already has. */
export function saveSale(
  runtime: Runtime,
  { id, ...soldCopies }: SoldCopies & { id: string },
): Promise<void> {
  return commitChanges(runtime, ['collection'], async (sql) => {
    const ownedItem = await getOwnedItem(sql, id);
    await saveOwnedItems(sql, applySale(ownedItem, soldCopies, runtime.services.createId()));
  });
}

export function undoSale(runtime: Runtime, id: string): Promise<void> {
  return commitChanges(runtime, ['collection'], async (sql) => {
    const unsoldItem = revertSale(await getOwnedItem(sql, id), await listOwnedItems(sql));
    await saveOwnedItems(sql, [unsoldItem]);
    if (unsoldItem.id !== id) await deleteOwnedItems(sql, [id]);
  });
}
