import { fromEpochDay, MILLISECONDS_PER_DAY, type EpochDay } from '@/domain/calendar/dates';
import type { Cents } from '@/domain/money/money';

const CENTS_PER_UNIT = 100;
const MAX_VALUE_INTERVAL_COUNT = 4;
const MIN_DAYS_FOR_MONTH_TICKS = 120;
/** Within a year, a month's name is unambiguous. */
const MAX_DAYS_FOR_MONTH_NAMES = 367;
const MIN_DAYS_FOR_YEAR_TICKS = 730;

type DateTicks = { days: EpochDay[]; style: 'dayMonth' | 'month' | 'monthYear' | 'year' };

/** Two to five round amounts that enclose `min` and `max`. The step is 1, 2 or 5 × 10ⁿ units. */
export function getValueTicks(min: Cents, max: Cents): Cents[] {
  for (let magnitude = CENTS_PER_UNIT; magnitude < Number.MAX_SAFE_INTEGER; magnitude *= 10) {
    for (const step of [magnitude, 2 * magnitude, 5 * magnitude]) {
      const firstIndex = Math.floor(min / step);
      const intervalCount = Math.max(1, Math.ceil(max / step) - firstIndex);
      if (intervalCount <= MAX_VALUE_INTERVAL_COUNT) {
        return Array.from({ length: intervalCount + 1 }, (_, index) => (firstIndex + index) * step);
      }
    }
  }
  throw new RangeError(`min (${min}) and max (${max}) must be safe integers.`);
}

/** The first day of every `monthStep`-th month, counted from January, within the range. */
function listMonthStarts(startDay: EpochDay, endDay: EpochDay, monthStep: number): EpochDay[] {
  const startYear = Number(fromEpochDay(startDay).slice(0, 4));
  const days: EpochDay[] = [];
  for (let month = 0; ; month += monthStep) {
    const day = Date.UTC(startYear, month) / MILLISECONDS_PER_DAY;
    if (day > endDay) return days;
    if (day >= startDay) days.push(day);
  }
}

/** Keeps at most `maxCount` evenly spaced days, centred in the list. */
function sampleDays(days: EpochDay[], maxCount: number): EpochDay[] {
  const stride = Math.ceil(days.length / maxCount);
  const offset = Math.floor(((days.length - 1) % stride) / 2);
  return days.filter((_, index) => index % stride === offset);
}

/** At most `maxCount` days to label: year starts, month starts or plain days, by the range's length. */
export function getDateTicks(startDay: EpochDay, endDay: EpochDay, maxCount: number): DateTicks {
  const dayCount = endDay - startDay + 1;
  if (dayCount > MIN_DAYS_FOR_YEAR_TICKS) {
    return { days: sampleDays(listMonthStarts(startDay, endDay, 12), maxCount), style: 'year' };
  }
  if (dayCount > MIN_DAYS_FOR_MONTH_TICKS) {
    const style = dayCount > MAX_DAYS_FOR_MONTH_NAMES ? 'monthYear' : 'month';
    return { days: sampleDays(listMonthStarts(startDay, endDay, 1), maxCount), style };
  }
  const allDays = Array.from({ length: dayCount }, (_, index) => startDay + index);
  return { days: sampleDays(allDays, maxCount), style: 'dayMonth' };
}
