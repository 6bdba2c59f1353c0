import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';

import { useRuntime } from '@/runtime/context';
import { useForegroundTask } from '@/runtime/useForegroundTask';

import { syncCatalog } from '../services/syncCatalog';

/** Syncs at launch, on return to the foreground, and when the connection returns. */
export function useAutomaticSync(): void {
  const runtime = useRuntime();
  useForegroundTask(syncCatalog);
  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) runtime.syncStore.setState({ failure: 'offline' });
        else if (runtime.syncStore.getState().failure) void syncCatalog(runtime);
      }),
    [runtime],
  );
}
