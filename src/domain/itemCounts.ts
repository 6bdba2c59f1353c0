import type { ItemKind } from './catalog';
import type { NewOwnedItem } from './ownedItem';

/** Copies of sets, copies of standalone figures, and wishlist items. */
export interface ItemCounts {
  setCount: number;
  minifigCount: number;
  wishCount: number;
}

function countCopies(items: NewOwnedItem[], kind: ItemKind): number {
  return items.reduce((total, item) => total + (item.kind === kind ? item.quantity : 0), 0);
}

export function countItems(items: NewOwnedItem[], wishCount: number): ItemCounts {
  return {
    setCount: countCopies(items, 'set'),
    minifigCount: countCopies(items, 'minifig'),
    wishCount,
  };
}
