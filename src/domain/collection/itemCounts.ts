import type { NewOwnedItem } from './ownedItem';

/** Copies of sets, copies of standalone figures, and wishlist items. */
export interface ItemCounts {
  setCount: number;
  minifigCount: number;
  wishCount: number;
}

export function sumQuantities(entries: { quantity: number }[]): number {
  return entries.reduce((sum, { quantity }) => sum + quantity, 0);
}

export function countItems(items: NewOwnedItem[], wishCount: number): ItemCounts {
  return {
    setCount: sumQuantities(items.filter(({ kind }) => kind === 'set')),
    minifigCount: sumQuantities(items.filter(({ kind }) => kind === 'minifig')),
    wishCount,
  };
}
