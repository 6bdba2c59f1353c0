import { addCalendarDays, type CalendarDate } from '../calendar/dates';

/** The first day of a tax year, as `MM-DD`. */
export const TAX_YEAR_STARTS = ['01-01', '04-06', '07-01'] as const;
export type TaxYearStart = (typeof TAX_YEAR_STARTS)[number];

const MAX_DAYS_PER_MONTH = 31;

/** Both dates are inclusive. */
export interface TaxYear {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

/** The tax year that contains `date`. */
export function getTaxYear(date: CalendarDate, start: TaxYearStart): TaxYear {
  const calendarYear = Number(date.slice(0, 4));
  const firstYear = date.slice(5) < start ? calendarYear - 1 : calendarYear;
  return {
    firstDate: `${firstYear}-${start}`,
    lastDate: addCalendarDays(`${firstYear + 1}-${start}`, -1),
  };
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

/** The first day of each calendar month that overlaps the year: 13 for a year from 6 April. */
export function listTaxMonths({ firstDate, lastDate }: TaxYear): CalendarDate[] {
  const monthStarts: CalendarDate[] = [];
  let monthStart = getMonthStart(firstDate);
  while (monthStart <= lastDate) {
    monthStarts.push(monthStart);
    monthStart = getMonthStart(addCalendarDays(monthStart, MAX_DAYS_PER_MONTH));
  }
  return monthStarts;
}
