import { useMemo } from 'react';

import { listHoldings } from '@/db/repositories/ownedItems';
import { type Portfolio, valuePortfolio } from '@/domain/portfolio';
import { useExchange } from '@/features/sync/hooks/useExchange';
import { useSqlQuery } from '@/runtime/useSqlQuery';

export interface PortfolioQuery {
  /** Undefined while loading, and if the first read fails. */
  data: Portfolio | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/** The whole collection, valued in the user's currency. All callers share one database read. */
export function usePortfolio(): PortfolioQuery {
  const exchange = useExchange();
  const {
    data: holdings,
    isError,
    refetch,
  } = useSqlQuery(['collection', 'holdings'], listHoldings);
  const data = useMemo(() => holdings && valuePortfolio(holdings, exchange), [holdings, exchange]);
  return { data, isError, refetch };
}
