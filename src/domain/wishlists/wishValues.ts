import type { Wish } from './wishlist';
import { compareWithTarget } from './wishTargets';
import { getUnitPrice, type UnitPrice } from '../catalog/prices';
import { convertMoney, type Exchange } from '../money/exchange';
import type { Cents } from '../money/money';

/** In the exchange's currency. */
export interface WishValue {
  price: UnitPrice | null;
  /** The price less the target at the latest rate. Null without a target or a market price. */
  gapCents: Cents | null;
  isReached: boolean;
}

export interface WishTotals {
  /** The sum of the known prices. */
  priceCents: Cents;
  estimatedCount: number;
  unpricedCount: number;
  targetCount: number;
  reachedCount: number;
}

export function valueWish({ wishItem, catalogItem }: Wish, exchange: Exchange): WishValue {
  const price = catalogItem && getUnitPrice(catalogItem, wishItem.priceType, exchange);
  const comparison = compareWithTarget(catalogItem, wishItem, exchange.fxTable);
  const targetCents = comparison && convertMoney(comparison.target, exchange);
  return {
    price,
    gapCents: price && targetCents !== null ? price.cents - targetCents : null,
    isReached: comparison?.isReached ?? false,
  };
}

/** Reached targets first; otherwise the order is unchanged. */
export function sortWishes(wishes: Wish[], exchange: Exchange): Wish[] {
  const isReached = (wish: Wish): boolean => valueWish(wish, exchange).isReached;
  return [...wishes.filter(isReached), ...wishes.filter((wish) => !isReached(wish))];
}

export function sumWishes(wishes: Wish[], exchange: Exchange): WishTotals {
  const values = wishes.map((wish) => valueWish(wish, exchange));
  return {
    priceCents: values.reduce((sum, { price }) => sum + (price?.cents ?? 0), 0),
    estimatedCount: values.filter(({ price }) => price?.isEstimated).length,
    unpricedCount: values.filter(({ price }) => price === null).length,
    targetCount: wishes.filter(({ wishItem }) => wishItem.targetPrice).length,
    reachedCount: values.filter(({ isReached }) => isReached).length,
  };
}
