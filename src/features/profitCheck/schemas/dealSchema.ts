import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { CONDITIONS } from '@/domain/collection/ownedItem';
import { amountSchema, optionalAmountSchema } from '@/features/forms/schemas/fieldSchemas';
import { i18n } from '@/i18n';

/** Text to a percentage below 100: `12.9`, `12,9` or `13%`. A blank field is 0. */
export const feePercentSchema = z
  .string()
  .trim()
  .regex(/^\d{0,2}([.,]\d{0,2})?\s?%?$/, i18n.t('profitCheck.sellingFeeInvalid'))
  .transform((text) => Number.parseFloat(`0${text.replace(',', '.')}`));

export const dealSchema = z
  .object({
    askingPrice: amountSchema,
    extraCosts: optionalAmountSchema,
    feePercent: feePercentSchema,
    condition: z.enum(CONDITIONS),
  })
  .transform(({ askingPrice, extraCosts, ...terms }) => ({
    ...terms,
    costCents: askingPrice + (extraCosts ?? 0),
  }));

export type DealFields = z.input<typeof dealSchema>;
export type ParsedDeal = z.output<typeof dealSchema>;
export type DealControl = Control<DealFields, unknown, ParsedDeal>;
