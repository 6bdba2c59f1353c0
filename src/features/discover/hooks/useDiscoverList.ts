import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import { useMemo, useState } from 'react';

import {
  filterHighlights,
  type HighlightFilter,
  NO_HIGHLIGHT_FILTER,
} from '@/domain/catalog/highlightFilter';
import {
  DISCOVER_LIST_NAMES,
  type DiscoverListName,
  type HighlightedSet,
} from '@/domain/catalog/highlights';
import { useHighlightedSets } from '@/features/catalog/hooks/useHighlightedSets';
import { useOwnedSetCounts } from '@/features/portfolio/hooks/useOwnedCounts';
import { useExchange } from '@/runtime/useExchange';

type Params = { list?: string };

export interface DiscoverList {
  name: DiscoverListName;
  selectList: (name: DiscoverListName) => void;
  /** The whole list. */
  highlights: HighlightedSet[];
  /** Those of `highlights` that pass `filter`. */
  rows: HighlightedSet[];
  filter: HighlightFilter;
  updateFilter: (changes: Partial<HighlightFilter>) => void;
}

/** The route's `list` parameter holds the selected list, so that a notification can select one. */
export function useDiscoverList(): DiscoverList {
  const navigation = useNavigation<NavigationProp<{ discover: Params }>>();
  const params = useLocalSearchParams<Params>();
  const name = DISCOVER_LIST_NAMES.find((listName) => listName === params.list) ?? 'new';
  const exchange = useExchange();
  const ownedCounts = useOwnedSetCounts();
  const { data: highlights } = useHighlightedSets(name);
  const [filter, setFilter] = useState(NO_HIGHLIGHT_FILTER);
  const rows = useMemo(
    () => filterHighlights(highlights ?? [], filter, ownedCounts, exchange),
    [highlights, filter, ownedCounts, exchange],
  );

  return {
    name,
    selectList: (list) => navigation.setParams({ list }),
    highlights: highlights ?? [],
    rows,
    filter,
    updateFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
  };
}
