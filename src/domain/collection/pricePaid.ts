import { getDefaultSortOrder, sortHoldings } from './holdingList';
import type { ItemSummary } from '../catalog/catalog';
import { getRetailPrice } from '../catalog/prices';
import type { Exchange } from '../money/exchange';
import type { Money } from '../money/money';
import type { Holding, ValuedHolding } from '../portfolio/portfolio';

export interface PricePaid {
  /** Of the owned item. */
  id: string;
  purchasePrice: Money;
}

/** The amount that "Paid retail" records. Null for a figure, and without a known retail price. */
export function getRetailAmount(item: ItemSummary | null, exchange: Exchange): Money | null {
  const cents = item?.kind === 'set' ? getRetailPrice(item, exchange) : null;
  return cents === null ? null : { cents, currency: exchange.currency };
}

export function lacksPricePaid({ ownedItem }: Holding): boolean {
  return ownedItem.purchasePrice === null;
}

/** Most valuable first, since those prices change the profit most. */
export function listHoldingsWithoutPricePaid(holdings: ValuedHolding[]): ValuedHolding[] {
  return sortHoldings(holdings.filter(lacksPricePaid), getDefaultSortOrder('value'));
}

/** The retail price of each of `holdings` that has one and lacks a price paid. */
export function listRetailPricesPaid(holdings: Holding[], exchange: Exchange): PricePaid[] {
  return holdings.filter(lacksPricePaid).flatMap(({ ownedItem, catalogItem }) => {
    const purchasePrice = getRetailAmount(catalogItem, exchange);
    return purchasePrice ? [{ id: ownedItem.id, purchasePrice }] : [];
  });
}

export function applyPricesPaid(holdings: Holding[], prices: PricePaid[]): Holding[] {
  const pricesById = new Map(prices.map((price) => [price.id, price]));
  return holdings.map(({ ownedItem, catalogItem }) => ({
    ownedItem: { ...ownedItem, ...pricesById.get(ownedItem.id) },
    catalogItem,
  }));
}
