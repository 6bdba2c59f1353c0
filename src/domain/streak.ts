import type { CalendarDate } from './dates';

export interface Streak {
  current: number;
  best: number;
  lastOpenDate: CalendarDate | null;
}

export const INITIAL_STREAK: Streak = { current: 0, best: 0, lastOpenDate: null };
