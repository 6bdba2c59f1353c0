import { useMemo } from 'react';

import { listWishedKeys } from '@/domain/wishlists/wishlist';

import { useWishlistContents } from './useWishlistContents';

/** The `getItemKey` of every item on any wishlist, and of its equivalent items. */
export function useWishedItemKeys(): Set<string> {
  const { data: wishlists } = useWishlistContents();
  return useMemo(() => {
    const wishes = wishlists?.flatMap((wishlist) => wishlist.wishes);
    return new Set(wishes?.flatMap(listWishedKeys));
  }, [wishlists]);
}
