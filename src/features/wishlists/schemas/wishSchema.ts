import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { PRICE_TYPES, type PriceType } from '@/domain/catalog/catalog';
import { CURRENCIES, type Currency } from '@/domain/money/money';
import type { Wishlist } from '@/domain/wishlists/wishlist';
import { optionalAmountSchema } from '@/features/forms/schemas/fieldSchemas';
import { i18n } from '@/i18n';

import { createListNameSchema } from './listNameSchema';
import type { WishDetails } from '../services/editWishItems';

export interface WishFields {
  priceType: PriceType;
  target: string;
  currency: Currency;
  /** Null selects a new list named `newListName`. */
  wishlistId: string | null;
  newListName: string;
}

export type WishControl = Control<WishFields, unknown, WishDetails>;

export function createWishSchema(wishlists: Wishlist[]): z.ZodType<WishDetails, WishFields> {
  return z
    .object({
      priceType: z.enum(PRICE_TYPES),
      target: optionalAmountSchema.refine(
        (cents) => cents !== 0,
        i18n.t('wishlists.form.targetPositive'),
      ),
      currency: z.enum(CURRENCIES),
      wishlistId: z.string().nullable(),
      newListName: z.string(),
    })
    .transform(({ priceType, target, currency, wishlistId, newListName }, context) => {
      const targetPrice = target === null ? null : { cents: target, currency };
      const wishlist = wishlists.find(({ id }) => id === wishlistId);
      if (wishlist) return { priceType, targetPrice, destination: wishlist };

      const { data: name, error } = createListNameSchema(wishlists).safeParse(newListName);
      if (!error) return { priceType, targetPrice, destination: { name } };
      for (const { message } of error.issues) {
        context.addIssue({ code: 'custom', message, path: ['newListName'] });
      }
      return z.NEVER;
    });
}
