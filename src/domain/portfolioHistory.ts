import type { PriceHistory } from './catalog';
import {
  addCalendarDays,
  type CalendarDate,
  type EpochDay,
  fromEpochDay,
  toEpochDay,
} from './dates';
import { convertUsd, type Exchange } from './exchange';
import { type Cents, roundCents } from './money';
import { getPriceType } from './ownedItem';
import type { Portfolio, ValuedHolding } from './portfolio';
import { getPriceSeries, type PriceSeries } from './prices';

/** The collection as recorded on one day. */
export interface PortfolioPoint {
  date: CalendarDate;
  valueUsdCents: Cents;
  investedUsdCents: Cents;
  copyCount: number;
}

/** One point of the portfolio chart, in the exchange's currency. */
export interface PortfolioSample {
  date: CalendarDate;
  valueCents: Cents;
  investedCents: Cents;
}

export interface PortfolioHistoryInputs {
  portfolio: Portfolio;
  historiesBySetNumber: Map<string, PriceHistory>;
  savedPoints: PortfolioPoint[];
  exchange: Exchange;
  startDate: CalendarDate;
  today: CalendarDate;
}

/** The amounts that change only with a purchase or a sale. */
interface Position {
  copyCount: number;
  investedCents: Cents;
  /** Estimated prices have no history, so they count at today's amount. */
  estimatedCents: Cents;
}

interface DayTotal {
  day: EpochDay;
  date: CalendarDate;
  marketUsdCents: number;
  /** Since the previous sample day. */
  positionChange: Position;
}

const EMPTY_POSITION: Position = { copyCount: 0, investedCents: 0, estimatedCents: 0 };
const MAX_PAST_SAMPLE_COUNT = 52;

/** Evenly spaced days from `startDay` up to, but not including, `endDay`. */
function listSampleDays(startDay: EpochDay, endDay: EpochDay): EpochDay[] {
  const dayCount = Math.max(endDay - startDay, 0);
  const sampleCount = Math.min(dayCount, MAX_PAST_SAMPLE_COUNT);
  return Array.from(
    { length: sampleCount },
    (_, index) => startDay + Math.round((index * dayCount) / sampleCount),
  );
}

/** Adds `quantity` copies at each day's price: linear between prices, constant outside them. */
function addMarketValues(dayTotals: DayTotal[], series: PriceSeries, quantity: number): void {
  const { days, usdCents } = series;
  let totalIndex = 0;
  let total = dayTotals[0];
  // Starting infinitely early makes the slope 0 up to the first price.
  let previousDay = -Infinity;
  let previousValue = 0;
  for (let index = 0; index < days.length; index += 1) {
    const day = days[index];
    const price = usdCents[index];
    if (day === undefined || typeof price !== 'number') continue;
    const value = quantity * price;
    const slope = (value - previousValue) / (day - previousDay);
    while (total && total.day < day) {
      total.marketUsdCents += value - slope * (day - total.day);
      totalIndex += 1;
      total = dayTotals[totalIndex];
    }
    previousDay = day;
    previousValue = value;
  }
  for (const laterTotal of dayTotals.slice(totalIndex)) laterTotal.marketUsdCents += previousValue;
}

function addPosition(total: Position | undefined, position: Position, sign: 1 | -1): void {
  if (!total) return;
  total.copyCount += sign * position.copyCount;
  total.investedCents += sign * position.investedCents;
  total.estimatedCents += sign * position.estimatedCents;
}

function countSamplesBefore(dayTotals: DayTotal[], date: CalendarDate): number {
  const index = dayTotals.findIndex((total) => total.date >= date);
  return index === -1 ? dayTotals.length : index;
}

function addHolding(dayTotals: DayTotal[], holding: ValuedHolding, history?: PriceHistory): void {
  const { ownedItem, catalogItem, unitPrice, costCents } = holding;
  const { purchaseDate, sale, quantity, condition } = ownedItem;
  const startIndex = purchaseDate ? countSamplesBefore(dayTotals, purchaseDate) : 0;
  const endIndex = sale ? countSamplesBefore(dayTotals, sale.date) : dayTotals.length;
  if (startIndex >= endIndex) return;

  const position = {
    copyCount: quantity,
    investedCents: costCents ?? 0,
    estimatedCents: unitPrice?.isEstimated ? quantity * unitPrice.cents : 0,
  };
  addPosition(dayTotals[startIndex]?.positionChange, position, 1);
  addPosition(dayTotals[endIndex]?.positionChange, position, -1);
  if (catalogItem) {
    const series = getPriceSeries(catalogItem, history, getPriceType(condition));
    addMarketValues(dayTotals.slice(startIndex, endIndex), series, quantity);
  }
}

/**
 * The collection's value and cost from `startDate` to `today`. A past day takes its saved point.
 * Without one, or if copies were since backdated or deleted, it is rebuilt from price history.
 */
export function buildPortfolioHistory(inputs: PortfolioHistoryInputs): PortfolioSample[] {
  const { portfolio, historiesBySetNumber, savedPoints, exchange, startDate, today } = inputs;
  const dayTotals = listSampleDays(toEpochDay(startDate), toEpochDay(today)).map((day) => ({
    day,
    date: fromEpochDay(day),
    marketUsdCents: 0,
    positionChange: { ...EMPTY_POSITION },
  }));
  for (const holding of portfolio.holdings) {
    addHolding(dayTotals, holding, historiesBySetNumber.get(holding.ownedItem.refId));
  }

  const savedPointsByDate = new Map(savedPoints.map((point) => [point.date, point]));
  const position = { ...EMPTY_POSITION };
  const pastSamples = dayTotals.map(({ date, marketUsdCents, positionChange }) => {
    addPosition(position, positionChange, 1);
    const convert = (usdCents: number): Cents =>
      convertUsd(roundCents(usdCents), exchange, date) ?? 0;
    const savedPoint = savedPointsByDate.get(date);
    const valueCents =
      savedPoint?.copyCount === position.copyCount
        ? convert(savedPoint.valueUsdCents)
        : convert(marketUsdCents) + position.estimatedCents;
    return { date, valueCents, investedCents: position.investedCents };
  });

  const { valueCents, costCents } = portfolio.totals;
  return [...pastSamples, { date: today, valueCents, investedCents: costCents }];
}

/** The earliest purchase date, or `today` if there is none. An undated item counts as a year old. */
export function getCollectionStart(portfolio: Portfolio, today: CalendarDate): CalendarDate {
  const yearAgo = addCalendarDays(today, -365);
  return portfolio.holdings
    .map(({ ownedItem }) => ownedItem.purchaseDate ?? yearAgo)
    .reduce((earliest, date) => (date < earliest ? date : earliest), today);
}
