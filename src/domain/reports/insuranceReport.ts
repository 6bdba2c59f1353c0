import type { CalendarDate } from '../calendar/dates';
import { sortByValue } from '../catalog/sortByValue';
import { groupByKey } from '../groupByKey';
import type { Cents } from '../money/money';
import { getValuationDate } from '../portfolio/caveats';
import { type HoldingTotals, sumHoldings, type ValuedHolding } from '../portfolio/portfolio';

export interface LocationGroup {
  /** Empty for the records without a location. */
  location: string;
  holdings: ValuedHolding[];
  totals: HoldingTotals;
}

export interface InsuranceReport {
  /** Most valuable first, as in each of `locations`. */
  holdings: ValuedHolding[];
  totals: HoldingTotals;
  /** By name, with the records without a location last. Empty if no record has one. */
  locations: LocationGroup[];
  valuationDate: CalendarDate | null;
  minimumCents: Cents;
  /** Of the records below `minimumCents`. */
  omittedTotals: HoldingTotals;
}

/** Sorts `Box 2` before `Box 10`. */
const LOCATION_COLLATOR = new Intl.Collator('en', { numeric: true });

function groupByLocation(holdings: ValuedHolding[]): LocationGroup[] {
  const groups = [...groupByKey(holdings, ({ ownedItem }) => ownedItem.location)].map(
    ([location, group]) => ({ location, holdings: group, totals: sumHoldings(group) }),
  );
  const namedGroups = groups
    .filter(({ location }) => location !== '')
    .sort((first, second) => LOCATION_COLLATOR.compare(first.location, second.location));
  if (namedGroups.length === 0) return [];
  return [...namedGroups, ...groups.filter(({ location }) => location === '')];
}

/** `minimumCents` applies to one copy. A record of unknown value may exceed it, so it is listed. */
export function buildInsuranceReport(
  unsoldHoldings: ValuedHolding[],
  minimumCents: Cents,
): InsuranceReport {
  const isBelowMinimum = ({ ownedItem, valueCents }: ValuedHolding): boolean =>
    valueCents !== null && valueCents < minimumCents * ownedItem.quantity;
  const holdings = sortByValue(
    unsoldHoldings.filter((holding) => !isBelowMinimum(holding)),
    ({ valueCents }) => valueCents,
    'descending',
  );
  return {
    holdings,
    totals: sumHoldings(holdings),
    locations: groupByLocation(holdings),
    valuationDate: getValuationDate(holdings),
    minimumCents,
    omittedTotals: sumHoldings(unsoldHoldings.filter(isBelowMinimum)),
  };
}
