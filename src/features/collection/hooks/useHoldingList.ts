import { useMemo, useState } from 'react';

import { readOwnedSearchTexts } from '@/db/repositories/ownedSearchTexts';
import {
  DEFAULT_HOLDING_FILTER,
  filterHoldings,
  type HoldingFilter,
  listActiveFacets,
} from '@/domain/collection/holdingFilter';
import {
  getDefaultSortOrder,
  searchHoldings,
  SORT_KEYS,
  sortHoldings,
  type SortKey,
  type SortOrder,
} from '@/domain/collection/holdingList';
import type { ValuedHolding } from '@/domain/portfolio/portfolio';
import { useAnalystAccess } from '@/features/analyst/hooks/useAnalystAccess';
import { useOwnedValuations } from '@/features/analyst/hooks/useOwnedValuations';
import { useMissingItemLabel } from '@/features/catalog/hooks/useItemCaption';
import { type PortfolioQuery, usePortfolio } from '@/features/portfolio/hooks/usePortfolio';
import { useExchange } from '@/runtime/useExchange';
import { useSqlQuery } from '@/runtime/useSqlQuery';
import { useToday } from '@/runtime/useToday';

import type { DisplayContext } from '../holdingDisplay';

const NO_HOLDINGS: ValuedHolding[] = [];
const DEFAULT_SORT_ORDER = getDefaultSortOrder('value');

export interface HoldingListState {
  portfolioQuery: PortfolioQuery;
  /** Every record, before the search and the filter. Empty while loading. */
  holdings: ValuedHolding[];
  filter: HoldingFilter;
  updateFilter: (changes: Partial<HoldingFilter>) => void;
  /** Whether a search, a facet or a caveat hides holdings. */
  isNarrowed: boolean;
  /** Whether `rows` are all the unsold sets. */
  hasAllUnsoldSets: boolean;
  sortKeys: SortKey[];
  sortOrder: SortOrder;
  setSortOrder: (sortOrder: SortOrder) => void;
  context: DisplayContext;
  rows: ValuedHolding[];
}

export function useHoldingList(terms: string[]): HoldingListState {
  const today = useToday();
  const { currency } = useExchange();
  const missingItemLabel = useMissingItemLabel();
  const portfolioQuery = usePortfolio();
  const holdings = portfolioQuery.data?.holdings ?? NO_HOLDINGS;
  const [filter, setFilter] = useState(DEFAULT_HOLDING_FILTER);
  const [chosenOrder, setSortOrder] = useState(DEFAULT_SORT_ORDER);
  const { data: valuationsBySetNumber } = useOwnedValuations();
  const { data: searchTexts } = useSqlQuery(['collection', 'searchTexts'], readOwnedSearchTexts, {
    enabled: terms.length > 0,
  });

  const isListingUnsoldSets = filter.kind === 'set' && filter.saleStatus === 'unsold';
  const hasForecasts = useAnalystAccess() === 'enabled' && isListingUnsoldSets;
  const sortKeys = SORT_KEYS.filter((key) => key !== 'forecast' || hasForecasts);
  const sortOrder = sortKeys.includes(chosenOrder.key) ? chosenOrder : DEFAULT_SORT_ORDER;
  const context = useMemo(
    () => ({ today, currency, missingItemLabel, valuationsBySetNumber, sortKey: sortOrder.key }),
    [today, currency, missingItemLabel, valuationsBySetNumber, sortOrder.key],
  );
  // Searches before filtering, so that a filtered-out match does not trigger spelling correction.
  const matches = useMemo(
    () => (searchTexts ? searchHoldings(holdings, searchTexts, terms) : holdings),
    [holdings, searchTexts, terms],
  );
  const rows = useMemo(
    () => sortHoldings(filterHoldings(matches, filter, context.today), sortOrder, context),
    [matches, filter, sortOrder, context],
  );
  const isNarrowed =
    terms.length > 0 || filter.caveat !== null || listActiveFacets(filter).length > 0;

  return {
    portfolioQuery,
    holdings,
    filter,
    updateFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
    isNarrowed,
    hasAllUnsoldSets: isListingUnsoldSets && !isNarrowed,
    sortKeys,
    sortOrder,
    setSortOrder,
    context,
    rows,
  };
}
