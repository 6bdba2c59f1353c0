import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh-prices';
/** Prices change once a day. The system treats the interval as a lower bound. */
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

export function registerBackgroundTask(task: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await task();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`Background task ${TASK_NAME} failed.`, error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    (error: unknown) => console.warn(`Background task ${TASK_NAME} was not registered.`, error),
  );
}
