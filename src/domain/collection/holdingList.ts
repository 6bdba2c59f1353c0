import type { Condition } from './ownedItem';
import { sortByValue, type SortDirection, type SortValue } from '../catalog/sortByValue';
import type { ValuedHolding } from '../portfolio/portfolio';
import { foldText, matchesSearchTerms } from '../search/searchText';

export const SORT_KEYS = ['value', 'gain', 'name', 'date'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

export interface SortOrder {
  key: SortKey;
  direction: SortDirection;
}

export const SALE_STATUSES = ['unsold', 'sold'] as const;
export type SaleStatus = (typeof SALE_STATUSES)[number];

export interface HoldingFilter {
  saleStatus: SaleStatus;
  condition: Condition | null;
}

const SORT_VALUE_GETTERS: Record<SortKey, (holding: ValuedHolding) => SortValue> = {
  value: ({ valueCents }) => valueCents,
  gain: ({ profitCents }) => profitCents,
  name: ({ catalogItem }) => catalogItem && foldText(catalogItem.name),
  date: ({ ownedItem }) => ownedItem.sale?.date ?? ownedItem.purchaseDate,
};

export function getDefaultSortOrder(key: SortKey): SortOrder {
  return { key, direction: key === 'name' ? 'ascending' : 'descending' };
}

/** Holdings whose sort value is unknown come last in both directions. */
export function sortHoldings(
  holdings: ValuedHolding[],
  { key, direction }: SortOrder,
): ValuedHolding[] {
  return sortByValue(holdings, SORT_VALUE_GETTERS[key], direction);
}

/** Unsold figures are left out: the Minifigures list holds them. */
export function filterHoldings(
  holdings: ValuedHolding[],
  { saleStatus, condition }: HoldingFilter,
): ValuedHolding[] {
  return holdings.filter(({ ownedItem }) => {
    if (condition !== null && ownedItem.condition !== condition) return false;
    if (saleStatus === 'sold') return ownedItem.sale !== null;
    return ownedItem.sale === null && ownedItem.kind === 'set';
  });
}

export function searchHoldings(
  holdings: ValuedHolding[],
  searchTextsById: Map<string, string>,
  terms: string[],
): ValuedHolding[] {
  if (terms.length === 0) return holdings;
  return holdings.filter(({ ownedItem }) =>
    matchesSearchTerms(searchTextsById.get(ownedItem.id) ?? '', terms),
  );
}
