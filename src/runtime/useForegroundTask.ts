import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from './context';
import type { Runtime } from './runtime';
import { useToday } from './useToday';

/**
 * Runs `task` at launch, on each return to the foreground, on a new day, and whenever `trigger`
 * changes. A failure is only logged, because the next run repeats the work.
 */
export function useForegroundTask(
  task: (runtime: Runtime) => Promise<unknown>,
  trigger?: unknown,
): void {
  const runtime = useRuntime();
  const today = useToday();
  useEffect(() => {
    const runTask = (): void => void task(runtime).catch(console.warn);
    // The system mounts the app in the background to run the background refresh.
    if (AppState.currentState !== 'background') runTask();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') runTask();
    });
    return () => subscription.remove();
  }, [runtime, task, today, trigger]);
}
