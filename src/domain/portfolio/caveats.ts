import { countCopies, type ValuedHolding } from './portfolio';
import type { CalendarDate } from '../calendar/dates';
import { getFirstLiveDate } from '../catalog/prices';
import { groupByKey } from '../groupByKey';
import { type Exchange, isRateApproximate } from '../money/exchange';
import type { Cents } from '../money/money';

/** The reasons for which a value is not a live market price. A record has at most one. */
export const VALUE_CAVEATS = ['estimated', 'outdated', 'unpriced', 'ownValue'] as const;
export type ValueCaveat = (typeof VALUE_CAVEATS)[number];

interface CaveatTotal {
  caveat: ValueCaveat;
  copyCount: number;
  valueCents: Cents;
}

/** Value − `valueWithoutCostCents` − cost + `costWithoutValueCents` = profit. */
interface ProfitExclusions {
  valueWithoutCostCents: Cents;
  costWithoutValueCents: Cents;
}

function findCaveat(holding: ValuedHolding, firstLiveDate: CalendarDate): ValueCaveat | null {
  const { ownedItem, unitPrice } = holding;
  if (ownedItem.sale) return null;
  if (ownedItem.ownValue) return 'ownValue';
  if (!unitPrice) return 'unpriced';
  if (unitPrice.isEstimated) return 'estimated';
  return unitPrice.date !== null && unitPrice.date < firstLiveDate ? 'outdated' : null;
}

function sumValues(holdings: ValuedHolding[]): Cents {
  return holdings.reduce((sum, { valueCents }) => sum + (valueCents ?? 0), 0);
}

export function filterByCaveat(
  holdings: ValuedHolding[],
  caveat: ValueCaveat,
  today: CalendarDate,
): ValuedHolding[] {
  const firstLiveDate = getFirstLiveDate(today);
  return holdings.filter((holding) => findCaveat(holding, firstLiveDate) === caveat);
}

/** The caveats that apply to at least one of `holdings`. */
export function sumCaveats(holdings: ValuedHolding[], today: CalendarDate): CaveatTotal[] {
  return VALUE_CAVEATS.map((caveat) => {
    const matches = filterByCaveat(holdings, caveat, today);
    return { caveat, copyCount: countCopies(matches), valueCents: sumValues(matches) };
  }).filter(({ copyCount }) => copyCount > 0);
}

/** Whether the holding's purchase or sale is older than the first known exchange rate. */
export function hasApproximateRate({ ownedItem }: ValuedHolding, exchange: Exchange): boolean {
  const { purchasePrice, purchaseDate, sale } = ownedItem;
  if (sale && isRateApproximate(sale.currency, exchange, sale.date)) return true;
  if (!purchasePrice || purchasePrice.cents === 0) return false;
  return isRateApproximate(purchasePrice.currency, exchange, purchaseDate);
}

export function getProfitExclusions(holdings: ValuedHolding[]): ProfitExclusions {
  const exclusions = { valueWithoutCostCents: 0, costWithoutValueCents: 0 };
  for (const { valueCents, costCents } of holdings) {
    if (costCents === null) exclusions.valueWithoutCostCents += valueCents ?? 0;
    if (valueCents === null) exclusions.costWithoutValueCents += costCents ?? 0;
  }
  return exclusions;
}

/**
 * The newest date on or after which half of the market-priced value was observed, so that a few
 * fresh prices do not date a collection of old ones. Null if no value is a market price.
 */
export function getValuationDate(unsoldHoldings: ValuedHolding[]): CalendarDate | null {
  const marketHoldings = unsoldHoldings.filter(
    ({ ownedItem, unitPrice }) => !ownedItem.ownValue && unitPrice?.date,
  );
  const holdingsByDate = groupByKey(marketHoldings, ({ unitPrice }) => unitPrice?.date ?? '');
  let remainingCents = sumValues(marketHoldings) / 2;
  for (const date of [...holdingsByDate.keys()].sort().reverse()) {
    remainingCents -= sumValues(holdingsByDate.get(date) ?? []);
    if (remainingCents <= 0) return date;
  }
  return null;
}
