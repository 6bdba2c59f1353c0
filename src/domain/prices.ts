import {
  type CatalogItem,
  type CatalogSet,
  type Minifig,
  PRICE_TYPES,
  type PriceHistory,
  type PriceType,
} from './catalog';
import { getReliableValuation } from './confidence';
import { type CalendarDate, countDaysBetween, type EpochDay, toEpochDay } from './dates';
import { convertUsd, type Exchange } from './exchange';
import type { Cents } from './money';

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
export function getRetailPrice(set: CatalogSet, exchange: Exchange): Cents | null {
  return set.retailPrices[exchange.currency] ?? convertUsd(set.retailPrices.USD ?? null, exchange);
}

export function getUnitPrice(
  item: CatalogItem,
  priceType: PriceType,
  exchange: Exchange,
): UnitPrice | null {
  const price = item.prices[priceType];
  if (!price) return null;
  const retailCents =
    item.kind === 'set' && price.basis === 'retail' ? getRetailPrice(item, exchange) : null;
  const cents = retailCents ?? convertUsd(price.usdCents, exchange);
  return cents === null ? null : { cents, isEstimated: price.basis !== 'market', date: price.date };
}

export function isLivePrice(price: Pick<UnitPrice, 'date'>, today: CalendarDate): boolean {
  return price.date !== null && countDaysBetween(price.date, today) <= MAX_LIVE_PRICE_AGE_DAYS;
}

/** The collectible set whose prices `minifig` took for lack of its own, if any. */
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

/** An item's market prices, oldest first. History is published weekly, so the current price ends it. */
export function listPricePoints(
  item: CatalogItem,
  history: PriceHistory | undefined,
  priceType: PriceType,
): PricePoint[] {
  const current = item.prices[priceType];
  if (!current?.date) return [];
  const currentDay = toEpochDay(current.date);
  const points: PricePoint[] = [];
  const pastPrices = history?.[priceType] ?? [];
  history?.days.forEach((day, index) => {
    const usdCents = pastPrices[index];
    if (typeof usdCents === 'number' && day < currentDay) points.push({ day, usdCents });
  });
  points.push({ day: currentDay, usdCents: current.usdCents });
  return points;
}
