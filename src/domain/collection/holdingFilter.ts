import type { SaleStatus } from './holdingList';
import type { Condition } from './ownedItem';
import type { CalendarDate } from '../calendar/dates';
import type { ItemKind, SetStatus } from '../catalog/catalog';
import { sortByValue } from '../catalog/sortByValue';
import { groupByKey } from '../groupByKey';
import { filterByCaveat, type ValueCaveat } from '../portfolio/caveats';
import { type Holding, isUnsold, type ValuedHolding } from '../portfolio/portfolio';

export interface FacetValues {
  condition: Condition;
  status: SetStatus;
  /** Empty for the records without a location. */
  location: string;
  theme: string;
}

export type Facet = keyof FacetValues;

export const FACETS: Facet[] = ['condition', 'status', 'location', 'theme'];

export interface HoldingFilter {
  kind: ItemKind;
  /** Overrides `kind`: a caveat of the collection's total counts both sets and minifigures. */
  hasBothKinds: boolean;
  saleStatus: SaleStatus;
  caveat: ValueCaveat | null;
  /** An undefined facet matches every holding. */
  facets: Partial<FacetValues>;
}

export const DEFAULT_HOLDING_FILTER: HoldingFilter = {
  kind: 'set',
  hasBothKinds: false,
  saleStatus: 'unsold',
  caveat: null,
  facets: {},
};

export const NO_CAVEAT = { caveat: null, hasBothKinds: false } satisfies Partial<HoldingFilter>;

const FACET_GETTERS: { [Name in Facet]: (holding: Holding) => FacetValues[Name] | null } = {
  condition: ({ ownedItem }) => ownedItem.condition,
  status: ({ catalogItem }) => (catalogItem?.kind === 'set' ? catalogItem.status : null),
  location: ({ ownedItem }) => ownedItem.location,
  theme: ({ catalogItem }) => (catalogItem?.kind === 'set' ? catalogItem.theme : null),
};

export function listActiveFacets({ facets }: HoldingFilter): Facet[] {
  return FACETS.filter((facet) => facets[facet] !== undefined);
}

export function filterHoldings(
  holdings: ValuedHolding[],
  filter: HoldingFilter,
  today: CalendarDate,
): ValuedHolding[] {
  const { kind, hasBothKinds, saleStatus, caveat, facets } = filter;
  const activeFacets = listActiveFacets(filter);
  const candidates = caveat ? filterByCaveat(holdings, caveat, today) : holdings;
  return candidates.filter(
    (holding) =>
      (hasBothKinds || holding.ownedItem.kind === kind) &&
      isUnsold(holding) === (saleStatus === 'unsold') &&
      activeFacets.every((facet) => FACET_GETTERS[facet](holding) === facets[facet]),
  );
}

/** The distinct values of `facet` among `holdings`, most frequent first. */
export function listFacetValues<Name extends Facet>(
  holdings: Holding[],
  facet: Name,
): FacetValues[Name][] {
  const groups = [...groupByKey(holdings, FACET_GETTERS[facet])];
  return sortByValue(groups, ([, group]) => group.length, 'descending').flatMap(([value]) =>
    value === null ? [] : [value],
  );
}

export function listSales(holdings: ValuedHolding[], kind: ItemKind): ValuedHolding[] {
  return holdings.filter(({ ownedItem }) => ownedItem.kind === kind && ownedItem.sale !== null);
}
