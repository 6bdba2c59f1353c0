import { type CalendarDate, countDaysBetween } from '@/domain/calendar/dates';
import { i18n } from '@/i18n';
import { formatDate, formatRecentDate } from '@/i18n/format';

const DAYS_PER_WEEK = 7;

/** `today` for a change since yesterday, otherwise `since Monday` or `since 6 January`. */
export function formatChangePeriod(startDate: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(startDate, today);
  if (dayCount === 1) return i18n.t('today.period.today');
  const day =
    dayCount < DAYS_PER_WEEK
      ? formatDate(startDate, 'weekdayName')
      : formatRecentDate(startDate, today);
  return i18n.t('today.period.since', { day });
}
