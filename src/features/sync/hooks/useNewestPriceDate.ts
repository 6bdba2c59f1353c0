import { findNewestSetPriceDate } from '@/db/repositories/prices';
import type { CalendarDate } from '@/domain/calendar/dates';
import { useSqlQuery } from '@/runtime/useSqlQuery';

/** The UTC date of the newest cached market price of a set. Null without one, or while loading. */
export function useNewestPriceDate(): CalendarDate | null {
  return useSqlQuery(['catalog', 'newestPriceDate'], findNewestSetPriceDate).data ?? null;
}
