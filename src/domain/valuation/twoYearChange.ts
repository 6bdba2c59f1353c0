import { toEpochDay, type CalendarDate } from '../calendar/dates';
import type { PriceHistory, PriceType, SetSummary } from '../catalog/catalog';
import { isLivePrice, listPricePoints, type PricePoint } from '../catalog/prices';
import { sortByValue } from '../catalog/sortByValue';
import { getPercentChange } from '../money/money';

const PERIOD_DAYS = 730;
const MAX_START_OFFSET_DAYS = 90;

/** The change of a live price over the last two years, in percent. Null without both prices. */
export function getTwoYearChange(
  set: SetSummary,
  history: PriceHistory | undefined,
  priceType: PriceType,
  today: CalendarDate,
): number | null {
  const price = set.prices[priceType];
  if (!price || !isLivePrice(price, today)) return null;

  const startDay = toEpochDay(today) - PERIOD_DAYS;
  const getOffset = ({ day }: PricePoint): number => Math.abs(day - startDay);
  const [start] = sortByValue(listPricePoints(set, history, priceType), getOffset);
  if (!start || getOffset(start) > MAX_START_OFFSET_DAYS) return null;
  return getPercentChange(start.usdCents, price.usdCents);
}
