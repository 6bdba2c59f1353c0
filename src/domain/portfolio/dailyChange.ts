import type { ValuedHolding } from './portfolio';
import type { CalendarDate } from '../calendar/dates';
import { getItemKey, type ItemSummary, type PriceType } from '../catalog/catalog';
import { getPriceType } from '../collection/ownedItem';
import { convertUsd, type Exchange } from '../money/exchange';
import { type Cents, getPercentChange } from '../money/money';

export interface DailyChangeContext {
  exchange: Exchange;
  /** The UTC date of the cached catalog version. */
  catalogDate: CalendarDate;
  today: CalendarDate;
}

/** The movement of one unit price on the catalog date. */
export interface PriceMove {
  item: ItemSummary;
  priceType: PriceType;
  priceCents: Cents;
  changeCents: Cents;
  percent: number;
}

export interface DailyChange {
  changeCents: Cents;
  /** Null if the collection had no value before the change. */
  percent: number | null;
}

function findPriceMove(holding: ValuedHolding, context: DailyChangeContext): PriceMove | null {
  const { ownedItem, catalogItem: item, unitPrice } = holding;
  if (!item || !unitPrice || item.prices.changedOn !== context.catalogDate) return null;
  const priceType = getPriceType(ownedItem.condition);
  const price = item.prices[priceType];
  if (!price?.previousUsdCents) return null;
  const previousCents = convertUsd(price.previousUsdCents, context.exchange);
  // The percentage uses USD, so that the ranking is the same in every currency.
  const percent = getPercentChange(price.previousUsdCents, price.usdCents);
  if (previousCents === null || !percent) return null;
  const priceCents = unitPrice.cents;
  return { item, priceType, priceCents, changeCents: priceCents - previousCents, percent };
}

/** Price movement only: adding, importing or selling an item is never profit. */
export function getDailyChange(
  unsoldHoldings: ValuedHolding[],
  context: DailyChangeContext,
): DailyChange {
  let valueCents = 0;
  let changeCents = 0;
  for (const holding of unsoldHoldings) {
    const { purchaseDate, quantity } = holding.ownedItem;
    const wasHeldBeforeMove =
      purchaseDate === null || (purchaseDate < context.catalogDate && purchaseDate < context.today);
    valueCents += holding.valueCents ?? 0;
    if (wasHeldBeforeMove) {
      changeCents += quantity * (findPriceMove(holding, context)?.changeCents ?? 0);
    }
  }
  return { changeCents, percent: getPercentChange(valueCents - changeCents, valueCents) };
}

/** Owned sets by absolute percent change, largest first, each set once. */
export function rankMovers(
  unsoldHoldings: ValuedHolding[],
  context: DailyChangeContext,
): PriceMove[] {
  const movesByItemKey = new Map<string, PriceMove>();
  for (const holding of unsoldHoldings) {
    const move = holding.ownedItem.kind === 'set' ? findPriceMove(holding, context) : null;
    if (!move) continue;
    const itemKey = getItemKey(move.item);
    if (Math.abs(move.percent) > Math.abs(movesByItemKey.get(itemKey)?.percent ?? 0)) {
      movesByItemKey.set(itemKey, move);
    }
  }
  return [...movesByItemKey.values()].sort((a, b) => Math.abs(b.percent) - Math.abs(a.percent));
}
