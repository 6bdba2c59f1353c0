import { z } from 'zod';

import { CURRENCIES, type Money } from '@/domain/money/money';
import { amountSchema } from '@/features/forms/schemas/fieldSchemas';

export const pricePaidSchema = z
  .object({ price: amountSchema, currency: z.enum(CURRENCIES) })
  .transform(({ price, currency }): Money => ({ cents: price, currency }));
