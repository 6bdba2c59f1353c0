import type { CatalogItem, ItemRef, PriceType } from '../catalog/catalog';
import type { Money } from '../money/money';

export const MAX_WISHLIST_NAME_LENGTH = 40;

export interface Wishlist {
  id: string;
  name: string;
  order: number;
}

export const RETIREMENT_ALERT_STATES = ['armed', 'fired', 'dismissed'] as const;
export type RetirementAlertState = (typeof RETIREMENT_ALERT_STATES)[number];

export interface AlertStates {
  /** True from the target's notification or dismissal until the price rises above it again. */
  alerted: boolean;
  /** Hides the target's alert. It is true only while `alerted` is. */
  isAlertDismissed: boolean;
  retirementAlert: RetirementAlertState;
}

/** The alert states of a new wish item. */
export const ARMED_ALERTS: AlertStates = {
  alerted: false,
  isAlertDismissed: false,
  retirementAlert: 'armed',
};

export interface WishItem extends ItemRef, AlertStates {
  id: string;
  wishlistId: string;
  /** The price that the item shows, and that its target applies to. */
  priceType: PriceType;
  targetPrice: Money | null;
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
