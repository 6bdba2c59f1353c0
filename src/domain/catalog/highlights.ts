import type { CatalogSet } from './catalog';
import type { CalendarDate } from '../calendar/dates';

export const DISCOVER_LIST_NAMES = ['new', 'retiring', 'upcoming', 'gainers'] as const;
export type DiscoverListName = (typeof DISCOVER_LIST_NAMES)[number];

/** The lists of sets that the server selects. `setOfDay` holds at most one. */
export const HIGHLIGHT_LIST_NAMES = [...DISCOVER_LIST_NAMES, 'setOfDay'] as const;
export type HighlightListName = (typeof HIGHLIGHT_LIST_NAMES)[number];

/** The change of a new price: over 7 days, or the latest known period if history is sparse. */
export interface PriceGain {
  percent: number;
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface Highlight {
  setNumber: string;
  gain: PriceGain | null;
}

export interface HighlightedSet {
  set: CatalogSet;
  gain: PriceGain | null;
}
