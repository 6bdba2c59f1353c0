import { useMemo } from 'react';

import type { ChartRange } from '@/domain/calendar/chartRange';
import { buildPortfolioHistory, type PortfolioHistory } from '@/domain/portfolio/portfolioHistory';
import { useSqlQuery } from '@/runtime/useSqlQuery';
import { useToday } from '@/runtime/useToday';

import type { ChangedPortfolio } from './useValueChange';
import { readPastValues } from '../readPortfolioPast';

interface PortfolioHistoryQuery {
  /** Undefined while loading, and if the first read fails. */
  data: PortfolioHistory | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/** The collection's value and cost over `range`, ending today. */
export function usePortfolioHistory(
  changedPortfolio: ChangedPortfolio,
  range: ChartRange,
): PortfolioHistoryQuery {
  const today = useToday();
  const {
    data: pastValues,
    isError,
    refetch,
  } = useSqlQuery(['collection', 'history', today], readPastValues);
  const data = useMemo(
    () => pastValues && buildPortfolioHistory({ ...changedPortfolio, ...pastValues, range, today }),
    [changedPortfolio, pastValues, range, today],
  );
  return { data, isError, refetch };
}
