import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { CalendarDate } from '@/domain/calendar/dates';
import { CONDITIONS, ITEM_SOURCES, type NewOwnedItem } from '@/domain/collection/ownedItem';
import { CURRENCIES, type Currency, toAmountText } from '@/domain/money/money';
import { optionalAmountSchema, quantitySchema } from '@/features/forms/schemas/fieldSchemas';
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

/** The part of an owned item that its form edits. */
export type OwnedItemDetails = Omit<NewOwnedItem, 'kind' | 'refId'>;

export type OwnedItemControl = Control<OwnedItemFields, unknown, OwnedItemDetails>;

/** `saleDate` is null for an unsold item. */
export function createOwnedItemSchema(
  saleDate: CalendarDate | null,
): z.ZodType<OwnedItemDetails, OwnedItemFields> {
  return fieldsSchema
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
