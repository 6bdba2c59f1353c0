import { useMemo } from 'react';

import { getItemKey } from '@/domain/catalog/catalog';

import { useWishlistContents } from './useWishlistContents';

/** The `getItemKey` of every item on any wishlist. */
export function useWishedItemKeys(): Set<string> {
  const { data: wishlists } = useWishlistContents();
  return useMemo(() => {
    const wishes = wishlists?.flatMap((wishlist) => wishlist.wishes);
    return new Set(wishes?.map(({ wishItem }) => getItemKey(wishItem)));
  }, [wishlists]);
}
