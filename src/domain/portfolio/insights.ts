import { getItemKey, type ItemSummary } from '../catalog/catalog';
import type { Condition } from '../collection/ownedItem';
import { groupByKey } from '../groupByKey';
import {
  hasKnownProfit,
  type Holding,
  type HoldingTotals,
  isUnsold,
  sumHoldings,
  type ValuedHolding,
} from './portfolio';
import type { Cents } from '../money/money';

export interface AllocationSlice {
  /** Null for the slice that merges the smallest groups. */
  key: string | null;
  valueCents: Cents;
  /** Has one decimal place. The slices of an allocation sum to exactly 100. */
  percent: number;
}

/** All copies of one item in one condition whose profit is known. */
export interface HoldingPerformance {
  item: ItemSummary;
  condition: Condition;
  quantity: number;
  profitCents: Cents;
  profitPercent: number;
  holdings: ValuedHolding[];
}

export interface RealisedProfit {
  /** Newest first. A year is left out if none of its sales has a known profit. */
  years: { year: string; profitCents: Cents }[];
  totals: HoldingTotals;
}

const TENTHS_PER_WHOLE = 1000;

/** Rounds by the largest remainder method, so that the percentages sum to 100. */
function addPercentages(parts: Omit<AllocationSlice, 'percent'>[]): AllocationSlice[] {
  const totalCents = parts.reduce((sum, { valueCents }) => sum + valueCents, 0);
  const shares = parts.map((part) => ({
    part,
    tenths: Math.floor((part.valueCents * TENTHS_PER_WHOLE) / totalCents),
    remainder: (part.valueCents * TENTHS_PER_WHOLE) % totalCents,
  }));
  const missingTenths = shares.reduce((rest, { tenths }) => rest - tenths, TENTHS_PER_WHOLE);
  const sharesByRemainder = [...shares].sort((a, b) => b.remainder - a.remainder);
  for (const share of sharesByRemainder.slice(0, missingTenths)) share.tenths += 1;
  return shares.map(({ part, tenths }) => ({ ...part, percent: tenths / 10 }));
}

/** Splits the value by `getKey`, largest first. Groups beyond `maxSliceCount` merge into the last. */
export function allocateValue(
  unsoldHoldings: ValuedHolding[],
  getKey: (holding: ValuedHolding) => string,
  maxSliceCount: number,
): AllocationSlice[] {
  const parts = [...groupByKey(unsoldHoldings, getKey)]
    .map(([key, group]) => ({ key, valueCents: sumHoldings(group).valueCents }))
    .filter(({ valueCents }) => valueCents > 0)
    .sort((a, b) => b.valueCents - a.valueCents);
  if (parts.length <= maxSliceCount) return addPercentages(parts);

  const smallestParts = parts.slice(maxSliceCount - 1);
  const valueCents = smallestParts.reduce((sum, part) => sum + part.valueCents, 0);
  return addPercentages([...parts.slice(0, maxSliceCount - 1), { key: null, valueCents }]);
}

function listPerformances(unsoldHoldings: ValuedHolding[]): HoldingPerformance[] {
  const groups = groupByKey(
    unsoldHoldings.filter(hasKnownProfit),
    ({ ownedItem }) => `${getItemKey(ownedItem)} ${ownedItem.condition}`,
  );
  return [...groups.values()].flatMap((group) => {
    const [holding] = group;
    const { copyCount: quantity, profitCents, profitPercent } = sumHoldings(group);
    if (!holding?.catalogItem || profitPercent === null) return [];
    const { condition } = holding.ownedItem;
    return {
      item: holding.catalogItem,
      condition,
      quantity,
      profitCents,
      profitPercent,
      holdings: group,
    };
  });
}

/** Ranks by profit over cost, so a gift has no rank. `best` holds only gains, `worst` only losses. */
export function rankPerformances(
  unsoldHoldings: ValuedHolding[],
  maxCount: number,
): Record<'best' | 'worst', HoldingPerformance[]> {
  const ranked = listPerformances(unsoldHoldings).sort((a, b) => b.profitPercent - a.profitPercent);
  const best = ranked.slice(0, maxCount).filter(({ profitCents }) => profitCents > 0);
  const worst = ranked.slice(-maxCount).filter(({ profitCents }) => profitCents < 0);
  return { best, worst: worst.reverse() };
}

export function getRealisedProfit(holdings: ValuedHolding[]): RealisedProfit {
  const soldHoldings = holdings.filter((holding) => !isUnsold(holding));
  const getSaleYear = ({ ownedItem }: Holding): string => ownedItem.sale?.date.slice(0, 4) ?? '';
  const years = [...groupByKey(soldHoldings.filter(hasKnownProfit), getSaleYear)]
    .map(([year, group]) => ({ year, profitCents: sumHoldings(group).profitCents }))
    .sort((a, b) => Number(b.year) - Number(a.year));
  return { years, totals: sumHoldings(soldHoldings) };
}
