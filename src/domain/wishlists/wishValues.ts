import type { Wish } from './wishlist';
import { compareWithTarget } from './wishTargets';
import type { CalendarDate } from '../calendar/dates';
import { getUnitPrice, isLivePrice, type UnitPrice } from '../catalog/prices';
import { convertMoney, type Exchange } from '../money/exchange';
import type { Cents } from '../money/money';

const PRICE_STATUSES = ['live', 'outdated', 'estimated', 'unpriced'] as const;
type PriceStatus = (typeof PRICE_STATUSES)[number];

/** Amounts are in the exchange's currency. */
export interface ValuedWish extends Wish {
  price: UnitPrice | null;
  priceStatus: PriceStatus;
  /** The price less the target at the latest rate. Null without a target or a live price. */
  gapCents: Cents | null;
  /** The target over the price. Null without a target or a live price. */
  progress: number | null;
  isReached: boolean;
}

interface WishTotals {
  /** The sum of the known prices. */
  priceCents: Cents;
  reachedCount: number;
  /** One for each status that occurs. */
  subtotals: { priceStatus: PriceStatus; itemCount: number; priceCents: Cents }[];
}

function getPriceStatus(price: UnitPrice | null, today: CalendarDate): PriceStatus {
  if (!price) return 'unpriced';
  if (price.isEstimated) return 'estimated';
  return isLivePrice(price, today) ? 'live' : 'outdated';
}

export function valueWish(wish: Wish, exchange: Exchange, today: CalendarDate): ValuedWish {
  const { wishItem, catalogItem } = wish;
  const price = catalogItem && getUnitPrice(catalogItem, wishItem.priceType, exchange);
  const comparison = compareWithTarget(catalogItem, wishItem, { fxTable: exchange.fxTable, today });
  const targetCents = comparison && convertMoney(comparison.target, exchange);
  return {
    ...wish,
    price,
    priceStatus: getPriceStatus(price, today),
    gapCents: price && targetCents !== null ? price.cents - targetCents : null,
    progress: comparison?.progress ?? null,
    isReached: comparison?.isReached ?? false,
  };
}

/** Nearest to the target first, then targets without a live price, then items without a target. */
export function sortWishes(wishes: ValuedWish[]): ValuedWish[] {
  const getSortKey = ({ wishItem, progress }: ValuedWish): number =>
    wishItem.targetPrice ? (progress ?? 0) : -1;
  return [...wishes].sort((first, second) => getSortKey(second) - getSortKey(first));
}

function sumPrices(wishes: ValuedWish[]): Cents {
  return wishes.reduce((sum, { price }) => sum + (price?.cents ?? 0), 0);
}

export function sumWishes(wishes: ValuedWish[]): WishTotals {
  const subtotals = PRICE_STATUSES.map((priceStatus) => {
    const matches = wishes.filter((wish) => wish.priceStatus === priceStatus);
    return { priceStatus, itemCount: matches.length, priceCents: sumPrices(matches) };
  });
  return {
    priceCents: sumPrices(wishes),
    reachedCount: wishes.filter(({ isReached }) => isReached).length,
    subtotals: subtotals.filter(({ itemCount }) => itemCount > 0),
  };
}
