import type { SqlConnection } from '@/db/database';
import { deleteOwnedItems, listPurchaseParts, saveOwnedItems } from '@/db/repositories/ownedItems';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import { groupByKey } from '@/domain/groupByKey';

/** Replaces the parts of each purchase that holds one of the records `ids`. Returns the old parts. */
export async function rewritePurchases(
  sql: SqlConnection,
  ids: string[],
  rewriteParts: (parts: OwnedItem[]) => OwnedItem[],
): Promise<OwnedItem[]> {
  const idSet = new Set(ids);
  const oldParts = await listPurchaseParts(sql, ids);
  const foundCount = oldParts.filter(({ id }) => idSet.has(id)).length;
  if (foundCount < idSet.size) throw new Error(`Only ${foundCount} of ${idSet.size} ids exist.`);

  const partsByPurchaseId = groupByKey(oldParts, ({ purchaseId }) => purchaseId);
  const newParts = [...partsByPurchaseId.values()].flatMap(rewriteParts);
  const newIds = new Set(newParts.map(({ id }) => id));
  const removedIds = oldParts.map(({ id }) => id).filter((id) => !newIds.has(id));
  await saveOwnedItems(sql, newParts);
  await deleteOwnedItems(sql, removedIds);
  return oldParts;
}
