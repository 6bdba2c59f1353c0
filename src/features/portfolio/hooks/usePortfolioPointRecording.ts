import { useEffect } from 'react';

import { useRuntime } from '@/runtime/context';
import { useSyncState } from '@/runtime/useSyncState';

import { usePortfolio } from './usePortfolio';
import { recordPortfolioPoint } from '../services/recordPortfolioPoint';

/** Debounces edits, and queues the write after the reads of the visible screen. */
const RECORDING_DELAY_MS = 500;

/** Saves today's PortfolioPoint once prices have refreshed today, and again after each edit. */
export function usePortfolioPointRecording(): void {
  const runtime = useRuntime();
  const { data: portfolio } = usePortfolio();
  const syncedOn = useSyncState((state) => state.version?.syncedOn);

  useEffect(() => {
    if (!portfolio) return;
    const timer = setTimeout(() => {
      // A failure is only logged: the chart rebuilds a missing point from price history.
      recordPortfolioPoint(runtime).catch(console.warn);
    }, RECORDING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [runtime, portfolio, syncedOn]);
}
