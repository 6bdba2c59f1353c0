import type { NewOwnedItem } from '@/domain/collection/ownedItem';
import { addOwnedItems } from '@/features/ownedItems/services/addOwnedItems';
import type { Runtime } from '@/runtime/runtime';

import { removeFromShelf } from '../scannerStore';

/** Adds `newItems` in one transaction. They leave the shelf only once it has committed. */
export async function addShelfSets(runtime: Runtime, newItems: NewOwnedItem[]): Promise<void> {
  await addOwnedItems(runtime, newItems);
  removeFromShelf(newItems.map((item) => item.refId));
}
