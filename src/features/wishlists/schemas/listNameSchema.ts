import { z } from 'zod';

import {
  getWishlistNameKey,
  MAX_WISHLIST_NAME_LENGTH,
  type Wishlist,
} from '@/domain/wishlists/wishlist';
import { i18n } from '@/i18n';

/** A name of 1 to 40 code points that none of `otherLists` has, ignoring case. */
export function createListNameSchema(otherLists: Wishlist[]): z.ZodType<string, string> {
  const takenKeys = otherLists.map(({ name }) => getWishlistNameKey(name));
  return z
    .string()
    .overwrite((name) => name.replace(/\s+/g, ' '))
    .trim()
    .normalize('NFC')
    .min(1, i18n.t('wishlists.list.nameRequired'))
    .refine(
      (name) => [...name].length <= MAX_WISHLIST_NAME_LENGTH,
      i18n.t('wishlists.list.nameTooLong', { max: MAX_WISHLIST_NAME_LENGTH }),
    )
    .refine(
      (name) => !takenKeys.includes(getWishlistNameKey(name)),
      i18n.t('wishlists.list.nameTaken'),
    );
}
