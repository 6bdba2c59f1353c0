import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/context';
import { subscribeToClock } from '@/runtime/subscribeToClock';
import { useForegroundTask } from '@/runtime/useForegroundTask';

import { checkSubscription, recordClockTime } from '../services/subscription';

/** Checks on each foreground and when the connection returns, and ages the cache in between. */
export function useSubscriptionCheck(): void {
  const runtime = useRuntime();
  const isServerReachable = useStore(runtime.syncStore, ({ failure }) => failure === null);
  useForegroundTask(checkSubscription, isServerReachable);
  useEffect(() => subscribeToClock(() => void recordClockTime(runtime)), [runtime]);
}
