import type { Control } from 'react-hook-form';
import { z } from 'zod';

import {
  CONDITIONS,
  ITEM_SOURCES,
  MAX_QUANTITY,
  type OwnedItem,
} from '@/domain/collection/ownedItem';
import {
  findFirstSaleDate,
  getMaxSoldQuantity,
  type OwnedItemDetails,
} from '@/domain/collection/purchaseParts';
import { CURRENCIES, type Currency, toAmountText } from '@/domain/money/money';
import {
  createQuantitySchema,
  optionalAmountSchema,
  quantitySchema,
} from '@/features/forms/schemas/fieldSchemas';
import { pastDateSchema } from '@/features/forms/schemas/pastDateSchema';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/format';

const fieldsSchema = z.object({
  price: optionalAmountSchema,
  currency: z.enum(CURRENCIES),
  quantity: quantitySchema,
  condition: z.enum(CONDITIONS),
  purchaseDate: pastDateSchema.nullable(),
  source: z.enum(ITEM_SOURCES),
  notes: z.string().trim(),
  location: z.string().trim(),
  ownValue: optionalAmountSchema,
  ownValueCurrency: z.enum(CURRENCIES),
});

export type OwnedItemFields = z.input<typeof fieldsSchema>;

export type OwnedItemControl = Control<OwnedItemFields, unknown, OwnedItemDetails>;

/** `parts` are the records of the purchase that `ownedItem` belongs to. */
export function createOwnedItemSchema(
  ownedItem: OwnedItem,
  parts: OwnedItem[],
): z.ZodType<OwnedItemDetails, OwnedItemFields> {
  const saleDate = findFirstSaleDate(parts);
  const maxQuantity = ownedItem.sale ? getMaxSoldQuantity(parts, ownedItem) : MAX_QUANTITY;
  return fieldsSchema
    .extend({ quantity: createQuantitySchema(maxQuantity) })
    .superRefine(({ purchaseDate }, context) => {
      if (!saleDate || !purchaseDate || purchaseDate <= saleDate) return;
      const date = formatDate(saleDate, 'long');
      const message = i18n.t('collection.validation.purchaseAfterSale', { date });
      context.addIssue({ code: 'custom', path: ['purchaseDate'], message });
    })
    .transform(({ price, currency, ownValue, ownValueCurrency, ...details }) => ({
      ...details,
      purchasePrice: price === null ? null : { cents: price, currency },
      ownValue: ownValue === null ? null : { cents: ownValue, currency: ownValueCurrency },
    }));
}

export function toOwnedItemFields(
  { purchasePrice, quantity, ownValue, ...details }: OwnedItemDetails,
  defaultCurrency: Currency,
): OwnedItemFields {
  return {
    ...details,
    price: toAmountText(purchasePrice?.cents),
    currency: purchasePrice?.currency ?? defaultCurrency,
    quantity: String(quantity),
    ownValue: toAmountText(ownValue?.cents),
    ownValueCurrency: ownValue?.currency ?? defaultCurrency,
  };
}
