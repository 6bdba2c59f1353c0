import { addCalendarDays, type CalendarDate } from './dates';

const DAY_COUNTS = { '1M': 30, '3M': 91, '1Y': 365 } as const;

export type ChartRange = keyof typeof DAY_COUNTS | 'All';

/** The first date of `range`, which is never before `earliestDate`. */
export function getRangeStart(
  range: ChartRange,
  endDate: CalendarDate,
  earliestDate: CalendarDate,
): CalendarDate {
  const startDate = range === 'All' ? earliestDate : addCalendarDays(endDate, -DAY_COUNTS[range]);
  return startDate > earliestDate ? startDate : earliestDate;
}
