import { z } from 'zod';

import type { CalendarDate } from '@/domain/calendar/dates';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { getRetailPrice } from '@/domain/catalog/prices';
import { CONDITIONS, type NewOwnedItem } from '@/domain/collection/ownedItem';
import type { Exchange } from '@/domain/money/exchange';
import { CURRENCIES, toAmountText } from '@/domain/money/money';
import { optionalAmountSchema } from '@/features/forms/schemas/fieldSchemas';
import { pastDateSchema } from '@/features/forms/schemas/pastDateSchema';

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
      location: '',
      ownValue: null,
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
