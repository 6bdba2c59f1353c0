import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { listOwnedMinifigs } from '@/db/repositories/ownedMinifigs';
import {
  filterMinifigs,
  type MinifigFilter,
  type MinifigSortKey,
  type OwnedMinifig,
  searchMinifigs,
  sortMinifigs,
} from '@/domain/collection/ownedMinifigs';
import { useSearchTerms } from '@/features/search/hooks/useSearchTerms';
import { useExchange } from '@/runtime/useExchange';
import { useSqlQuery } from '@/runtime/useSqlQuery';

const NO_FILTER: MinifigFilter = { source: 'any', isExclusiveOnly: false };

export interface MinifigListState {
  /** Every owned figure, before the search and the filter. */
  minifigsQuery: UseQueryResult<OwnedMinifig[]>;
  query: string;
  setQuery: (query: string) => void;
  filter: MinifigFilter;
  setFilter: (filter: MinifigFilter) => void;
  clearSearchAndFilter: () => void;
  sortKey: MinifigSortKey;
  setSortKey: (sortKey: MinifigSortKey) => void;
  rows: OwnedMinifig[];
}

export function useMinifigList(): MinifigListState {
  const exchange = useExchange();
  const minifigsQuery = useSqlQuery(['collection', 'minifigs'], listOwnedMinifigs);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const [sortKey, setSortKey] = useState<MinifigSortKey>('value');
  const terms = useSearchTerms(query);
  const sortedMinifigs = useMemo(
    () => sortMinifigs(filterMinifigs(minifigsQuery.data ?? [], filter), sortKey, exchange),
    [minifigsQuery.data, filter, sortKey, exchange],
  );
  const rows = useMemo(() => searchMinifigs(sortedMinifigs, terms), [sortedMinifigs, terms]);

  function clearSearchAndFilter(): void {
    setQuery('');
    setFilter(NO_FILTER);
  }

  return {
    minifigsQuery,
    query,
    setQuery,
    filter,
    setFilter,
    clearSearchAndFilter,
    sortKey,
    setSortKey,
    rows,
  };
}
