import type { CatalogSet } from '../catalog/catalog';
import type { Money } from '../money/money';

/** One set on the list of a shelf scan. */
export interface ShelfEntry {
  setNumber: string;
  isSelected: boolean;
  /** The shelf price, if the user entered one. */
  price: Money | null;
}

export interface ShelfSet extends ShelfEntry {
  set: CatalogSet;
}

export function createShelfEntry(setNumber: string): ShelfEntry {
  return { setNumber, isSelected: false, price: null };
}
