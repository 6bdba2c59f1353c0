import { z } from 'zod';

import { ITEM_KINDS } from '@/domain/catalog/catalog';
import { CONDITIONS, ITEM_SOURCES } from '@/domain/collection/ownedItem';
import { MAX_AMOUNT_CENTS } from '@/domain/money/money';

/** The query of `getAddItemHref`. A link is untrusted input, so an invalid value is ignored. */
export const addItemParamsSchema = z.object({
  kind: z.enum(ITEM_KINDS).catch('set'),
  refId: z.string().catch(''),
  priceCents: z
    .string()
    .regex(/^\d+$/)
    .transform(Number)
    .pipe(z.number().max(MAX_AMOUNT_CENTS))
    .nullable()
    .catch(null),
  condition: z.enum(CONDITIONS).nullable().catch(null),
  source: z.enum(ITEM_SOURCES).catch('purchase'),
});
