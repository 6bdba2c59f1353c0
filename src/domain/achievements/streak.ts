import { type CalendarDate, countDaysBetween } from '../calendar/dates';

export interface Streak {
  current: number;
  best: number;
  lastOpenDate: CalendarDate | null;
  lastUtcOffsetMinutes: number | null;
}

interface AppOpen {
  /** The device's local date. */
  date: CalendarDate;
  /** Positive east of UTC. */
  utcOffsetMinutes: number;
}

export const INITIAL_STREAK: Streak = {
  current: 0,
  best: 0,
  lastOpenDate: null,
  lastUtcOffsetMinutes: null,
};

/** A larger rise of the UTC offset is a flight over the date line, which can skip a local date. */
const DATE_LINE_SHIFT_MINUTES = 12 * 60;

export function advanceStreak(streak: Streak, { date, utcOffsetMinutes }: AppOpen): Streak {
  const { lastOpenDate, lastUtcOffsetMinutes } = streak;
  const dayCount = lastOpenDate === null ? Infinity : countDaysBetween(lastOpenDate, date);
  // Travel can turn the local date back. `lastOpenDate` stays, so that no date counts twice.
  if (dayCount === 0 || dayCount === -1)
    return { ...streak, lastUtcOffsetMinutes: utcOffsetMinutes };

  const shiftMinutes = utcOffsetMinutes - (lastUtcOffsetMinutes ?? utcOffsetMinutes);
  const isConsecutive =
    dayCount === 1 || (dayCount === 2 && shiftMinutes > DATE_LINE_SHIFT_MINUTES);
  const current = isConsecutive ? streak.current + 1 : 1;
  return {
    current,
    best: Math.max(streak.best, current),
    lastOpenDate: date,
    lastUtcOffsetMinutes: utcOffsetMinutes,
  };
}

export function isDateInStreak({ current, lastOpenDate }: Streak, date: CalendarDate): boolean {
  return (
    lastOpenDate !== null && date <= lastOpenDate && countDaysBetween(date, lastOpenDate) < current
  );
}
