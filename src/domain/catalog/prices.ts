import {
  type CatalogPrice,
  type CatalogSet,
  type ItemSummary,
  type Minifig,
  PRICE_TYPES,
  type PriceHistory,
  type PriceSnapshot,
  type PriceType,
  type SetSummary,
} from './catalog';
import { addCalendarDays, type CalendarDate, type EpochDay, toEpochDay } from '../calendar/dates';
import { convertUsd, type Exchange } from '../money/exchange';
import type { Cents } from '../money/money';
import { getReliableValuation } from '../valuation/confidence';

const MAX_LIVE_PRICE_AGE_DAYS = 30;

/** The price of one copy, in the exchange's currency. */
export interface UnitPrice {
  cents: Cents;
  isEstimated: boolean;
  /** Null for an estimate. */
  date: CalendarDate | null;
}

export interface PricePoint {
  day: EpochDay;
  usdCents: Cents;
}

/** The native retail price where one exists, otherwise the converted USD one. */
export function getRetailPrice(set: SetSummary, exchange: Exchange): Cents | null {
  return set.retailPrices[exchange.currency] ?? convertUsd(set.retailPrices.USD ?? null, exchange);
}

/** An estimate that is the retail price takes the native retail price where one exists. */
export function convertPrice(
  item: ItemSummary,
  price: Pick<CatalogPrice, 'usdCents' | 'basis'>,
  exchange: Exchange,
): Cents | null {
  const retailCents =
    item.kind === 'set' && price.basis === 'retail' ? getRetailPrice(item, exchange) : null;
  return retailCents ?? convertUsd(price.usdCents, exchange);
}

export function getUnitPrice(
  item: ItemSummary,
  priceType: PriceType,
  exchange: Exchange,
): UnitPrice | null {
  const price = item.prices[priceType];
  if (!price) return null;
  const cents = convertPrice(item, price, exchange);
  return cents === null ? null : { cents, isEstimated: price.basis !== 'market', date: price.date };
}

/** One source's price of `item`. The model's price of an untraded set on sale is its retail price. */
export function getSnapshotPrice(
  item: ItemSummary,
  snapshot: PriceSnapshot,
  priceType: PriceType,
  exchange: Exchange,
): Cents | null {
  const isRetailPrice = snapshot.source === 'model' && item.prices[priceType]?.basis === 'retail';
  return isRetailPrice && item.kind === 'set'
    ? getRetailPrice(item, exchange)
    : convertUsd(snapshot[`${priceType}UsdCents`], exchange);
}

/** A market price from before this date is outdated. */
export function getFirstLiveDate(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, -MAX_LIVE_PRICE_AGE_DAYS);
}

export function isLivePrice(price: Pick<UnitPrice, 'date'>, today: CalendarDate): boolean {
  return price.date !== null && price.date >= getFirstLiveDate(today);
}

/** The collectible set whose prices `minifig` inherits because it has none of its own, if any. */
export function findPricingSet(minifig: Minifig, sets: CatalogSet[]): CatalogSet | undefined {
  if (!minifig.prices.new && !minifig.prices.used) return undefined;
  return sets.find(
    ({ category, prices }) =>
      category === 'collectible' &&
      PRICE_TYPES.every((type) => prices[type]?.usdCents === minifig.prices[type]?.usdCents),
  );
}

/** Null for a set with too few sales. */
export function getPrediction24(
  set: CatalogSet,
  priceType: PriceType,
  exchange: Exchange,
): Cents | null {
  return convertUsd(getReliableValuation(set)?.prediction24UsdCents[priceType] ?? null, exchange);
}

/** An item's market prices. `history` is published weekly, so the current price is appended. */
export function listPricePoints(
  item: ItemSummary,
  history: PriceHistory | undefined,
  priceType: PriceType,
): PricePoint[] {
  const current = item.prices[priceType];
  if (!current?.date) return [];
  const currentDay = toEpochDay(current.date);
  const points: PricePoint[] = [];
  const prices = history?.[priceType] ?? [];
  history?.days.forEach((day, index) => {
    const usdCents = prices[index];
    if (day < currentDay && typeof usdCents === 'number') points.push({ day, usdCents });
  });
  return [...points, { day: currentDay, usdCents: current.usdCents }];
}
