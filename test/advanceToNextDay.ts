import { act } from '@testing-library/react-native';

import { MILLISECONDS_PER_DAY } from '@/domain/calendar/dates';
import { waitUntilIdle } from '@test/waitUntilIdle';

/** Moves the clock a day ahead while the app stays open, and waits for its next poll of the date. */
export async function advanceToNextDay() {
  jest.setSystemTime(Date.now() + MILLISECONDS_PER_DAY);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await waitUntilIdle();
}
