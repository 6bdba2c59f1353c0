import {
  type CatalogItem,
  getItemKey,
  type ItemRef,
  type ItemSummary,
  type PriceType,
} from '../catalog/catalog';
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

export const ARMED_ALERTS: AlertStates = {
  alerted: false,
  isAlertDismissed: false,
  retirementAlert: 'armed',
};

/** A set that is already retiring when it is wished for shows on Today, without a notification. */
export function getInitialAlertStates(item: ItemSummary): AlertStates {
  const isRetiring = item.kind === 'set' && item.status === 'retiring';
  return { ...ARMED_ALERTS, retirementAlert: isRetiring ? 'fired' : 'armed' };
}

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
  /** The one-bag set of a collectible figure, or the figure of such a set. */
  equivalentItems: ItemRef[];
}

export interface WishlistContents extends Wishlist {
  /** Newest first. */
  wishes: Wish[];
}

/** Two wishlist names with the same key count as the same name. */
export function getWishlistNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** The `getItemKey` of every item that `wish` is for. */
export function listWishedKeys({ wishItem, equivalentItems }: Wish): string[] {
  return [wishItem, ...equivalentItems].map(getItemKey);
}

/** Each wish item for `item` or for an equivalent item, with its list. */
export function listMemberships(
  wishlists: WishlistContents[],
  item: ItemRef,
): { wishlist: Wishlist; wishItem: WishItem }[] {
  return wishlists.flatMap((wishlist) =>
    wishlist.wishes
      .filter((wish) => listWishedKeys(wish).includes(getItemKey(item)))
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
