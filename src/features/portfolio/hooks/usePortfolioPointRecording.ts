import { useEffect } from 'react';

import { getToday } from '@/domain/calendar/dates';
import { useRuntime } from '@/runtime/context';
import { useSyncState } from '@/runtime/useSyncState';

import { usePortfolio } from './usePortfolio';
import { recordPortfolioPoint } from '../services/recordPortfolioPoint';

/** Lets the screen's own reads go first in the database queue. */
const RECORDING_DELAY_MS = 500;

/** Saves today's PortfolioPoint once prices have refreshed today, and again after each edit. */
export function usePortfolioPointRecording(): void {
  const { database } = useRuntime();
  const { data: portfolio } = usePortfolio();
  const syncedOn = useSyncState((state) => state.version?.syncedOn);

  useEffect(() => {
    if (!portfolio) return;
    const timer = setTimeout(() => {
      // A failure is only logged: the chart rebuilds a missing point from price history.
      database.write((sql) => recordPortfolioPoint(sql, getToday())).catch(console.warn);
    }, RECORDING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [database, portfolio, syncedOn]);
}
