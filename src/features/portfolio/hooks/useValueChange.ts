import { useMemo } from 'react';

import {
  getValueChange,
  type ValueChange,
  type ValueChangeInputs,
} from '@/domain/portfolio/valueChange';
import { useExchange } from '@/runtime/useExchange';
import { useSqlQuery } from '@/runtime/useSqlQuery';
import { useToday } from '@/runtime/useToday';

import { usePortfolio } from './usePortfolio';
import { readChangeStart } from '../readPortfolioPast';

/** The change and its inputs, which the chart's calculation reuses. */
export type ChangedPortfolio = ValueChangeInputs & { change: ValueChange };

interface ValueChangeQuery {
  /** Undefined while loading, and if the first read fails. */
  data: ChangedPortfolio | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/** The change in the collection's value since the last earlier day with a saved point. */
export function useValueChange(): ValueChangeQuery {
  const exchange = useExchange();
  const today = useToday();
  const portfolioQuery = usePortfolio();
  const startQuery = useSqlQuery(['collection', 'changeStart', today], (sql) =>
    readChangeStart(sql, today),
  );
  const data = useMemo(() => {
    if (!portfolioQuery.data || !startQuery.data) return undefined;
    const inputs = { portfolio: portfolioQuery.data, ...startQuery.data, exchange };
    return { ...inputs, change: getValueChange(inputs) };
  }, [portfolioQuery.data, startQuery.data, exchange]);

  return {
    data,
    isError: portfolioQuery.isError || startQuery.isError,
    refetch: () => Promise.all([portfolioQuery.refetch(), startQuery.refetch()]),
  };
}
