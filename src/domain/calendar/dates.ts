import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD`. It has no time zone, and two of them compare correctly as strings. */
export type CalendarDate = string;

/** Days since 1970-01-01. */
export type EpochDay = number;

export const MILLISECONDS_PER_DAY = 86_400_000;

/** The device's local date at `instant`. */
export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

/** Local midnight of `date`, for date pickers and formatters. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function toEpochDay(date: CalendarDate): EpochDay {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromEpochDay(epochDay: EpochDay): CalendarDate {
  return new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}
