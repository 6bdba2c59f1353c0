import { listWishItems, listWishlists, saveWishItems } from '@/db/repositories/wishlists';
import type { ItemRef } from '@/domain/catalog/catalog';
import { ARMED_ALERTS, type WishItem, type Wishlist } from '@/domain/wishlists/wishlist';
import { i18n } from '@/i18n';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

import { appendWishlist } from './editWishlists';

/** Puts an item on the first list, without a target. It creates that list if there is none. */
export function addQuickWish(
  runtime: Runtime,
  { kind, refId }: ItemRef,
): Promise<{ wishlist: Wishlist; wishItem: WishItem }> {
  return commitChanges(runtime, ['wishlists'], async (sql) => {
    const [firstList] = await listWishlists(sql);
    const wishlist =
      firstList ?? (await appendWishlist(runtime, sql, i18n.t('wishlists.defaultName')));
    const storedItem = (await listWishItems(sql)).find(
      (item) => item.wishlistId === wishlist.id && item.kind === kind && item.refId === refId,
    );
    const wishItem: WishItem = storedItem ?? {
      id: runtime.services.createId(),
      wishlistId: wishlist.id,
      kind,
      refId,
      priceType: 'new',
      targetPrice: null,
      ...ARMED_ALERTS,
      createdAt: new Date().toISOString(),
    };
    await saveWishItems(sql, [wishItem]);
    return { wishlist, wishItem };
  });
}
