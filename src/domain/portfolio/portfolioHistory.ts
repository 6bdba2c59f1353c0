import type { Portfolio, ValuedHolding } from './portfolio';
import {
  addCalendarDays,
  type CalendarDate,
  type EpochDay,
  fromEpochDay,
  toEpochDay,
} from '../calendar/dates';
import type { PriceHistory } from '../catalog/catalog';
import { getPriceSeries, type PriceSeries } from '../catalog/prices';
import { getPriceType } from '../collection/ownedItem';
import { convertUsd, type Exchange } from '../money/exchange';
import { type Cents, roundCents } from '../money/money';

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

/** The collection on one day or, in a `Timeline`, its change on that day. */
interface Totals {
  copyCount: number;
  investedCents: Cents;
  /** Estimated prices have no history, so they count at today's amount. */
  estimatedCents: Cents;
  marketUsdCents: number;
  /** The slope of `marketUsdCents`, which is linear between two prices. */
  marketUsdCentsPerDay: number;
}

/** One change per day. Summing changes costs a step per price, instead of one per item and day. */
interface Timeline {
  startDay: EpochDay;
  changes: Totals[];
}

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

function createTotals(): Totals {
  return {
    copyCount: 0,
    investedCents: 0,
    estimatedCents: 0,
    marketUsdCents: 0,
    marketUsdCentsPerDay: 0,
  };
}

/** Adds `quantity` copies from `firstDay` on: linear between prices, constant outside them. */
function addMarketValue(
  { startDay, changes }: Timeline,
  { days, usdCents }: PriceSeries,
  firstDay: EpochDay,
  quantity: number,
): void {
  const firstChange = changes[firstDay - startDay];
  if (!firstChange) return;
  // Starting infinitely late makes the slope 0 after the last price.
  let nextDay = Infinity;
  let nextValue = 0;
  let nextSlope = 0;
  for (let index = days.length - 1; index >= 0 && nextDay > firstDay; index -= 1) {
    const day = days[index];
    const price = usdCents[index];
    if (day === undefined || typeof price !== 'number') continue;
    const value = quantity * price;
    const slope = (nextValue - value) / (nextDay - day);
    const segmentStart = day > firstDay ? changes[day - startDay] : firstChange;
    const segmentEnd = slope === 0 ? undefined : changes[nextDay - startDay];
    if (segmentStart) segmentStart.marketUsdCentsPerDay += slope;
    if (segmentEnd) segmentEnd.marketUsdCentsPerDay -= slope;
    nextDay = day;
    nextValue = value;
    nextSlope = slope;
  }
  firstChange.marketUsdCents += nextValue + nextSlope * Math.max(firstDay - nextDay, 0);
}

function addHolding(timeline: Timeline, holding: ValuedHolding, history?: PriceHistory): void {
  const { ownedItem, catalogItem, unitPrice, costCents } = holding;
  const { purchaseDate, sale, quantity, condition } = ownedItem;
  const { startDay, changes } = timeline;
  const series = catalogItem && getPriceSeries(catalogItem, history, getPriceType(condition));
  const purchaseDay = purchaseDate ? Math.max(toEpochDay(purchaseDate), startDay) : startDay;
  const transfers = [{ day: purchaseDay, sign: 1 }];
  if (sale) transfers.push({ day: Math.max(toEpochDay(sale.date), purchaseDay), sign: -1 });

  for (const { day, sign } of transfers) {
    const change = changes[day - startDay];
    if (!change) return;
    change.copyCount += sign * quantity;
    change.investedCents += sign * (costCents ?? 0);
    if (unitPrice?.isEstimated) change.estimatedCents += sign * quantity * unitPrice.cents;
    if (series) addMarketValue(timeline, series, day, sign * quantity);
  }
}

/** The totals of each day of `changes`. */
function accumulateChanges(changes: Totals[]): Totals[] {
  let totals = createTotals();
  return changes.map((change) => {
    totals = {
      copyCount: totals.copyCount + change.copyCount,
      investedCents: totals.investedCents + change.investedCents,
      estimatedCents: totals.estimatedCents + change.estimatedCents,
      marketUsdCents: totals.marketUsdCents + totals.marketUsdCentsPerDay + change.marketUsdCents,
      marketUsdCentsPerDay: totals.marketUsdCentsPerDay + change.marketUsdCentsPerDay,
    };
    return totals;
  });
}

/**
 * The collection's value and cost from `startDate` to `today`. A past day takes its saved point.
 * Without one, or if copies were since backdated or deleted, it is rebuilt from price history.
 */
export function buildPortfolioHistory(inputs: PortfolioHistoryInputs): PortfolioSample[] {
  const { portfolio, historiesBySetNumber, savedPoints, exchange, startDate, today } = inputs;
  const startDay = toEpochDay(startDate);
  const endDay = toEpochDay(today);
  const timeline = { startDay, changes: Array.from({ length: endDay - startDay }, createTotals) };
  for (const holding of portfolio.holdings) {
    addHolding(timeline, holding, historiesBySetNumber.get(holding.ownedItem.refId));
  }

  const dailyTotals = accumulateChanges(timeline.changes);
  const savedPointsByDate = new Map(savedPoints.map((point) => [point.date, point]));
  const pastSamples = listSampleDays(startDay, endDay).map((day) => {
    const date = fromEpochDay(day);
    const totals = dailyTotals[day - startDay] ?? createTotals();
    const convert = (usdCents: number): Cents =>
      convertUsd(roundCents(usdCents), exchange, date) ?? 0;
    const savedPoint = savedPointsByDate.get(date);
    const valueCents =
      savedPoint?.copyCount === totals.copyCount
        ? convert(savedPoint.valueUsdCents)
        : convert(totals.marketUsdCents) + totals.estimatedCents;
    return { date, valueCents, investedCents: totals.investedCents };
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
