import { useSyncExternalStore } from 'react';

import { type CalendarDate, getToday } from '@/domain/calendar/dates';

import { subscribeToClock } from './subscribeToClock';

/** The device's local date. It follows midnight and a change of time zone. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}
