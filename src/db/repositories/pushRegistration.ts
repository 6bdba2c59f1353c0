import type { CalendarDate } from '@/domain/calendar/dates';

import { defineStoredValue } from '../storedValue';

/** The push token that the server may hold for this device. */
export interface PushRegistration {
  token: string;
  /** Null until the server has acknowledged `token`. */
  confirmedOn: CalendarDate | null;
}

export const storedPushRegistration = defineStoredValue<PushRegistration | null>(
  'pushRegistration',
  null,
);
