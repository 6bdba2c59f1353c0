import type { CalendarDate } from '@/domain/calendar/dates';
import type { SourceCredit } from '@/domain/catalog/catalog';

import { defineStoredValue } from '../storedValue';

export interface CatalogVersion {
  catalogId: string;
  /** The server's UTC timestamp, unchanged: it is the `since` of the next sync. */
  publishedAt: string;
  credits: SourceCredit[];
  /** The device's date at the last complete sync. */
  syncedOn: CalendarDate;
}

export const storedCatalogVersion = defineStoredValue<CatalogVersion | null>(
  'catalogVersion',
  null,
);
