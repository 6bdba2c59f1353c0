import type { NewOwnedItem } from '@/domain/ownedItem';
import { addOwnedItems } from '@/features/collection/services/addOwnedItems';
import type { Runtime } from '@/runtime/runtime';

import { removeFromShelf } from '../scannerStore';

/** Adds `newItems` in one transaction. They leave the shelf only once it has committed. */
export async function addShelfSets(runtime: Runtime, newItems: NewOwnedItem[]): Promise<void> {
  await addOwnedItems(runtime, newItems);
  removeFromShelf(newItems.map((item) => item.refId));
}
