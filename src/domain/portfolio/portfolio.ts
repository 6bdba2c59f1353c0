import type { ItemSummary } from '../catalog/catalog';
import { getUnitPrice, type UnitPrice } from '../catalog/prices';
import { sumQuantities } from '../collection/itemCounts';
import { getPriceType, type OwnedItem, type Sale } from '../collection/ownedItem';
import { convertMoney, type Exchange } from '../money/exchange';
import type { Cents } from '../money/money';

export interface Holding {
  ownedItem: OwnedItem;
  /** Null if the cached catalog lacks the item. */
  catalogItem: ItemSummary | null;
}

/** Amounts are in the exchange's currency, cover the whole quantity, and are null if unknown. */
export interface ValuedHolding extends Holding {
  /** The catalog's price, also for a record with an own value. */
  unitPrice: UnitPrice | null;
  /** If sold, the sale price less fees. Otherwise the own value, or else the catalog value. */
  valueCents: Cents | null;
  costCents: Cents | null;
  /** Unrealised profit or, once sold, realised profit. */
  profitCents: Cents | null;
}

/** Sums exclude unknown amounts. Counts are of copies, not of records. */
export interface HoldingTotals {
  valueCents: Cents;
  costCents: Cents;
  profitCents: Cents;
  /** `profitCents` as a percentage of the cost of the same copies; null if that cost is 0. */
  profitPercent: number | null;
  copyCount: number;
  setCount: number;
  estimatedCount: number;
  unpricedCount: number;
  unknownCostCount: number;
}

export interface Portfolio {
  /** Sold and unsold, oldest record first. */
  holdings: ValuedHolding[];
  unsoldHoldings: ValuedHolding[];
  /** The totals of `unsoldHoldings`. */
  totals: HoldingTotals;
}

export function getPurchaseCost(ownedItem: OwnedItem, exchange: Exchange): Cents | null {
  if (!ownedItem.purchasePrice) return null;
  const unitCents = convertMoney(ownedItem.purchasePrice, exchange, ownedItem.purchaseDate);
  return unitCents === null ? null : unitCents * ownedItem.quantity;
}

/** The price less the fees, at the rate of the sale's date. */
export function getSaleProceeds(sale: Sale, exchange: Exchange): Cents | null {
  const proceeds = { cents: sale.priceCents - sale.feesCents, currency: sale.currency };
  return convertMoney(proceeds, exchange, sale.date);
}

function getUnsoldValue(
  { ownValue, quantity }: OwnedItem,
  unitPrice: UnitPrice | null,
  exchange: Exchange,
): Cents | null {
  const unitCents = ownValue ? convertMoney(ownValue, exchange) : (unitPrice?.cents ?? null);
  return unitCents === null ? null : unitCents * quantity;
}

export function valueHolding(
  { ownedItem, catalogItem }: Holding,
  exchange: Exchange,
): ValuedHolding {
  const unitPrice =
    catalogItem && getUnitPrice(catalogItem, getPriceType(ownedItem.condition), exchange);
  const valueCents = ownedItem.sale
    ? getSaleProceeds(ownedItem.sale, exchange)
    : getUnsoldValue(ownedItem, unitPrice, exchange);
  const costCents = getPurchaseCost(ownedItem, exchange);
  const profitCents = valueCents === null || costCents === null ? null : valueCents - costCents;
  return { ownedItem, catalogItem, unitPrice, valueCents, costCents, profitCents };
}

export function isUnsold({ ownedItem }: Holding): boolean {
  return ownedItem.sale === null;
}

export function hasKnownProfit({ profitCents }: ValuedHolding): boolean {
  return profitCents !== null;
}

export function countCopies(holdings: Holding[]): number {
  return sumQuantities(holdings.map(({ ownedItem }) => ownedItem));
}

export function countPieces(holdings: Holding[]): number {
  return holdings.reduce(
    (sum, { ownedItem, catalogItem }) =>
      sum + (catalogItem?.kind === 'set' ? catalogItem.pieces * ownedItem.quantity : 0),
    0,
  );
}

/** `holdings` must be all unsold or all sold: the two kinds of profit are never added. */
export function sumHoldings(holdings: ValuedHolding[]): HoldingTotals {
  const totals: HoldingTotals = {
    valueCents: 0,
    costCents: 0,
    profitCents: 0,
    profitPercent: null,
    copyCount: 0,
    setCount: 0,
    estimatedCount: 0,
    unpricedCount: 0,
    unknownCostCount: 0,
  };
  let profitBaseCents = 0;
  for (const { ownedItem, unitPrice, valueCents, costCents, profitCents } of holdings) {
    const { kind, quantity, sale, ownValue } = ownedItem;
    totals.valueCents += valueCents ?? 0;
    totals.costCents += costCents ?? 0;
    totals.profitCents += profitCents ?? 0;
    totals.copyCount += quantity;
    if (kind === 'set') totals.setCount += quantity;
    if (!sale && !ownValue && unitPrice?.isEstimated) totals.estimatedCount += quantity;
    if (valueCents === null) totals.unpricedCount += quantity;
    if (costCents === null) totals.unknownCostCount += quantity;
    else if (profitCents !== null) profitBaseCents += costCents;
  }
  if (profitBaseCents > 0) totals.profitPercent = (totals.profitCents / profitBaseCents) * 100;
  return totals;
}

export function valuePortfolio(holdings: Holding[], exchange: Exchange): Portfolio {
  const valuedHoldings = holdings.map((holding) => valueHolding(holding, exchange));
  const unsoldHoldings = valuedHoldings.filter(isUnsold);
  return { holdings: valuedHoldings, unsoldHoldings, totals: sumHoldings(unsoldHoldings) };
}
