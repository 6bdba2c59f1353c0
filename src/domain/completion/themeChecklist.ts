import { getItemKey } from '../catalog/catalog';
import { groupByKey } from '../groupByKey';
import {
  type ChecklistEntry,
  type Completion,
  getCompletion,
  isMissing,
  isOwned,
  listItemRefs,
} from './checklist';
import { countCopies, type ValuedHolding } from '../portfolio/portfolio';

export const OWNERSHIP_FILTERS = ['all', 'owned', 'missing'] as const;
export type OwnershipFilter = (typeof OWNERSHIP_FILTERS)[number];

export interface ThemeEntry extends ChecklistEntry {
  /** The unsold records of the set and of its figure. A copy in a complete series has none. */
  holdings: ValuedHolding[];
}

interface YearRange {
  firstYear: number;
  lastYear: number;
  entries: ThemeEntry[];
}

export type ThemeSection =
  | { kind: 'upcoming' | 'uncounted'; entries: ThemeEntry[] }
  | ({ kind: 'years'; completion: Completion } & YearRange);

export interface Subtheme extends Completion {
  name: string;
  /** The blind-packed series that holds all of the subtheme's sets, if one does. */
  seriesNumber: string | null;
}

const FILTER_PREDICATES = { all: () => true, owned: isOwned, missing: isMissing };

/** `checklist`, then the other owned products of `theme`, so that the entries hold its whole value. */
export function buildThemeEntries(
  theme: string,
  checklist: ChecklistEntry[],
  unsoldHoldings: ValuedHolding[],
): ThemeEntry[] {
  const holdingsByKey = groupByKey(unsoldHoldings, ({ ownedItem }) => getItemKey(ownedItem));
  const listedEntries = checklist.map((entry) => ({
    ...entry,
    holdings: listItemRefs(entry).flatMap((item) => holdingsByKey.get(getItemKey(item)) ?? []),
  }));

  const listedNumbers = new Set(checklist.map(({ set }) => set.refId));
  const unlistedEntries = [...holdingsByKey.values()].flatMap((holdings) => {
    const set = holdings[0]?.catalogItem;
    if (set?.kind !== 'set' || set.theme !== theme || listedNumbers.has(set.refId)) return [];
    return { set, figId: null, isCounted: false, copyCount: countCopies(holdings), holdings };
  });
  return [...listedEntries, ...unlistedEntries];
}

/** Adjacent years merge while they fit one row of `columnCount`. `entries` must be newest first. */
function splitIntoYearRanges(entries: ThemeEntry[], columnCount: number): YearRange[] {
  const ranges: YearRange[] = [];
  for (const [year, yearEntries] of groupByKey(entries, ({ set }) => set.year)) {
    const range = ranges.at(-1);
    if (range && range.entries.length + yearEntries.length <= columnCount) {
      range.firstYear = year;
      range.entries.push(...yearEntries);
    } else {
      ranges.push({ firstYear: year, lastYear: year, entries: yearEntries });
    }
  }
  return ranges;
}

/** A section's completion covers every set of its years, whatever `filter` hides. */
export function listThemeSections(
  entries: ThemeEntry[],
  filter: OwnershipFilter,
  columnCount: number,
): ThemeSection[] {
  const entriesByKind = groupByKey(entries.filter(FILTER_PREDICATES[filter]), (entry) => {
    if (entry.isCounted) return 'years';
    return entry.set.status === 'upcoming' ? 'upcoming' : 'uncounted';
  });
  const yearRanges = splitIntoYearRanges(entriesByKind.get('years') ?? [], columnCount);
  const yearSections = yearRanges.map((range) => {
    const isInRange = ({ set }: ThemeEntry): boolean =>
      set.year >= range.firstYear && set.year <= range.lastYear;
    const completion = getCompletion(entries.filter(isInRange));
    return { kind: 'years' as const, ...range, completion };
  });
  const sections: ThemeSection[] = [
    ...yearSections,
    { kind: 'upcoming', entries: entriesByKind.get('upcoming') ?? [] },
    { kind: 'uncounted', entries: entriesByKind.get('uncounted') ?? [] },
  ];
  return sections.filter((section) => section.entries.length > 0);
}

/** The subthemes with the most owned sets come first. Ties keep the order of `entries`. */
export function listSubthemes(entries: ChecklistEntry[]): Subtheme[] {
  const countedEntries = entries.filter(({ isCounted }) => isCounted);
  return [...groupByKey(countedEntries, ({ set }) => set.subtheme)]
    .flatMap(([name, group]) => {
      if (name === null) return [];
      const [firstNumber = null, ...otherNumbers] = new Set(
        group.map(({ set }) => set.seriesNumber),
      );
      const seriesNumber = otherNumbers.length === 0 ? firstNumber : null;
      return { name, seriesNumber, ...getCompletion(group) };
    })
    .sort((a, b) => b.ownedCount - a.ownedCount);
}
