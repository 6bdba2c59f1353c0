import { addMonths } from 'date-fns/addMonths';

import {
  type CalendarDate,
  type EpochDay,
  toCalendarDate,
  toEpochDay,
  toLocalDate,
} from '../calendar/dates';
import type { CatalogSet, Forecast, PriceType } from '../catalog/catalog';
import { getPrediction24, isLivePrice } from '../catalog/prices';
import type { Exchange } from '../money/exchange';
import { type Cents, roundCents } from '../money/money';

const FORECAST_MONTH_COUNT = 12;
const MIN_BACKTESTED_USD_CENTS = 2000;
const MAX_LOW_VOLATILITY_PERCENT = 15;
/** Above this, the server lowers a set's tier. */
const MAX_MEDIUM_VOLATILITY_PERCENT = 30;

export const FORECAST_CASES = ['low', 'mid', 'high'] as const;

export interface ForecastRange {
  lowCents: Cents;
  midCents: Cents;
  highCents: Cents;
}

interface ForecastPoint extends ForecastRange {
  day: EpochDay;
}

export interface YearForecast {
  /** Today and each of the next 12 months. */
  points: ForecastPoint[];
  endRange: ForecastRange;
}

/** The expected change over 12 months; 0.05 is +5%. */
export function getGrowth(forecast: Forecast, priceType: PriceType): number {
  return priceType === 'new' ? forecast.growth : forecast.usedGrowth;
}

function buildRange(midCents: number, lowRatio: number, highRatio: number): ForecastRange {
  return {
    lowCents: roundCents(midCents * lowRatio),
    midCents: roundCents(midCents),
    highCents: roundCents(midCents * highRatio),
  };
}

/**
 * The range after `month` months, from 0 to 12. The mid value compounds, and the band is the
 * server's. A catalog without monthly ratios gives every month the band of month 12.
 */
export function projectPrice(
  priceCents: Cents,
  forecast: Forecast,
  priceType: PriceType,
  month: number,
): ForecastRange {
  if (month === 0) return buildRange(priceCents, 1, 1);
  const years = month / FORECAST_MONTH_COUNT;
  return buildRange(
    priceCents * (1 + getGrowth(forecast, priceType)) ** years,
    forecast.lowRatios[month - 1] ?? forecast.lowRatio12,
    forecast.highRatios[month - 1] ?? forecast.highRatio12,
  );
}

export function buildYearForecast(
  today: CalendarDate,
  getRange: (month: number) => ForecastRange,
): YearForecast {
  const points = Array.from({ length: FORECAST_MONTH_COUNT + 1 }, (_, month) => ({
    day: toEpochDay(toCalendarDate(addMonths(toLocalDate(today), month))),
    ...getRange(month),
  }));
  return { points, endRange: getRange(FORECAST_MONTH_COUNT) };
}

/** The two-year prediction with its low and high case. */
export function getPredictionRange(
  set: CatalogSet,
  priceType: PriceType,
  exchange: Exchange,
): ForecastRange | null {
  const predictionCents = getPrediction24(set, priceType, exchange);
  if (predictionCents === null || !set.valuation) return null;
  const { lowRatio24, highRatio24 } = set.valuation.forecast;
  return buildRange(predictionCents, lowRatio24, highRatio24);
}

/** The backtest measures the band's coverage only from recent new prices of $20 or more. */
export function isBandBacktested(
  set: CatalogSet,
  priceType: PriceType,
  today: CalendarDate,
): boolean {
  const price = set.prices[priceType];
  if (priceType === 'used' || !price) return false;
  return price.usdCents >= MIN_BACKTESTED_USD_CENTS && isLivePrice(price, today);
}

export function getVolatilityLevel(volatilityPercent: number): 'low' | 'medium' | 'high' {
  if (volatilityPercent <= MAX_LOW_VOLATILITY_PERCENT) return 'low';
  return volatilityPercent <= MAX_MEDIUM_VOLATILITY_PERCENT ? 'medium' : 'high';
}
