import { deleteOwnedItems, listPurchaseParts, saveOwnedItems } from '@/db/repositories/ownedItems';
import { saveOwnValueChanges } from '@/db/repositories/ownValueChanges';
import { getToday } from '@/domain/calendar/dates';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import { groupByKey } from '@/domain/groupByKey';
import { findOwnValueChanges } from '@/domain/portfolio/ownValueChanges';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

/** In one transaction, replaces the parts of each purchase that holds one of the records `ids`. */
export function rewritePurchases(
  runtime: Runtime,
  ids: string[],
  rewriteParts: (parts: OwnedItem[]) => OwnedItem[],
): Promise<void> {
  const idSet = new Set(ids);
  return commitChanges(runtime, ['collection'], async (sql) => {
    const oldParts = await listPurchaseParts(sql, ids);
    const foundCount = oldParts.filter(({ id }) => idSet.has(id)).length;
    if (foundCount < idSet.size) throw new Error(`Only ${foundCount} of ${idSet.size} ids exist.`);

    const partsByPurchaseId = groupByKey(oldParts, ({ purchaseId }) => purchaseId);
    const newParts = [...partsByPurchaseId.values()].flatMap(rewriteParts);
    const newIds = new Set(newParts.map(({ id }) => id));
    await saveOwnedItems(sql, newParts);
    await saveOwnValueChanges(sql, findOwnValueChanges(oldParts, newParts, getToday()));
    await deleteOwnedItems(
      sql,
      oldParts.map(({ id }) => id).filter((id) => !newIds.has(id)),
    );
  });
}
