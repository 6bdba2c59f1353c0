import { useStore } from 'zustand';

import type { CalendarDate } from '@/domain/calendar/dates';

import { useRuntime } from './context';
import type { SyncState } from './syncState';

export function useSyncState<Value>(selectValue: (state: SyncState) => Value): Value {
  return useStore(useRuntime().syncStore, selectValue);
}

/** The UTC date of the cached catalog version, or null before the first sync. */
export function useCatalogDate(): CalendarDate | null {
  return useSyncState((state) => state.version?.publishedAt.slice(0, 10) ?? null);
}

export function useHasCatalog(): boolean {
  return useSyncState((state) => state.version !== null);
}

/** Whether the first catalog download is running or about to start. */
export function useIsFirstDownload(): boolean {
  return useSyncState(
    ({ version, activeSync, failure }) => !version && (activeSync !== null || !failure),
  );
}
