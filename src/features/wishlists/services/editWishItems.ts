import { deleteWishItems, listWishItems, saveWishItems } from '@/db/repositories/wishlists';
import { getItemKey, type ItemSummary } from '@/domain/catalog/catalog';
import {
  type AlertStates,
  ARMED_ALERTS,
  getInitialAlertStates,
  type WishItem,
  type Wishlist,
} from '@/domain/wishlists/wishlist';
import { isSameTarget, type WishTarget } from '@/domain/wishlists/wishTargets';
import { promptForNotifications } from '@/features/notifications/services/permission';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

import { appendWishlist } from './editWishlists';

/** An existing list, or the name of one to create in the same transaction. */
type WishDestination = Wishlist | Pick<Wishlist, 'name'>;

export interface WishDetails extends WishTarget {
  destination: WishDestination;
}

/** Its alert states apply only if no item with its `id` is stored. */
type WishDraft = Omit<WishItem, 'wishlistId'>;

export class DuplicateWishError extends Error {
  constructor(
    readonly listName: string,
    itemKey: string,
  ) {
    super(`Wishlist "${listName}" already holds ${itemKey}.`);
    this.name = 'DuplicateWishError';
  }
}

/** A changed target re-arms the price alert, but not the retirement alert. */
function getAlertStates(target: WishTarget, storedItem: WishItem): AlertStates {
  const { alerted, isAlertDismissed } = isSameTarget(storedItem, target)
    ? storedItem
    : ARMED_ALERTS;
  return { alerted, isAlertDismissed, retirementAlert: storedItem.retirementAlert };
}

/**
 * Inserts, updates or moves `wishItem`. Rejects with `DuplicateWishError` if `destination` already
 * holds the same item.
 */
export function saveWishItem(
  runtime: Runtime,
  wishItem: WishDraft,
  destination: WishDestination,
): Promise<void> {
  const itemKey = getItemKey(wishItem);
  return commitChanges(runtime, ['wishlists'], async (sql) => {
    const { id: wishlistId, name } =
      'id' in destination ? destination : await appendWishlist(runtime, sql, destination.name);
    const storedItems = await listWishItems(sql);
    const hasDuplicate = storedItems.some(
      (item) =>
        item.id !== wishItem.id && item.wishlistId === wishlistId && getItemKey(item) === itemKey,
    );
    if (hasDuplicate) throw new DuplicateWishError(name, itemKey);
    const storedItem = storedItems.find(({ id }) => id === wishItem.id);
    const alertStates = storedItem && getAlertStates(wishItem, storedItem);
    await saveWishItems(sql, [{ ...wishItem, ...alertStates, wishlistId }]);
  });
}

/** Saves a form's result. A target also asks for the notification permission. */
export async function saveWishDetails(
  runtime: Runtime,
  wishItem: Omit<WishDraft, keyof WishTarget>,
  { destination, ...target }: WishDetails,
): Promise<void> {
  await saveWishItem(runtime, { ...wishItem, ...target }, destination);
  // Not awaited: the save is complete whatever the user answers.
  if (target.targetPrice) promptForNotifications(runtime).catch(console.warn);
}

export function addWishItem(
  runtime: Runtime,
  item: ItemSummary,
  details: WishDetails,
): Promise<void> {
  const wishItem = {
    id: runtime.services.createId(),
    kind: item.kind,
    refId: item.refId,
    ...getInitialAlertStates(item),
    createdAt: new Date().toISOString(),
  };
  return saveWishDetails(runtime, wishItem, details);
}

export function removeWishItems(runtime: Runtime, wishItems: WishItem[]): Promise<void> {
  const ids = wishItems.map((wishItem) => wishItem.id);
  return commitChanges(runtime, ['wishlists'], (sql) => deleteWishItems(sql, ids));
}
