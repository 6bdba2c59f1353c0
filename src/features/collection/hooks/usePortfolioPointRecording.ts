import { useEffect } from 'react';

import { savePortfolioPoints } from '@/db/repositories/portfolioPoints';
import { valuePortfolio } from '@/domain/portfolio';
import { useToday } from '@/features/calendar/useToday';
import { useSyncState } from '@/features/sync/hooks/useSyncState';
import { useRuntime } from '@/runtime/context';

import { usePortfolio } from './usePortfolio';

/** Saves today's PortfolioPoint once prices have refreshed today, and again after each edit. */
export function usePortfolioPointRecording(): void {
  const { database } = useRuntime();
  const today = useToday();
  const { data: portfolio } = usePortfolio();
  const fxTable = useSyncState((state) => state.fxTable);
  const isSyncedToday = useSyncState((state) => state.version?.syncedOn === today);

  useEffect(() => {
    if (!portfolio || !isSyncedToday) return;
    const { totals } = valuePortfolio(portfolio.unsoldHoldings, { currency: 'USD', fxTable });
    const point = {
      date: today,
      valueUsdCents: totals.valueCents,
      investedUsdCents: totals.costCents,
      copyCount: totals.copyCount,
    };
    // A failure is only logged: the chart rebuilds a missing point from price history.
    database.write((sql) => savePortfolioPoints(sql, [point])).catch(console.warn);
  }, [database, fxTable, isSyncedToday, portfolio, today]);
}
