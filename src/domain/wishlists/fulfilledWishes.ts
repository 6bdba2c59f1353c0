import type { WishItem } from './wishlist';
import { getItemKey, type ItemRef } from '../catalog/catalog';

/** The wish items, of every list, that end when `addedItems` join the collection. */
export function listFulfilledWishes(wishItems: WishItem[], addedItems: ItemRef[]): WishItem[] {
  const addedKeys = new Set(addedItems.map(getItemKey));
  return wishItems.filter((wishItem) => addedKeys.has(getItemKey(wishItem)));
}
