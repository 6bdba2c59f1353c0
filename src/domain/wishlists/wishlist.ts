import type { CatalogItem, ItemRef, PriceType } from '../catalog/catalog';
import type { Money } from '../money/money';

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

export interface Wish {
  wishItem: WishItem;
  /** Null if the cached catalog lacks the item. */
  catalogItem: CatalogItem | null;
}

export interface WishlistContents extends Wishlist {
  /** Newest first. */
  wishes: Wish[];
}

/** Two wishlist names with the same key count as the same name. */
export function getWishlistNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** The lists that hold an item, each with its one record of that item. */
export function listMemberships(
  wishlists: WishlistContents[],
  { kind, refId }: ItemRef,
): { wishlist: Wishlist; wishItem: WishItem }[] {
  return wishlists.flatMap((wishlist) =>
    wishlist.wishes
      .filter(({ wishItem }) => wishItem.kind === kind && wishItem.refId === refId)
      .map(({ wishItem }) => ({ wishlist, wishItem })),
  );
}

export function containsItem(wishlist: WishlistContents, item: ItemRef): boolean {
  return listMemberships([wishlist], item).length > 0;
}

/** Moves the list `id` to `index`, and renumbers every `order`. */
export function reorderWishlists(wishlists: Wishlist[], id: string, index: number): Wishlist[] {
  const reorderedLists = wishlists.filter((wishlist) => wishlist.id !== id);
  reorderedLists.splice(index, 0, ...wishlists.filter((wishlist) => wishlist.id === id));
  return reorderedLists.map((wishlist, order) => ({ ...wishlist, order }));
}
