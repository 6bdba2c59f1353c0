import { useEffect } from 'react';

import { savePortfolioPoints } from '@/db/repositories/portfolioPoints';
import { countDaysBetween } from '@/domain/calendar/dates';
import { valuePortfolio } from '@/domain/portfolio/portfolio';
import { useRuntime } from '@/runtime/context';
import { useCatalogDate, useSyncState } from '@/runtime/useSyncState';
import { useToday } from '@/runtime/useToday';

import { usePortfolio } from './usePortfolio';

/** Saves today's PortfolioPoint once prices have refreshed today, and again after each edit. */
export function usePortfolioPointRecording(): void {
  const { database } = useRuntime();
  const today = useToday();
  const { data: portfolio } = usePortfolio();
  const fxTable = useSyncState((state) => state.fxTable);
  const isSyncedToday = useSyncState((state) => state.version?.syncedOn === today);
  // A time zone explains one day. With a clock further behind, the point would replace a past one.
  const isClockBehind = countDaysBetween(today, useCatalogDate() ?? today) > 1;

  useEffect(() => {
    if (!portfolio || !isSyncedToday || isClockBehind) return;
    const { totals } = valuePortfolio(portfolio.unsoldHoldings, { currency: 'USD', fxTable });
    const point = {
      date: today,
      valueUsdCents: totals.valueCents,
      investedUsdCents: totals.costCents,
      copyCount: totals.copyCount,
    };
    // A failure is only logged: the chart rebuilds a missing point from price history.
    database.write((sql) => savePortfolioPoints(sql, [point])).catch(console.warn);
  }, [database, fxTable, isClockBehind, isSyncedToday, portfolio, today]);
}
