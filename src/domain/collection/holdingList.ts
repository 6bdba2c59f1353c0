import { getPriceType } from './ownedItem';
import type { CalendarDate } from '../calendar/dates';
import type { Valuation } from '../catalog/catalog';
import { sortByValue, type SortDirection, type SortValue } from '../catalog/sortByValue';
import { getAnnualReturn } from '../portfolio/annualReturn';
import type { ValuedHolding } from '../portfolio/portfolio';
import { filterBySearch } from '../search/filterBySearch';
import { foldText, getSearchText } from '../search/searchText';
import { isReliable } from '../valuation/confidence';
import { getGrowth } from '../valuation/forecast';

export const SORT_KEYS = ['value', 'gain', 'yearlyReturn', 'forecast', 'name', 'date'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

export interface SortOrder {
  key: SortKey;
  direction: SortDirection;
}

export interface SortContext {
  today: CalendarDate;
  /** Undefined outside analyst mode. */
  valuationsBySetNumber?: Map<string, Valuation>;
}

export const SALE_STATUSES = ['unsold', 'sold'] as const;
export type SaleStatus = (typeof SALE_STATUSES)[number];

function getYearlyReturnPercent(holding: ValuedHolding, { today }: SortContext): number | null {
  const annualReturn = getAnnualReturn([holding], today);
  return annualReturn.status === 'known' ? annualReturn.percent : null;
}

/** The expected change of the holding's price over 12 months; null without a reliable forecast. */
export function getForecastPercent(
  { ownedItem, unitPrice }: ValuedHolding,
  { valuationsBySetNumber }: SortContext,
): number | null {
  const valuation = valuationsBySetNumber?.get(ownedItem.refId);
  if (!valuation || !isReliable(valuation) || !unitPrice) return null;
  return getGrowth(valuation.forecast, getPriceType(ownedItem.condition)) * 100;
}

const SORT_VALUE_GETTERS: Record<
  SortKey,
  (holding: ValuedHolding, context: SortContext) => SortValue
> = {
  value: ({ valueCents }) => valueCents,
  gain: ({ profitCents }) => profitCents,
  yearlyReturn: getYearlyReturnPercent,
  forecast: getForecastPercent,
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
  context: SortContext,
): ValuedHolding[] {
  return sortByValue(holdings, (holding) => SORT_VALUE_GETTERS[key](holding, context), direction);
}

export function searchHoldings(
  holdings: ValuedHolding[],
  searchTextsByRefId: Map<string, string>,
  terms: string[],
): ValuedHolding[] {
  return filterBySearch(
    holdings,
    terms,
    ({ ownedItem: { refId, location, notes } }) =>
      (searchTextsByRefId.get(refId) ?? '') + getSearchText([location, notes]),
  );
}
