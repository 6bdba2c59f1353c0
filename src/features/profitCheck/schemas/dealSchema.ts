import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { CONDITIONS } from '@/domain/collection/ownedItem';
import { feePercentSchema } from '@/features/forms/schemas/feePercentSchema';
import { amountSchema, optionalAmountSchema } from '@/features/forms/schemas/fieldSchemas';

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
