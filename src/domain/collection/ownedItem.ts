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
  /** Shared by the parts of a split record, which have one price paid, date and source. */
  purchaseId: string;
  quantity: number;
  /** Per copy. 0 is a gift and null is unknown. */
  purchasePrice: Money | null;
  purchaseDate: CalendarDate | null;
  condition: Condition;
  source: ItemSource;
  notes: string;
  /** Where the copies are stored, or empty. */
  location: string;
  /** Per copy. Replaces the market price in every total. */
  ownValue: Money | null;
  sale: Sale | null;
  /** An ISO 8601 instant. */
  createdAt: string;
}

export type NewOwnedItem = Omit<OwnedItem, 'id' | 'purchaseId' | 'sale' | 'createdAt'>;

export function getPriceType(condition: Condition): PriceType {
  return condition === 'sealed' ? 'new' : 'used';
}

function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)),
  );
}

/**
 * Equal for records that describe interchangeable copies. It names the fields that it ignores, so
 * a field added to `OwnedItem` keeps records apart by default.
 */
export function getDetailsKey(item: NewOwnedItem & Partial<OwnedItem>): string {
  const { id, purchaseId, quantity, sale, createdAt, ...details } = item;
  return JSON.stringify(details, sortKeys);
}
