import type { Wish, WishItem } from './wishlist';
import { type CatalogItem, getItemKey } from '../catalog/catalog';
import { getUnitPrice, type UnitPrice } from '../catalog/prices';
import type { FxTable } from '../money/exchange';
import type { Cents, Money } from '../money/money';

export type WishTarget = Pick<WishItem, 'priceType' | 'targetPrice'>;

/** In the target's own currency, so that the display currency never decides an alert. */
export interface TargetComparison {
  target: Money;
  price: UnitPrice;
  /** The price less the target. */
  gapCents: Cents;
  isReached: boolean;
}

export interface WishAlert extends TargetComparison {
  wishItem: WishItem;
  catalogItem: CatalogItem;
}

export interface AlertEvaluation {
  newAlerts: WishAlert[];
  /** The wish items whose `alerted` has changed, with the new value. */
  changedItems: WishItem[];
}

/** Null without a target, a market price, or a rate for the target's currency. */
export function compareWithTarget(
  catalogItem: CatalogItem | null,
  { priceType, targetPrice: target }: WishTarget,
  fxTable: FxTable,
): TargetComparison | null {
  if (!catalogItem || !target) return null;
  const price = getUnitPrice(catalogItem, priceType, { currency: target.currency, fxTable });
  if (!price || price.isEstimated) return null;
  const gapCents = price.cents - target.cents;
  return { target, price, gapCents, isReached: gapCents <= 0 };
}

export function isSameTarget(first: WishTarget, second: WishTarget): boolean {
  return (
    first.priceType === second.priceType &&
    first.targetPrice?.cents === second.targetPrice?.cents &&
    first.targetPrice?.currency === second.targetPrice?.currency
  );
}

/** One alert per item and price type, however many lists hold the item. */
function listReachedTargets(wishes: Wish[], fxTable: FxTable): WishAlert[] {
  const alertsByKey = new Map<string, WishAlert>();
  for (const { wishItem, catalogItem } of wishes) {
    const comparison = compareWithTarget(catalogItem, wishItem, fxTable);
    if (catalogItem && comparison?.isReached) {
      const key = `${getItemKey(wishItem)}:${wishItem.priceType}`;
      alertsByKey.set(key, { ...comparison, wishItem, catalogItem });
    }
  }
  return [...alertsByKey.values()];
}

/** An alert fires once at or below its target, and a market price above the target re-arms it. */
export function evaluateAlerts(wishes: Wish[], fxTable: FxTable): AlertEvaluation {
  const changedItems: WishItem[] = [];
  for (const { wishItem, catalogItem } of wishes) {
    const comparison = compareWithTarget(catalogItem, wishItem, fxTable);
    if (comparison && comparison.isReached !== wishItem.alerted) {
      changedItems.push({ ...wishItem, alerted: comparison.isReached });
    }
  }
  const armedWishes = wishes.filter(({ wishItem }) => !wishItem.alerted);
  return { newAlerts: listReachedTargets(armedWishes, fxTable), changedItems };
}

/** The alerts that have fired and whose price is still at or below the target. */
export function listActiveAlerts(wishes: Wish[], fxTable: FxTable): WishAlert[] {
  const alertedWishes = wishes.filter(({ wishItem }) => wishItem.alerted);
  return listReachedTargets(alertedWishes, fxTable);
}
