import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';

import { useRuntime } from '@/runtime/context';
import type { Runtime } from '@/runtime/runtime';
import { useForegroundTask } from '@/runtime/useForegroundTask';
import { useSyncState } from '@/runtime/useSyncState';

import { syncCatalog } from '../services/syncCatalog';
import { getRetryDelayMs } from '../syncFailure';

function handleConnectionChange(runtime: Runtime, isConnected: boolean | null): void {
  const { syncStore } = runtime;
  if (isConnected === false) {
    syncStore.setState({ failure: 'offline' });
  } else if (syncStore.getState().failure) {
    // Restarts the backoff, because the sync that this joins may still be timing out.
    syncStore.setState({ failedAttemptCount: 0 });
    void syncCatalog(runtime);
  }
}

/**
 * Syncs at launch, on return to the foreground, on reconnection, after a failure, and after a
 * damaged cache was emptied.
 */
export function useAutomaticSync(): void {
  const runtime = useRuntime();
  const failure = useSyncState((state) => state.failure);
  const failedAttemptCount = useSyncState((state) => state.failedAttemptCount);
  const isIdleWithoutCatalog = useSyncState(
    ({ version, activeSync, failure }) => !version && !activeSync && !failure,
  );

  useForegroundTask(syncCatalog);
  useEffect(() => {
    if (isIdleWithoutCatalog) void syncCatalog(runtime);
  }, [runtime, isIdleWithoutCatalog]);
  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => handleConnectionChange(runtime, isConnected)),
    [runtime],
  );
  useEffect(() => {
    if (failedAttemptCount === 0) return;
    const delayMs = getRetryDelayMs(failure, failedAttemptCount);
    const timer = setTimeout(() => void syncCatalog(runtime), delayMs);
    return () => clearTimeout(timer);
  }, [runtime, failure, failedAttemptCount]);
}
