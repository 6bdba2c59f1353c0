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
import { listPricePoints, type PricePoint } from './prices';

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

interface DayTotal {
  day: EpochDay;
  marketUsdCents: number;
  /** Estimated prices have no history, so they count at today's amount. */
  estimatedCents: Cents;
  investedCents: Cents;
  copyCount: number;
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

/** Adds `quantity` copies at each day's price: linear between points, constant outside them. */
function addMarketValues(dayTotals: DayTotal[], points: PricePoint[], quantity: number): void {
  let before = points[0];
  let afterIndex = 1;
  let after = points[afterIndex];
  if (!before) return;
  for (const total of dayTotals) {
    while (after && after.day <= total.day) {
      before = after;
      afterIndex += 1;
      after = points[afterIndex];
    }
    let usdCents = before.usdCents;
    if (after && total.day > before.day) {
      usdCents +=
        ((after.usdCents - usdCents) * (total.day - before.day)) / (after.day - before.day);
    }
    total.marketUsdCents += quantity * usdCents;
  }
}

function addHolding(dayTotals: DayTotal[], holding: ValuedHolding, history?: PriceHistory): void {
  const { ownedItem, catalogItem, unitPrice, costCents } = holding;
  const { purchaseDate, sale, quantity, condition } = ownedItem;
  const purchaseDay = purchaseDate ? toEpochDay(purchaseDate) : -Infinity;
  const saleDay = sale ? toEpochDay(sale.date) : Infinity;
  const heldDayTotals = dayTotals.filter(({ day }) => purchaseDay <= day && day < saleDay);
  const estimatedCents = unitPrice?.isEstimated ? quantity * unitPrice.cents : 0;
  for (const total of heldDayTotals) {
    total.copyCount += quantity;
    total.investedCents += costCents ?? 0;
    total.estimatedCents += estimatedCents;
  }
  if (catalogItem) {
    const points = listPricePoints(catalogItem, history, getPriceType(condition));
    addMarketValues(heldDayTotals, points, quantity);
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
    marketUsdCents: 0,
    estimatedCents: 0,
    investedCents: 0,
    copyCount: 0,
  }));
  for (const holding of portfolio.holdings) {
    addHolding(dayTotals, holding, historiesBySetNumber.get(holding.ownedItem.refId));
  }

  const savedPointsByDate = new Map(savedPoints.map((point) => [point.date, point]));
  const pastSamples = dayTotals.map((total) => {
    const date = fromEpochDay(total.day);
    const convert = (usdCents: number): Cents =>
      convertUsd(roundCents(usdCents), exchange, date) ?? 0;
    const savedPoint = savedPointsByDate.get(date);
    const valueCents =
      savedPoint?.copyCount === total.copyCount
        ? convert(savedPoint.valueUsdCents)
        : convert(total.marketUsdCents) + total.estimatedCents;
    return { date, valueCents, investedCents: total.investedCents };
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
