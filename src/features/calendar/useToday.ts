import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type CalendarDate, getToday } from '@/domain/dates';

const CLOCK_POLL_INTERVAL_MS = 60_000;

export function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The device's local date. It follows midnight and a change of time zone. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}
