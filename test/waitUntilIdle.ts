import { act } from '@testing-library/react-native';

/** Covers debounces and tap guards. A test advances toasts, retries and timeouts explicitly. */
const MAX_SHORT_DELAY_MS = 500;
const MAX_ITERATION_COUNT = 1000;

interface FakeTimer {
  type: string;
  delay?: number;
}

function hasShortTimer() {
  const { clock } = setTimeout as unknown as { clock: { timers?: Record<string, FakeTimer> } };
  return Object.values(clock.timers ?? {}).some(
    ({ type, delay = 0 }) => type !== 'Interval' && delay <= MAX_SHORT_DELAY_MS,
  );
}

/** Runs promises, renders and fake timers until no short timer is pending. */
export async function waitUntilIdle() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  for (let iterationCount = 0; hasShortTimer(); iterationCount += 1) {
    if (iterationCount === MAX_ITERATION_COUNT) {
      throw new Error(`The app still schedules timers after ${MAX_ITERATION_COUNT} iterations.`);
    }
    await act(() => jest.advanceTimersToNextTimerAsync());
  }
}
