import { addCalendarDays, type CalendarDate } from '@/domain/calendar/dates';

import { foldText } from './text';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The date that a cell means in each order; null where that date does not exist. */
export type DateReadings = Record<DateOrder, CalendarDate | null>;

/** How each month's name starts in the languages of `words.ts`. */
const MONTH_PATTERNS = [
  /^(jan|ene|gen)/,
  /^f.[bv]/,
  /^(m[a\uFFFD]r|mr[tz])/,
  /^a[pvb]r/,
  /^(ma[yijg]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ao.t|ago)/,
  /^se(p|tt)/,
  /^o[cktu]t/,
  /^nov/,
  /^d[ei\uFFFD][czs]/,
];
/** Earlier years are placeholders for "no date", such as 0001-01-01 and 1900-01-01. */
const MIN_YEAR = 1932;
const MAX_DATE_LENGTH = 60;
const SPREADSHEET_EPOCH = '1899-12-30';

const TIME_PATTERN = /[T\s,]+\d{1,2}:\d{2}.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const SERIAL_PATTERN = /^(\d{5})(?:[.,]\d+)?$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;

/** A time of day is dropped unread, so no time zone can move the date. */
export function parseDateReadings(cellText: string): DateReadings {
  const text = cellText
    .slice(0, MAX_DATE_LENGTH)
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '');
  const serial = SERIAL_PATTERN.exec(text)?.[1];
  if (serial !== undefined) {
    const date = addCalendarDays(SPREADSHEET_EPOCH, Number(serial));
    return createSingleReading(date >= `${MIN_YEAR}-01-01` ? date : null);
  }

  const parts = COMPACT_PATTERN.exec(text)?.slice(1) ?? text.split(/ de | of |[\s,./-]+/);
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return createSingleReading(null);
  if (/^\d{4}$/.test(first)) return createSingleReading(buildDate(first, second, third));

  const dayFirst = buildDate(third, second, first);
  const monthFirst = buildDate(third, first, second);
  // A month name leaves one reading, and no locale writes the month first with dots.
  return /[a-z.]/i.test(text)
    ? createSingleReading(dayFirst ?? monthFirst)
    : { dayFirst, monthFirst };
}

/** The number, from 1, of a month given as digits or by name. */
export function parseMonth(text: string): number | null {
  if (/^\d{1,2}$/.test(text)) return Number(text);
  const name = foldText(text);
  const monthIndex = MONTH_PATTERNS.findIndex((pattern) => pattern.test(name));
  return monthIndex < 0 ? null : monthIndex + 1;
}

export function isAmbiguousDate({ dayFirst, monthFirst }: DateReadings): boolean {
  return dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
}

/** The order that the file's own dates settle; null when none does, or when they disagree. */
export function detectDateOrder(dates: DateReadings[]): DateOrder | null {
  const hasDayFirst = dates.some((date) => date.dayFirst !== null && date.monthFirst === null);
  const hasMonthFirst = dates.some((date) => date.monthFirst !== null && date.dayFirst === null);
  if (hasDayFirst === hasMonthFirst) return null;
  return hasDayFirst ? 'dayFirst' : 'monthFirst';
}

/** Leaves two readings only if both dates exist and `order` is unknown. */
export function narrowDateReadings(readings: DateReadings, order: DateOrder | null): DateReadings {
  if (order === null && isAmbiguousDate(readings)) return readings;
  return createSingleReading(
    (order && readings[order]) ?? readings.dayFirst ?? readings.monthFirst,
  );
}

function createSingleReading(date: CalendarDate | null): DateReadings {
  return { dayFirst: date, monthFirst: date };
}

function buildDate(yearText: string, monthText: string, dayText: string): CalendarDate | null {
  if (!/^(\d{2}|\d{4})$/.test(yearText) || !/^\d{1,2}(st|nd|rd|th|er)?$/i.test(dayText)) {
    return null;
  }
  const year = expandYear(yearText);
  const month = parseMonth(monthText);
  if (month === null) return null;
  const date = new Date(Date.UTC(year, month - 1, Number.parseInt(dayText, 10)));
  const exists = year >= MIN_YEAR && date.getUTCMonth() === month - 1;
  return exists ? date.toISOString().slice(0, 10) : null;
}

function expandYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length === 4) return year;
  return year < 50 ? 2000 + year : 1900 + year;
}
