import { useMemo } from 'react';

import { listPortfolioPoints } from '@/db/repositories/portfolioPoints';
import { readOwnedSetHistories } from '@/db/repositories/prices';
import { type ChartRange, getRangeStart } from '@/domain/calendar/chartRange';
import {
  buildPortfolioHistory,
  getCollectionStart,
  type PortfolioSample,
} from '@/domain/portfolio/portfolioHistory';
import { useExchange } from '@/runtime/useExchange';
import { useSqlQuery } from '@/runtime/useSqlQuery';
import { useToday } from '@/runtime/useToday';

import { usePortfolio } from './usePortfolio';

interface PortfolioHistoryQuery {
  /** Undefined while loading, and if the first read fails. */
  data: PortfolioSample[] | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/** The collection's value and cost over `range`, ending today. */
export function usePortfolioHistory(range: ChartRange): PortfolioHistoryQuery {
  const exchange = useExchange();
  const today = useToday();
  const { data: portfolio } = usePortfolio();
  const {
    data: history,
    isError,
    refetch,
  } = useSqlQuery(['collection', 'history', today], async (sql) => ({
    historiesBySetNumber: await readOwnedSetHistories(sql),
    savedPoints: await listPortfolioPoints(sql),
  }));
  const data = useMemo(() => {
    if (!portfolio || !history) return undefined;
    const startDate = getRangeStart(range, today, getCollectionStart(portfolio, today));
    return buildPortfolioHistory({ portfolio, ...history, exchange, startDate, today });
  }, [portfolio, history, exchange, range, today]);
  return { data, isError, refetch };
}
