import type { Holding } from './portfolio';
import { addCalendarDays, type CalendarDate, toCalendarDate } from '../calendar/dates';
import {
  type CatalogPrice,
  getItemKey,
  type ItemSummary,
  type PriceType,
} from '../catalog/catalog';
import { type FxTable, getLatestRateDate } from '../money/exchange';

export type BaselinePrice = Pick<CatalogPrice, 'usdCents' | 'basis' | 'source'>;

/** The prices and exchange rates behind one day's PortfolioPoint. */
export interface Baseline {
  /** The user's local day. */
  date: CalendarDate;
  /** The server's UTC day of the catalog version that held the prices. */
  catalogDate: CalendarDate;
  /** The date of the newest exchange rate in that version. */
  rateDate: CalendarDate;
  pricesByItemKey: Map<string, Record<PriceType, BaselinePrice | null>>;
}

interface CatalogState {
  /** The server's UTC timestamp of the cached version. */
  publishedAt: string;
  fxTable: FxTable;
}

export function createBaseline(
  holdings: Holding[],
  { publishedAt, fxTable }: CatalogState,
  date: CalendarDate,
): Baseline {
  const pricesByItemKey: Baseline['pricesByItemKey'] = new Map();
  for (const { catalogItem } of holdings) {
    if (catalogItem) pricesByItemKey.set(getItemKey(catalogItem), catalogItem.prices);
  }
  const rateDate = getLatestRateDate(fxTable) ?? date;
  return { date, catalogDate: publishedAt.slice(0, 10), rateDate, pricesByItemKey };
}

/**
 * The baseline until one is saved: the server's prices before the cached version. It is dated
 * yesterday, or the local day of `publishedAt` if that is earlier.
 */
export function getInitialBaseline(publishedAt: string, today: CalendarDate): Baseline {
  const yesterday = addCalendarDays(today, -1);
  const publicationDate = toCalendarDate(new Date(publishedAt));
  const date = publicationDate < yesterday ? publicationDate : yesterday;
  const catalogDate = addCalendarDays(publishedAt.slice(0, 10), -1);
  return { date, catalogDate, rateDate: date, pricesByItemKey: new Map() };
}

/** An item that `baseline` lacks takes the server's previous price, if it has changed since. */
export function getBaselinePrice(
  baseline: Baseline,
  item: ItemSummary,
  priceType: PriceType,
): BaselinePrice | null {
  const savedPrices = baseline.pricesByItemKey.get(getItemKey(item));
  if (savedPrices) return savedPrices[priceType];

  const { changedOn, [priceType]: price } = item.prices;
  const hasChanged = changedOn !== null && changedOn > baseline.catalogDate;
  return hasChanged && price?.previousUsdCents
    ? { ...price, usdCents: price.previousUsdCents }
    : price;
}
