import type { ItemRef, PriceType } from './catalog';
import type { Money } from './money';

export const MAX_WISHLIST_NAME_LENGTH = 40;

export interface Wishlist {
  id: string;
  name: string;
  order: number;
}

export interface WishItem extends ItemRef {
  id: string;
  wishlistId: string;
  /** The price that the item shows, and that its target applies to. */
  priceType: PriceType;
  targetPrice: Money | null;
  /** True from the alert until the price rises above the target again. */
  alerted: boolean;
  /** An ISO 8601 instant. */
  createdAt: string;
}

/** Two wishlist names with the same key count as the same name. */
export function getWishlistNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}
