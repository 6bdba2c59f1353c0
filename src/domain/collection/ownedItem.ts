import type { CalendarDate } from '../calendar/dates';
import type { ItemRef, PriceType } from '../catalog/catalog';
import type { Cents, Currency, Money } from '../money/money';

export const CONDITIONS = ['sealed', 'opened', 'built', 'incomplete'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const ITEM_SOURCES = ['purchase', 'trade', 'collectiblePull', 'set'] as const;
export type ItemSource = (typeof ITEM_SOURCES)[number];

export const MAX_QUANTITY = 999;

/** The price and fees are totals for the record's whole quantity. */
export interface Sale {
  priceCents: Cents;
  feesCents: Cents;
  currency: Currency;
  date: CalendarDate;
}

export interface OwnedItem extends ItemRef {
  id: string;
  quantity: number;
  /** Per copy. 0 is a gift and null is unknown. */
  purchasePrice: Money | null;
  purchaseDate: CalendarDate | null;
  condition: Condition;
  source: ItemSource;
  notes: string;
  sale: Sale | null;
  /** An ISO 8601 instant. */
  createdAt: string;
}

export type NewOwnedItem = Omit<OwnedItem, 'id' | 'sale' | 'createdAt'>;

export function getPriceType(condition: Condition): PriceType {
  return condition === 'sealed' ? 'new' : 'used';
}
