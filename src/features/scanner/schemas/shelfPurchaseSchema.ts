import { z } from 'zod';

import type { CatalogSet } from '@/domain/catalog';
import type { CalendarDate } from '@/domain/dates';
import type { Exchange } from '@/domain/exchange';
import { CURRENCIES, toAmountText } from '@/domain/money';
import { CONDITIONS, type NewOwnedItem } from '@/domain/ownedItem';
import { getRetailPrice } from '@/domain/prices';
import { pastDateSchema } from '@/features/collection/schemas/pastDateSchema';
import { optionalAmountSchema } from '@/features/forms/fieldSchemas';

export const shelfPurchaseSchema = z
  .object({
    currency: z.enum(CURRENCIES),
    purchaseDate: pastDateSchema.nullable(),
    rows: z.array(
      z.object({ refId: z.string(), price: optionalAmountSchema, condition: z.enum(CONDITIONS) }),
    ),
  })
  .transform(({ currency, purchaseDate, rows }): NewOwnedItem[] =>
    rows.map(({ refId, price, condition }) => ({
      kind: 'set',
      refId,
      quantity: 1,
      purchasePrice: price === null ? null : { cents: price, currency },
      purchaseDate,
      condition,
      source: 'purchase',
      notes: '',
    })),
  );

/** A retired set rarely costs its retail price, so its price starts blank. */
export function getShelfPurchaseDefaults(
  sets: CatalogSet[],
  exchange: Exchange,
  today: CalendarDate,
): z.input<typeof shelfPurchaseSchema> {
  return {
    currency: exchange.currency,
    purchaseDate: today,
    rows: sets.map((set) => ({
      refId: set.refId,
      price: set.status === 'retired' ? '' : toAmountText(getRetailPrice(set, exchange)),
      condition: 'sealed',
    })),
  };
}
