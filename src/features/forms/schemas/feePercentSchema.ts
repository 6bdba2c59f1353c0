import { z } from 'zod';

import { i18n } from '@/i18n';

/** Text to a percentage below 100: `12.9`, `12,9` or `13%`. A blank field is 0. */
export const feePercentSchema = z
  .string()
  .trim()
  .regex(/^\d{0,2}([.,]\d{0,2})?\s?%?$/, i18n.t('forms.feeInvalid'))
  .transform((text) => Number.parseFloat(`0${text.replace(',', '.')}`));
