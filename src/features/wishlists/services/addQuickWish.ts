import { listWishItems, listWishlists, saveWishItems } from '@/db/repositories/wishlists';
import type { ItemSummary } from '@/domain/catalog/catalog';
import { getInitialAlertStates, type Wishlist } from '@/domain/wishlists/wishlist';
import { i18n } from '@/i18n';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

import { appendWishlist } from './editWishlists';

/** Adds `item` without a target to the first list, created if necessary. Resolves to that list. */
export function addQuickWish(runtime: Runtime, item: ItemSummary): Promise<Wishlist> {
  const { kind, refId } = item;
  return commitChanges(runtime, ['wishlists'], async (sql) => {
    const [firstList] = await listWishlists(sql);
    const wishlist =
      firstList ?? (await appendWishlist(runtime, sql, i18n.t('wishlists.defaultName')));
    const isListed = (await listWishItems(sql)).some(
      (stored) =>
        stored.wishlistId === wishlist.id && stored.kind === kind && stored.refId === refId,
    );
    if (isListed) return wishlist;
    await saveWishItems(sql, [
      {
        id: runtime.services.createId(),
        wishlistId: wishlist.id,
        kind,
        refId,
        priceType: 'new',
        targetPrice: null,
        ...getInitialAlertStates(item),
        createdAt: new Date().toISOString(),
      },
    ]);
    return wishlist;
  });
}
