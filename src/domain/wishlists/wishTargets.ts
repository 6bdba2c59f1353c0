import type { WishItem } from './wishlist';
import type { CalendarDate } from '../calendar/dates';
import type { CatalogItem } from '../catalog/catalog';
import { getUnitPrice, isLivePrice, type UnitPrice } from '../catalog/prices';
import type { FxTable } from '../money/exchange';
import type { Cents, Money } from '../money/money';

export type WishTarget = Pick<WishItem, 'priceType' | 'targetPrice'>;

/** In the target's own currency, so that the display currency never decides an alert. */
export interface TargetComparison {
  target: Money;
  price: UnitPrice;
  /** The price less the target. */
  gapCents: Cents;
  /** The target over the price. */
  progress: number;
  isReached: boolean;
}

export interface PriceContext {
  fxTable: FxTable;
  today: CalendarDate;
}

/** Null without a target, a live market price, or a rate for the target's currency. */
export function compareWithTarget(
  catalogItem: CatalogItem | null,
  { priceType, targetPrice: target }: WishTarget,
  { fxTable, today }: PriceContext,
): TargetComparison | null {
  if (!catalogItem || !target) return null;
  const price = getUnitPrice(catalogItem, priceType, { currency: target.currency, fxTable });
  if (!price || price.isEstimated || !isLivePrice(price, today)) return null;
  const gapCents = price.cents - target.cents;
  return {
    target,
    price,
    gapCents,
    progress: target.cents / price.cents,
    isReached: gapCents <= 0,
  };
}

export function isSameTarget(first: WishTarget, second: WishTarget): boolean {
  return (
    first.priceType === second.priceType &&
    first.targetPrice?.cents === second.targetPrice?.cents &&
    first.targetPrice?.currency === second.targetPrice?.currency
  );
}
