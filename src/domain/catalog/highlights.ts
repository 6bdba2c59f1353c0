import type { CatalogSet } from './catalog';
import type { CalendarDate } from '../calendar/dates';

export const DISCOVER_LIST_NAMES = ['new', 'retiring', 'upcoming', 'gainers'] as const;
export type DiscoverListName = (typeof DISCOVER_LIST_NAMES)[number];

/** A list of sets that the server selects. `setOfDay` holds at most one. */
export type HighlightListName = DiscoverListName | 'setOfDay';

/** The change of a new price: over 7 days, or the latest known period if history is sparse. */
export interface PriceGain {
  percent: number;
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface Highlight {
  listName: HighlightListName;
  setNumber: string;
  gain: PriceGain | null;
}

export interface HighlightedSet {
  set: CatalogSet;
  gain: PriceGain | null;
}
