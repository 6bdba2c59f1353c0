import { deleteOwnedItems } from '@/db/repositories/ownedItems';
import { editParts, type OwnedItemEdit } from '@/domain/collection/purchaseParts';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

import { rewritePurchases } from './rewritePurchases';

/** Applies all of `edits`, or none. */
export function editOwnedItems(runtime: Runtime, edits: OwnedItemEdit[]): Promise<void> {
  const editsById = new Map(edits.map((edit) => [edit.id, edit]));
  return rewritePurchases(runtime, [...editsById.keys()], (parts) => {
    const partEdits = parts.flatMap(({ id }) => editsById.get(id) ?? []);
    return editParts(parts, partEdits, runtime.services.createId);
  });
}

export function removeOwnedItems(runtime: Runtime, ids: string[]): Promise<void> {
  return commitChanges(runtime, ['collection'], (sql) => deleteOwnedItems(sql, ids));
}
