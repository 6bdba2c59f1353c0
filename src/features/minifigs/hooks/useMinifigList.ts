import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { listOwnedMinifigs } from '@/db/repositories/ownedMinifigs';
import { readExtendedMinifigTexts } from '@/db/repositories/ownedSearchTexts';
import {
  filterMinifigs,
  type MinifigFilter,
  type MinifigSortKey,
  type OwnedMinifig,
  searchMinifigs,
  sortMinifigs,
} from '@/domain/collection/ownedMinifigs';
import { useExchange } from '@/runtime/useExchange';
import { useSqlQuery } from '@/runtime/useSqlQuery';

const NO_FILTER: MinifigFilter = { source: null, isExclusiveOnly: false };

export interface MinifigListState {
  /** Every owned figure, before the search and the filter. */
  minifigsQuery: UseQueryResult<OwnedMinifig[]>;
  filter: MinifigFilter;
  updateFilter: (changes: Partial<MinifigFilter>) => void;
  clearFilter: () => void;
  sortKey: MinifigSortKey;
  setSortKey: (sortKey: MinifigSortKey) => void;
  rows: OwnedMinifig[];
}

export function useMinifigList(terms: string[]): MinifigListState {
  const exchange = useExchange();
  const minifigsQuery = useSqlQuery(['collection', 'minifigs'], listOwnedMinifigs);
  const [filter, setFilter] = useState(NO_FILTER);
  const [sortKey, setSortKey] = useState<MinifigSortKey>('value');
  const { data: searchTexts } = useSqlQuery(
    ['collection', 'minifigSearchTexts'],
    readExtendedMinifigTexts,
    { enabled: terms.length > 0 },
  );
  const matches = useMemo(() => {
    const minifigs = minifigsQuery.data ?? [];
    return searchTexts ? searchMinifigs(minifigs, searchTexts, terms) : minifigs;
  }, [minifigsQuery.data, searchTexts, terms]);
  const rows = useMemo(
    () => sortMinifigs(filterMinifigs(matches, filter), sortKey, exchange),
    [matches, filter, sortKey, exchange],
  );

  return {
    minifigsQuery,
    filter,
    updateFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
    clearFilter: () => setFilter(NO_FILTER),
    sortKey,
    setSortKey,
    rows,
  };
}
