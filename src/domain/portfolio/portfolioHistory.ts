import { countCopies, type ValuedHolding } from './portfolio';
import { type PortfolioPoint, sumChecksums } from './portfolioPoint';
import { type RebuildInputs, rebuildValues, type RebuiltValue } from './rebuiltValues';
import type { ValueChange } from './valueChange';
import { type ChartRange, getRangeStart } from '../calendar/chartRange';
import { type CalendarDate, type EpochDay, fromEpochDay, toEpochDay } from '../calendar/dates';
import { getPriceType } from '../collection/ownedItem';
import { groupByKey } from '../groupByKey';
import { convertUsd } from '../money/exchange';
import { type Cents, roundCents } from '../money/money';

/** One point of the portfolio chart, in the exchange's currency. */
interface PortfolioSample {
  date: CalendarDate;
  valueCents: Cents;
  investedCents: Cents;
  /** The value is rebuilt from price history. */
  isApproximate: boolean;
}

export interface PortfolioHistory {
  /** Oldest first, ending today. */
  samples: PortfolioSample[];
  /** The change in value over the samples, less purchases and sales. */
  profitCents: Cents;
}

export interface PortfolioHistoryInputs extends RebuildInputs {
  change: ValueChange;
  /** Oldest first. */
  savedPoints: PortfolioPoint[];
  range: ChartRange;
}

type RecordTotals = { costCents: Cents; copyCount: number; checksum: number };

interface RecordedDay {
  date: CalendarDate;
  investedCents: Cents;
  /** Null without a saved point, and if the records of that day were since corrected. */
  savedUsdCents: Cents | null;
}

/** `factor` is the known value on `day` divided by the rebuilt value on that day. */
interface Scale {
  day: EpochDay;
  factor: number;
}

const MAX_INTERVAL_COUNT = 52;
/** The published price history can lag a saved value by this many days. */
const HISTORY_LAG_DAYS = 7;

/** The first purchase or, for a record without a date, its first price or saved point. */
function getCollectionStart(inputs: PortfolioHistoryInputs): CalendarDate {
  const { portfolio, historiesBySetNumber, savedPoints, change, today } = inputs;
  const firstSavedDay = toEpochDay(savedPoints[0]?.date ?? change.startDate);
  const baselineDay = toEpochDay(change.startDate);
  let startDay = Infinity;
  for (const { ownedItem } of portfolio.holdings) {
    if (ownedItem.purchaseDate) {
      startDay = Math.min(startDay, toEpochDay(ownedItem.purchaseDate));
      continue;
    }
    const history = historiesBySetNumber.get(ownedItem.refId);
    const prices = history?.[getPriceType(ownedItem.condition)];
    const firstPriceDay = history?.days.find((_, index) => prices?.[index]) ?? baselineDay;
    startDay = Math.min(startDay, firstPriceDay, firstSavedDay, baselineDay);
  }
  return startDay < toEpochDay(today) ? fromEpochDay(Math.min(startDay, baselineDay)) : today;
}

/**
 * The range's first day, a day of each interval (a saved one if possible), the baseline's day and
 * today. No day lies between the last two, so the last step is `change`.
 */
function listSampleDates(inputs: PortfolioHistoryInputs): CalendarDate[] {
  const { change, savedPoints, range, today } = inputs;
  const startDate = getRangeStart(range, today, getCollectionStart(inputs));
  const endDate = change.startDate >= startDate ? change.startDate : today;
  const startDay = toEpochDay(startDate);
  const dayCount = toEpochDay(endDate) - startDay;
  const getIntervalStart = (index: number): CalendarDate =>
    fromEpochDay(startDay + Math.round((index * dayCount) / MAX_INTERVAL_COUNT));

  const dates = [startDate];
  for (let index = 1; index < MAX_INTERVAL_COUNT; index += 1) {
    const [from, until] = [getIntervalStart(index), getIntervalStart(index + 1)];
    dates.push(savedPoints.find(({ date }) => date >= from && date < until)?.date ?? from);
  }
  return [...new Set([...dates, endDate, today])];
}

function sumRecords(holdings: ValuedHolding[]): RecordTotals {
  return {
    costCents: holdings.reduce((sum, { costCents }) => sum + (costCents ?? 0), 0),
    copyCount: countCopies(holdings),
    checksum: sumChecksums(holdings.map(({ ownedItem }) => ownedItem)),
  };
}

/** Keeps running totals over `dates`, which ascend: a purchase adds to them and a sale subtracts. */
function listRecordedDays(
  holdings: ValuedHolding[],
  dates: CalendarDate[],
  savedPoints: PortfolioPoint[],
): RecordedDay[] {
  // A record sold on or before its purchase date is held at the end of no day.
  const heldHoldings = holdings.filter(
    ({ ownedItem: { purchaseDate, sale } }) => !purchaseDate || !sale || sale.date > purchaseDate,
  );
  const findSampleDate = (tradeDate: CalendarDate): CalendarDate | undefined =>
    dates.find((date) => date >= tradeDate);
  const purchasesByDate = groupByKey(heldHoldings, ({ ownedItem: { purchaseDate } }) =>
    purchaseDate ? findSampleDate(purchaseDate) : dates[0],
  );
  const salesByDate = groupByKey(
    heldHoldings,
    ({ ownedItem: { sale } }) => sale && findSampleDate(sale.date),
  );
  let investedCents = 0;
  let copyCount = 0;
  let checksum = 0;

  return dates.map((date) => {
    const bought = sumRecords(purchasesByDate.get(date) ?? []);
    const sold = sumRecords(salesByDate.get(date) ?? []);
    investedCents += bought.costCents - sold.costCents;
    copyCount += bought.copyCount - sold.copyCount;
    checksum += bought.checksum - sold.checksum;

    const point = savedPoints.find((savedPoint) => savedPoint.date === date);
    const isValid = point?.copyCount === copyCount && (point.checksum ?? checksum) === checksum;
    return { date, investedCents, savedUsdCents: isValid ? point.valueUsdCents : null };
  });
}

/** Converts at the effective rate of `rebuilt`, in which own values keep their currency. */
function convertSavedValue(savedUsdCents: Cents, rebuilt: RebuiltValue): Cents | null {
  if (rebuilt.valueUsdCents === 0) return convertUsd(savedUsdCents, rebuilt.exchange);
  return roundCents((savedUsdCents * rebuilt.valueCents) / rebuilt.valueUsdCents);
}

/** Interpolates `scales`, so that the rebuilt line passes through the known values without a step. */
function getScaleFactor(scales: Scale[], day: EpochDay): number {
  const end = scales.find((scale) => scale.day >= day);
  if (!end) return 1;
  const firstScale = { day: end.day - HISTORY_LAG_DAYS, factor: 1 };
  const start = scales.findLast((scale) => scale.day < day) ?? firstScale;
  const ratio = Math.max(0, (day - start.day) / (end.day - start.day));
  return start.factor + ratio * (end.factor - start.factor);
}

/** The collection's value and cost over `range`: saved values where they apply, else rebuilt. */
export function buildPortfolioHistory(inputs: PortfolioHistoryInputs): PortfolioHistory {
  const { portfolio, change, savedPoints, today } = inputs;
  const days = listRecordedDays(portfolio.holdings, listSampleDates(inputs), savedPoints);
  const exactCentsByDate = new Map([
    [change.startDate, change.startCents],
    [today, change.endCents],
  ]);
  const knownDays = days.filter(
    ({ date, savedUsdCents }) => savedUsdCents !== null || exactCentsByDate.has(date),
  );
  const sampleDates = days.map((day) => ({
    ...day,
    lastPriceDate: knownDays.find(({ date }) => date >= day.date)?.date ?? today,
  }));

  const values = rebuildValues(sampleDates, inputs).map((value) => {
    const savedCents = value.savedUsdCents && convertSavedValue(value.savedUsdCents, value);
    return { ...value, knownCents: exactCentsByDate.get(value.date) ?? savedCents };
  });
  const scales = values.flatMap(({ day, knownCents, valueCents }) =>
    knownCents === null ? [] : { day, factor: valueCents === 0 ? 1 : knownCents / valueCents },
  );
  const samples = values.map(({ date, day, investedCents, knownCents, valueCents }) => ({
    date,
    valueCents: knownCents ?? roundCents(valueCents * getScaleFactor(scales, day)),
    investedCents,
    isApproximate: knownCents === null,
  }));

  const inflowCents = values.reduce(
    (sum, value) => sum + value.inflowCents * getScaleFactor(scales, value.day),
    0,
  );
  return { samples, profitCents: roundCents(change.endCents - inflowCents) };
}

export function isFlat({ samples }: PortfolioHistory): boolean {
  return samples.every(({ valueCents }) => valueCents === samples[0]?.valueCents);
}
