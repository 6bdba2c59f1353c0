import { sumQuantities } from './itemCounts';
import { type Condition, getPriceType, type ItemSource } from './ownedItem';
import type { CalendarDate } from '../calendar/dates';
import type { ItemSummary, PriceType } from '../catalog/catalog';
import { getFirstLiveDate, getUnitPrice } from '../catalog/prices';
import { sortByValue, type SortValue } from '../catalog/sortByValue';
import { convertMoney, type Exchange } from '../money/exchange';
import type { Cents, Money } from '../money/money';
import { filterBySearch } from '../search/filterBySearch';
import { foldText } from '../search/searchText';

/** The copies of a figure that one unsold record holds. Those inside a set share its condition. */
export interface MinifigCopies {
  quantity: number;
  condition: Condition;
  /** The owned set that holds the copies; null for a standalone figure. */
  setNumber: string | null;
  /** Always `set` for copies inside an owned set. */
  source: ItemSource;
  /** Always null for copies inside an owned set. */
  ownValue: Money | null;
}

export interface OwnedMinifig {
  figId: string;
  /**
   * If the cached catalog lacks the figure, this is its one-bag set, whose number is then `figId`,
   * or else null.
   */
  minifig: ItemSummary | null;
  /** The figure's catalog search text, and the set number, location and notes of each record. */
  searchText: string;
  copies: MinifigCopies[];
}

/** Counts are of copies, not of distinct minifigures. */
export interface MinifigTotals {
  /** The sum of the known prices; null if there are copies and none has a price. */
  valueCents: Cents | null;
  copyCount: number;
  estimatedCount: number;
  unpricedCount: number;
}

export interface MinifigFilter {
  source: ItemSource | null;
  isExclusiveOnly: boolean;
}

export const MINIFIG_SORT_KEYS = ['value', 'quantity', 'name'] as const;
export type MinifigSortKey = (typeof MINIFIG_SORT_KEYS)[number];

export function isStandalone({ setNumber }: MinifigCopies): boolean {
  return setNumber === null;
}

export function isExclusive({ minifig }: OwnedMinifig): boolean {
  return minifig?.kind === 'minifig' && minifig.exclusive;
}

/** Sums the copies that pass `isIncluded`. */
export function sumMinifigs(
  ownedMinifigs: OwnedMinifig[],
  exchange: Exchange,
  isIncluded: (copies: MinifigCopies) => boolean = () => true,
): MinifigTotals {
  const totals = { valueCents: 0, copyCount: 0, estimatedCount: 0, unpricedCount: 0 };
  for (const { minifig, copies } of ownedMinifigs) {
    for (const { quantity, condition, ownValue } of copies.filter(isIncluded)) {
      const price = minifig && getUnitPrice(minifig, getPriceType(condition), exchange);
      const unitCents = ownValue ? convertMoney(ownValue, exchange) : (price?.cents ?? null);
      totals.copyCount += quantity;
      if (unitCents === null) totals.unpricedCount += quantity;
      else totals.valueCents += quantity * unitCents;
      if (!ownValue && price?.isEstimated) totals.estimatedCount += quantity;
    }
  }
  const isValueUnknown = totals.copyCount > 0 && totals.unpricedCount === totals.copyCount;
  return isValueUnknown ? { ...totals, valueCents: null } : totals;
}

export function countOutdatedMinifigs(ownedMinifigs: OwnedMinifig[], today: CalendarDate): number {
  const firstLiveDate = getFirstLiveDate(today);
  const outdatedCopies = ownedMinifigs.flatMap(({ minifig, copies }) =>
    copies.filter(({ condition, ownValue }) => {
      const priceDate = minifig?.prices[getPriceType(condition)]?.date;
      return !ownValue && priceDate && priceDate < firstLiveDate;
    }),
  );
  return sumQuantities(outdatedCopies);
}

/** The price type that values every copy, or null if some are new and some used. */
export function findSharedPriceType({ copies }: OwnedMinifig): PriceType | null {
  const [priceType, ...otherTypes] = new Set(
    copies.map(({ condition }) => getPriceType(condition)),
  );
  return priceType && otherTypes.length === 0 ? priceType : null;
}

/** A source filter also drops each figure's other copies, so that rows sum to their total. */
export function filterMinifigs(
  ownedMinifigs: OwnedMinifig[],
  { source, isExclusiveOnly }: MinifigFilter,
): OwnedMinifig[] {
  const figures = ownedMinifigs.filter((figure) => !isExclusiveOnly || isExclusive(figure));
  if (source === null) return figures;
  const matchesSource = (copies: MinifigCopies): boolean => copies.source === source;
  return figures
    .map((figure) => ({ ...figure, copies: figure.copies.filter(matchesSource) }))
    .filter(({ copies }) => copies.length > 0);
}

/**
 * The words of a figure's sets count only if no figure matches without them, so that `boba fett`
 * does not list the other figures of "Boba Fett's Starship".
 */
export function searchMinifigs(
  ownedMinifigs: OwnedMinifig[],
  extendedTextsByFigId: Map<string, string>,
  terms: string[],
): OwnedMinifig[] {
  const matches = filterBySearch(
    ownedMinifigs,
    terms,
    ({ figId, searchText }) => searchText + (extendedTextsByFigId.get(figId) ?? ''),
  );
  const directMatches = filterBySearch(matches, terms, ({ searchText }) => searchText);
  return directMatches.length > 0 ? directMatches : matches;
}

function getSortValue(figure: OwnedMinifig, key: MinifigSortKey, exchange: Exchange): SortValue {
  if (key === 'name') return figure.minifig && foldText(figure.minifig.name);
  const { valueCents, copyCount } = sumMinifigs([figure], exchange);
  return key === 'quantity' ? copyCount : valueCents;
}

export function sortMinifigs(
  ownedMinifigs: OwnedMinifig[],
  key: MinifigSortKey,
  exchange: Exchange,
): OwnedMinifig[] {
  const direction = key === 'name' ? 'ascending' : 'descending';
  return sortByValue(ownedMinifigs, (figure) => getSortValue(figure, key, exchange), direction);
}
