import { saveWishItems } from '@/db/repositories/wishlists';
import type { WishItem } from '@/domain/wishlists/wishlist';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

/** Puts removed or fulfilled `wishItems` back on their lists, with their targets and alert states. */
export function restoreWishItems(runtime: Runtime, wishItems: WishItem[]): Promise<void> {
  return commitChanges(runtime, ['wishlists'], (sql) => saveWishItems(sql, wishItems));
}
