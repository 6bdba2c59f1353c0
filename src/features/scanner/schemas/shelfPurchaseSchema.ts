import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { getRetailPrice } from '@/domain/catalog/prices';
import { CONDITIONS, type NewOwnedItem } from '@/domain/collection/ownedItem';
import { convertMoney, type Exchange } from '@/domain/money/exchange';
import { CURRENCIES, toAmountText } from '@/domain/money/money';
import type { ShelfSet } from '@/domain/scanning/shelf';
import { isSoldAtRetail } from '@/domain/valuation/buyAdvice';
import { optionalAmountSchema } from '@/features/forms/schemas/fieldSchemas';
import { pastDateSchema } from '@/features/forms/schemas/pastDateSchema';

export const shelfPurchaseSchema = z
  .object({
    currency: z.enum(CURRENCIES),
    condition: z.enum(CONDITIONS),
    purchaseDate: pastDateSchema.nullable(),
    rows: z.array(z.object({ refId: z.string(), price: optionalAmountSchema })),
  })
  .transform(({ currency, condition, purchaseDate, rows }): NewOwnedItem[] =>
    rows.map(({ refId, price }) => ({
      kind: 'set',
      refId,
      quantity: 1,
      purchasePrice: price === null ? null : { cents: price, currency },
      purchaseDate,
      condition,
      source: 'purchase',
      notes: '',
      location: '',
      ownValue: null,
    })),
  );

export type ShelfPurchaseControl = Control<
  z.input<typeof shelfPurchaseSchema>,
  unknown,
  NewOwnedItem[]
>;

/** The text that a row starts with. A retired set rarely costs its retail price, so it is blank. */
export function getProposedPrice({ set, price }: ShelfSet, exchange: Exchange): string {
  if (price) return toAmountText(convertMoney(price, exchange));
  return isSoldAtRetail(set) ? toAmountText(getRetailPrice(set, exchange)) : '';
}
