import { useMemo } from 'react';

import {
  getDailyChange,
  rankMovers,
  type DailyChange,
  type PriceMove,
} from '@/domain/portfolio/dailyChange';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useExchange } from '@/runtime/useExchange';
import { useCatalogDate } from '@/runtime/useSyncState';
import { useToday } from '@/runtime/useToday';

export function useDailyMoves({ unsoldHoldings }: Portfolio): {
  change: DailyChange;
  moves: PriceMove[];
} {
  const exchange = useExchange();
  const today = useToday();
  const catalogDate = useCatalogDate() ?? today;
  return useMemo(() => {
    const context = { exchange, catalogDate, today };
    return {
      change: getDailyChange(unsoldHoldings, context),
      moves: rankMovers(unsoldHoldings, context),
    };
  }, [unsoldHoldings, exchange, catalogDate, today]);
}
