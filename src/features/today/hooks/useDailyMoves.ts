import { useMemo } from 'react';

import { getDailyChange, rankMovers, type DailyChange, type PriceMove } from '@/domain/dailyChange';
import type { Portfolio } from '@/domain/portfolio';
import { useToday } from '@/features/calendar/useToday';
import { useExchange } from '@/features/sync/hooks/useExchange';
import { useCatalogDate } from '@/features/sync/hooks/useSyncState';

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
