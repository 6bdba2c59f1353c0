import type { UseQueryResult } from '@tanstack/react-query';

import { listWishlistContents } from '@/db/repositories/wishlists';
import type { WishlistContents } from '@/domain/wishlists/wishlist';
import { useSqlQuery } from '@/runtime/useSqlQuery';

/** Every list with its items. All callers share one database read. */
export function useWishlistContents(): UseQueryResult<WishlistContents[]> {
  return useSqlQuery(['wishlists', 'contents'], listWishlistContents);
}

/** The same data outside the `wishlists` scope, so that a form's own save does not redraw it. */
export function useWishlistSnapshot(formKey: string): UseQueryResult<WishlistContents[]> {
  return useSqlQuery(['snapshot', 'wishlistSnapshot', formKey], listWishlistContents, {
    gcTime: 0,
  });
}
