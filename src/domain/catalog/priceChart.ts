import type { CatalogItem, PriceHistory, PriceType } from './catalog';
import { listPricePoints } from './prices';
import { type ChartRange, getRangeStart } from '../calendar/chartRange';
import { type CalendarDate, type EpochDay, fromEpochDay, toEpochDay } from '../calendar/dates';
import { convertUsd, type Exchange } from '../money/exchange';
import type { Cents } from '../money/money';

/** An amount on a day, in the exchange's currency. */
export interface ChartPoint {
  day: EpochDay;
  cents: Cents;
}

/** Past prices convert at the rate of their own date; the current one, which ends the line, at the latest. */
export function listChartPoints(
  item: CatalogItem,
  history: PriceHistory | undefined,
  priceType: PriceType,
  exchange: Exchange,
): ChartPoint[] {
  return listPricePoints(item, history, priceType).flatMap(({ day, usdCents }, index, points) => {
    const isCurrent = index === points.length - 1;
    const cents = convertUsd(usdCents, exchange, isCurrent ? null : fromEpochDay(day));
    return cents === null ? [] : [{ day, cents }];
  });
}

export function filterPointsByRange(
  points: ChartPoint[],
  range: ChartRange,
  today: CalendarDate,
): ChartPoint[] {
  const startDay = toEpochDay(getRangeStart(range, today, fromEpochDay(0)));
  return points.filter(({ day }) => day >= startDay);
}
