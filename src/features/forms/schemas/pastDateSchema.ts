import { z } from 'zod';

import { getToday } from '@/domain/calendar/dates';
import { i18n } from '@/i18n';

/** A calendar date no later than the day on which it is parsed. */
export const pastDateSchema = z.iso
  .date()
  .refine((date) => date <= getToday(), i18n.t('collection.validation.futureDate'));
