import { z } from 'zod';

import { ITEM_KINDS } from '@/domain/catalog/catalog';
import { CONDITIONS, MAX_QUANTITY, type NewOwnedItem } from '@/domain/collection/ownedItem';
import { splitTotalPrice } from '@/domain/completion/splitTotalPrice';
import { CURRENCIES } from '@/domain/money/money';
import { optionalAmountSchema } from '@/features/forms/schemas/fieldSchemas';
import { pastDateSchema } from '@/features/forms/schemas/pastDateSchema';

export const PRICE_SCOPES = ['each', 'total'] as const;

export const seriesPurchaseSchema = z
  .object({
    price: optionalAmountSchema,
    priceScope: z.enum(PRICE_SCOPES),
    currency: z.enum(CURRENCIES),
    condition: z.enum(CONDITIONS),
    purchaseDate: pastDateSchema.nullable(),
    rows: z.array(
      z.object({
        setNumber: z.string(),
        item: z.object({ kind: z.enum(ITEM_KINDS), refId: z.string() }),
        quantity: z.int().min(1).max(MAX_QUANTITY),
      }),
    ),
  })
  .transform(({ price, priceScope, currency, condition, purchaseDate, rows }): NewOwnedItem[] => {
    const pricedRows =
      price !== null && priceScope === 'total'
        ? splitTotalPrice(rows, price)
        : rows.map((row) => ({ ...row, unitCents: price }));
    return pricedRows.map(({ item, quantity, unitCents }) => ({
      ...item,
      quantity,
      purchasePrice: unitCents === null ? null : { cents: unitCents, currency },
      purchaseDate,
      condition,
      source: 'collectiblePull',
      notes: '',
      location: '',
      ownValue: null,
    }));
  });
