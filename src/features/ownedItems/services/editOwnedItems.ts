import { deleteOwnedItems } from '@/db/repositories/ownedItems';
import { saveOwnValueChanges } from '@/db/repositories/ownValueChanges';
import { getToday } from '@/domain/calendar/dates';
import { editParts, type OwnedItemEdit } from '@/domain/collection/purchaseParts';
import { findOwnValueChange } from '@/domain/portfolio/ownValueChanges';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

import { rewritePurchases } from './rewritePurchases';

/** Applies all of `edits`, or none. */
export function editOwnedItems(runtime: Runtime, edits: OwnedItemEdit[]): Promise<void> {
  const editsById = new Map(edits.map((edit) => [edit.id, edit]));
  return commitChanges(runtime, ['collection'], async (sql) => {
    const oldParts = await rewritePurchases(sql, [...editsById.keys()], (parts) => {
      const partEdits = parts.flatMap(({ id }) => editsById.get(id) ?? []);
      return editParts(parts, partEdits, runtime.services.createId);
    });
    const today = getToday();
    const ownValueChanges = oldParts.flatMap((part) => {
      const edit = editsById.get(part.id);
      return (edit && findOwnValueChange(part, edit, today)) ?? [];
    });
    await saveOwnValueChanges(sql, ownValueChanges);
  });
}

export function removeOwnedItems(runtime: Runtime, ids: string[]): Promise<void> {
  return commitChanges(runtime, ['collection'], (sql) => deleteOwnedItems(sql, ids));
}
