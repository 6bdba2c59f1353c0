import { saveWishItems, saveWishlists } from '@/db/repositories/wishlists';
import type { WishItem } from '@/domain/wishlists/wishlist';

import type { TestApp } from './createTestApp';
import { buildWishItem } from './factories';

/** Stores one list per key of `itemsByListName`, in that order. A list's id is its name. */
export function seedWishlists(
  { runtime }: TestApp,
  itemsByListName: Record<string, Partial<WishItem>[]>,
) {
  const entries = Object.entries(itemsByListName);
  const wishlists = entries.map(([name], order) => ({ id: name, name, order }));
  const wishItems = entries.flatMap(([wishlistId, items]) =>
    items.map((overrides) => buildWishItem({ wishlistId, ...overrides })),
  );
  return runtime.database.write(async (sql) => {
    await saveWishlists(sql, wishlists);
    await saveWishItems(sql, wishItems);
    return wishItems;
  });
}
