import type { HighlightedSet } from './highlights';
import { sortByValue } from './sortByValue';
import type { Exchange } from '../money/exchange';
import { foldText } from '../search/searchText';
import { getVerdict, type VerdictCode } from '../valuation/verdict';

/** A null field matches every set. */
export interface HighlightFilter {
  theme: string | null;
  verdictCode: VerdictCode | null;
  isUnownedOnly: boolean;
}

export const NO_HIGHLIGHT_FILTER: HighlightFilter = {
  theme: null,
  verdictCode: null,
  isUnownedOnly: false,
};

export function filterHighlights(
  highlights: HighlightedSet[],
  { theme, verdictCode, isUnownedOnly }: HighlightFilter,
  copyCountsBySetNumber: Map<string, number> | undefined,
  exchange: Exchange,
): HighlightedSet[] {
  return highlights.filter(
    ({ set }) =>
      (theme === null || set.theme === theme) &&
      (verdictCode === null || getVerdict(set, exchange).code === verdictCode) &&
      !(isUnownedOnly && copyCountsBySetNumber?.has(set.refId)),
  );
}

/** The distinct themes of `highlights`, in alphabetical order. */
export function listHighlightThemes(highlights: HighlightedSet[]): string[] {
  return sortByValue([...new Set(highlights.map(({ set }) => set.theme))], foldText);
}
