import { useMemo, useState } from 'react';

import { readOwnedSearchTexts } from '@/db/repositories/ownedSearchTexts';
import {
  filterHoldings,
  getDefaultSortOrder,
  type HoldingFilter,
  searchHoldings,
  sortHoldings,
  type SortOrder,
} from '@/domain/collection/holdingList';
import {
  countOutdatedCopies,
  type HoldingTotals,
  sumHoldings,
  type ValuedHolding,
} from '@/domain/portfolio/portfolio';
import { useSearchTerms } from '@/features/search/hooks/useSearchTerms';
import { useSqlQuery } from '@/runtime/useSqlQuery';
import { useToday } from '@/runtime/useToday';

export interface HoldingListState {
  query: string;
  setQuery: (query: string) => void;
  filter: HoldingFilter;
  setFilter: (filter: HoldingFilter) => void;
  sortOrder: SortOrder;
  setSortOrder: (sortOrder: SortOrder) => void;
  /** Whether a search or a condition hides holdings. */
  isNarrowed: boolean;
  rows: ValuedHolding[];
  /** Of `rows`. */
  totals: HoldingTotals;
  outdatedCount: number;
}

export function useHoldingList(holdings: ValuedHolding[]): HoldingListState {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<HoldingFilter>({ saleStatus: 'unsold', condition: null });
  const [sortOrder, setSortOrder] = useState(getDefaultSortOrder('value'));
  const today = useToday();
  const terms = useSearchTerms(query);
  const { data: searchTextsById } = useSqlQuery(
    ['collection', 'searchTexts'],
    readOwnedSearchTexts,
    { enabled: query !== '' },
  );
  const matches = useMemo(() => {
    const filteredHoldings = filterHoldings(holdings, filter);
    return searchTextsById
      ? searchHoldings(filteredHoldings, searchTextsById, terms)
      : filteredHoldings;
  }, [holdings, filter, searchTextsById, terms]);
  const rows = useMemo(() => sortHoldings(matches, sortOrder), [matches, sortOrder]);
  const totals = useMemo(() => sumHoldings(matches), [matches]);
  const outdatedCount = useMemo(() => countOutdatedCopies(matches, today), [matches, today]);
  const isNarrowed = terms.length > 0 || filter.condition !== null;
  return {
    query,
    setQuery,
    filter,
    setFilter,
    sortOrder,
    setSortOrder,
    isNarrowed,
    rows,
    totals,
    outdatedCount,
  };
}
