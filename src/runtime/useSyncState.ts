import { useStore } from 'zustand';

import { useRuntime } from './context';
import type { SyncState } from './syncState';

export function useSyncState<Value>(selectValue: (state: SyncState) => Value): Value {
  return useStore(useRuntime().syncStore, selectValue);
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
