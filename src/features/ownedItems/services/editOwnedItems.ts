import {
  deleteOwnedItems,
  listOwnedItemsByIds,
  saveOwnedItems,
} from '@/db/repositories/ownedItems';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

import type { OwnedItemDetails } from '../schemas/ownedItemSchema';

export type OwnedItemEdit = Pick<OwnedItem, 'id'> & Partial<OwnedItemDetails>;

/** Applies all of `edits`, or none. */
export function editOwnedItems(runtime: Runtime, edits: OwnedItemEdit[]): Promise<void> {
  const editsById = new Map(edits.map((edit) => [edit.id, edit]));
  return commitChanges(runtime, ['collection'], async (sql) => {
    const ownedItems = await listOwnedItemsByIds(sql, [...editsById.keys()]);
    const editedItems = ownedItems.map((item) => ({ ...item, ...editsById.get(item.id) }));
    await saveOwnedItems(sql, editedItems);
  });
}

export function removeOwnedItems(runtime: Runtime, ids: string[]): Promise<void> {
  return commitChanges(runtime, ['collection'], (sql) => deleteOwnedItems(sql, ids));
}
