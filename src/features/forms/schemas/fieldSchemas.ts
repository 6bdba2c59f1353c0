import { z } from 'zod';

import { MAX_QUANTITY } from '@/domain/collection/ownedItem';
import { type Cents, MAX_AMOUNT_CENTS, parseAmount } from '@/domain/money/money';
import { i18n } from '@/i18n';

/** Text to cents. A blank field is null, which differs from 0. */
export const optionalAmountSchema = z.string().transform((text, context): Cents | null => {
  if (text.trim() === '') return null;
  const cents = parseAmount(text);
  if (cents === null) context.addIssue(i18n.t('terms.validation.amountInvalid'));
  else if (cents > MAX_AMOUNT_CENTS) context.addIssue(i18n.t('terms.validation.amountTooLarge'));
  return cents;
});

export const amountSchema = optionalAmountSchema.pipe(
  z.number(i18n.t('terms.validation.amountRequired')),
);

/** Text to a whole number of copies, from 1 to `max`. */
export function createQuantitySchema(max: number): z.ZodType<number, string> {
  const message = i18n.t('terms.validation.quantityRange', { max });
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().min(1, message).max(max, message));
}

export const quantitySchema = createQuantitySchema(MAX_QUANTITY);
