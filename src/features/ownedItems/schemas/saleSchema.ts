import { z } from 'zod';

import { type CalendarDate, getToday } from '@/domain/calendar/dates';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import { getMaxSoldQuantity, type SoldCopies } from '@/domain/collection/purchaseParts';
import { CURRENCIES, type Currency, toAmountText } from '@/domain/money/money';
import {
  amountSchema,
  createQuantitySchema,
  optionalAmountSchema,
} from '@/features/forms/schemas/fieldSchemas';
import { pastDateSchema } from '@/features/forms/schemas/pastDateSchema';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/format';

export type SaleFields = {
  quantity: string;
  price: string;
  fees: string;
  currency: Currency;
  date: CalendarDate;
};

export function createSaleSchema(
  ownedItem: OwnedItem,
  parts: OwnedItem[],
): z.ZodType<SoldCopies, SaleFields> {
  const { purchaseDate } = ownedItem;
  return z
    .object({
      quantity: createQuantitySchema(getMaxSoldQuantity(parts, ownedItem)),
      price: amountSchema,
      fees: optionalAmountSchema,
      currency: z.enum(CURRENCIES),
      date: pastDateSchema.superRefine((saleDate, context) => {
        if (!purchaseDate || saleDate >= purchaseDate) return;
        const date = formatDate(purchaseDate, 'long');
        context.addIssue(i18n.t('collection.validation.saleBeforePurchase', { date }));
      }),
    })
    .transform(({ quantity, price, fees, currency, date }) => ({
      quantity,
      sale: { priceCents: price, feesCents: fees ?? 0, currency, date },
    }));
}

/** The recorded sale of `ownedItem`, or a blank sale of one copy today. */
export function toSaleFields({ sale, quantity }: OwnedItem, defaultCurrency: Currency): SaleFields {
  return {
    quantity: String(sale ? quantity : 1),
    price: toAmountText(sale?.priceCents),
    fees: toAmountText(sale?.feesCents),
    currency: sale?.currency ?? defaultCurrency,
    date: sale?.date ?? getToday(),
  };
}
