import type { CalendarDate } from '../calendar/dates';
import type { ItemRef, PriceType, SetSummary } from '../catalog/catalog';
import { getFirstLiveDate, getUnitPrice, type UnitPrice } from '../catalog/prices';
import type { Exchange } from '../money/exchange';
import type { Cents } from '../money/money';

/** A set of a theme or series. */
export interface ChecklistSet {
  set: SetSummary;
  /** The collectible figure that is equivalent to this one-bag set. */
  figId: string | null;
  /** Whether completion requires the set. */
  isCounted: boolean;
}

export interface ChecklistEntry extends ChecklistSet {
  /** Unsold copies. */
  copyCount: number;
}

/** Both counts are of distinct sets. */
export interface Completion {
  ownedCount: number;
  totalCount: number;
}

/** The price of one copy of each missing set. */
export interface CostToFinish {
  /** The sum of the known prices; null if no missing set has one. */
  cents: Cents | null;
  estimatedCount: number;
  unpricedCount: number;
}

export function addCopyCounts(
  sets: ChecklistSet[],
  copyCountsBySetNumber: Map<string, number>,
): ChecklistEntry[] {
  return sets.map((entry) => ({
    ...entry,
    copyCount: copyCountsBySetNumber.get(entry.set.refId) ?? 0,
  }));
}

export function isOwned({ copyCount }: ChecklistEntry): boolean {
  return copyCount > 0;
}

export function isMissing(entry: ChecklistEntry): boolean {
  return entry.isCounted && !isOwned(entry);
}

export function getCompletion(entries: ChecklistEntry[]): Completion {
  const countedEntries = entries.filter(({ isCounted }) => isCounted);
  return { ownedCount: countedEntries.filter(isOwned).length, totalCount: countedEntries.length };
}

function listMissingPrices(
  entries: ChecklistEntry[],
  priceType: PriceType,
  exchange: Exchange,
): UnitPrice[] {
  return entries
    .filter(isMissing)
    .flatMap(({ set }) => getUnitPrice(set, priceType, exchange) ?? []);
}

export function getCostToFinish(
  entries: ChecklistEntry[],
  priceType: PriceType,
  exchange: Exchange,
): CostToFinish {
  const prices = listMissingPrices(entries, priceType, exchange);
  return {
    cents: prices.length > 0 ? prices.reduce((sum, { cents }) => sum + cents, 0) : null,
    estimatedCount: prices.filter(({ isEstimated }) => isEstimated).length,
    unpricedCount: entries.filter(isMissing).length - prices.length,
  };
}

/** The number of outdated market prices in the cost to finish. */
export function countOutdatedPrices(
  entries: ChecklistEntry[],
  priceType: PriceType,
  exchange: Exchange,
  today: CalendarDate,
): number {
  const firstLiveDate = getFirstLiveDate(today);
  const prices = listMissingPrices(entries, priceType, exchange);
  return prices.filter(({ date }) => date !== null && date < firstLiveDate).length;
}

/** The copies beyond the first of each set. */
export function countSpares(entries: ChecklistEntry[]): number {
  return entries.filter(isOwned).reduce((sum, { copyCount }) => sum + copyCount - 1, 0);
}

/** Every reference that a record of the set can have. */
export function listItemRefs({ set, figId }: ChecklistSet): ItemRef[] {
  return figId === null ? [set] : [set, { kind: 'minifig', refId: figId }];
}

/** A bag with exactly one figure is recorded as that figure, and any other as its set. */
export function getRecordedItem({ set, figId }: ChecklistSet): ItemRef {
  return figId === null ? { kind: 'set', refId: set.refId } : { kind: 'minifig', refId: figId };
}
