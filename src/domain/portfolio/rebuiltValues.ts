import { getBaselinePrice } from './baseline';
import { getOwnValueOn, type TracedHolding, traceOwnValues } from './ownValueChanges';
import { isHeldOn } from './portfolioPoint';
import type { ValueChangeInputs } from './valueChange';
import { type CalendarDate, type EpochDay, toEpochDay } from '../calendar/dates';
import type { ItemSummary, PriceHistory, PriceType } from '../catalog/catalog';
import { convertPrice, listPricePoints, type PricePoint } from '../catalog/prices';
import { getPriceType, type OwnedItem } from '../collection/ownedItem';
import {
  convertMoney,
  convertUsd,
  type Exchange,
  getExchangeOn,
  MICROS_PER_UNIT,
} from '../money/exchange';
import type { Cents } from '../money/money';

/** The collection on a past day, from price history and at that day's exchange rate. */
export interface RebuiltValue {
  date: CalendarDate;
  day: EpochDay;
  exchange: Exchange;
  valueCents: Cents;
  valueUsdCents: Cents;
  /** The value of the copies that are first sampled on this day, less those last sampled on it. */
  inflowCents: Cents;
}

export interface RebuildInputs extends ValueChangeInputs {
  historiesBySetNumber: Map<string, PriceHistory>;
  today: CalendarDate;
}

interface SampleDate {
  date: CalendarDate;
  /** The next date with a saved value. Later prices were not known then, so `date` ignores them. */
  lastPriceDate: CalendarDate;
}

type Accumulator = RebuiltValue & { lastPriceDay: EpochDay; microsPerUsd: number };

/**
 * The item's history, the baseline's price on its day and the current price today, with 0 for no
 * price. Estimates and minifigures have only the last two.
 */
function listKnownPrices(
  item: ItemSummary,
  priceType: PriceType,
  { historiesBySetNumber, baseline, today }: RebuildInputs,
): PricePoint[] {
  const baselineCents = getBaselinePrice(baseline, item, priceType)?.usdCents ?? 0;
  const currentCents = item.prices[priceType]?.usdCents ?? 0;
  const points = listPricePoints(item, historiesBySetNumber.get(item.refId), priceType);
  // A changed price can have an observation date before the baseline. It applies from today.
  const pastPoints = currentCents === baselineCents ? points : points.slice(0, -1);
  const [baselineDay, endDay] = [toEpochDay(baseline.date), toEpochDay(today)];
  const baselineIndex = pastPoints.findLastIndex(({ day }) => day < baselineDay) + 1;
  return [
    ...pastPoints.slice(0, baselineIndex),
    { day: baselineDay, usdCents: baselineCents },
    ...pastPoints.slice(baselineIndex).filter(({ day }) => day > baselineDay && day < endDay),
    { day: endDay, usdCents: currentCents },
  ];
}

/** The price on each of `samples`: linear between two of `points`, and constant outside them. */
function samplePrices(points: PricePoint[], samples: Accumulator[]): Cents[] {
  const prices: Cents[] = [];
  let [start = { day: 0, usdCents: 0 }, end] = points;
  let endIndex = 1;
  for (const { day, lastPriceDay } of samples) {
    while (end && end.day <= day) {
      start = end;
      endIndex += 1;
      end = points[endIndex];
    }
    if (end && day > start.day && end.day <= lastPriceDay) {
      const ratio = (day - start.day) / (end.day - start.day);
      prices.push(Math.round(start.usdCents + ratio * (end.usdCents - start.usdCents)));
    } else {
      prices.push(start.usdCents);
    }
  }
  return prices;
}

/** The contiguous range of `samples` during which `ownedItem` is held. */
function sliceHeldSamples(ownedItem: OwnedItem, samples: Accumulator[]): Accumulator[] {
  return samples.slice(
    samples.findIndex(({ date }) => isHeldOn(ownedItem, date)),
    samples.findLastIndex(({ date }) => isHeldOn(ownedItem, date)) + 1,
  );
}

function addHolding(samples: Accumulator[], holding: TracedHolding, inputs: RebuildInputs): void {
  const { ownedItem, catalogItem: item } = holding;
  const { quantity, condition, sale } = ownedItem;
  const priceType = getPriceType(condition);
  const price = item?.prices[priceType];
  const retailPrice = price?.basis === 'retail' ? price : null;
  const hasOwnValues = ownedItem.ownValue !== null || holding.ownValueChanges !== undefined;
  const heldSamples = sliceHeldSamples(ownedItem, samples);
  const prices = samplePrices(item ? listKnownPrices(item, priceType, inputs) : [], heldSamples);

  heldSamples.forEach((sample, index) => {
    let usdCents = prices[index] ?? 0;
    let unitCents = Math.round((usdCents * sample.microsPerUsd) / MICROS_PER_UNIT);
    const ownValue = hasOwnValues && getOwnValueOn(holding, sample.date);
    if (ownValue) {
      usdCents = convertMoney(ownValue, { ...sample.exchange, currency: 'USD' }) ?? 0;
      unitCents = convertMoney(ownValue, sample.exchange) ?? 0;
    } else if (usdCents === retailPrice?.usdCents && item) {
      unitCents = convertPrice(item, retailPrice, sample.exchange) ?? 0;
    }
    const valueCents = unitCents * quantity;
    sample.valueCents += valueCents;
    sample.valueUsdCents += usdCents * quantity;
    if (index === 0) sample.inflowCents += valueCents;
    if (sale && index === heldSamples.length - 1) sample.inflowCents -= valueCents;
  });
}

/** Extends each of `sampleDates`, which ascend, with the collection's value on that date. */
export function rebuildValues<Sample extends SampleDate>(
  sampleDates: Sample[],
  inputs: RebuildInputs,
): (Sample & RebuiltValue)[] {
  const samples = sampleDates.map((sample) => ({
    ...sample,
    day: toEpochDay(sample.date),
    lastPriceDay: toEpochDay(sample.lastPriceDate),
    exchange: getExchangeOn(inputs.exchange, sample.date),
    microsPerUsd: convertUsd(MICROS_PER_UNIT, inputs.exchange, sample.date) ?? 0,
    valueCents: 0,
    valueUsdCents: 0,
    inflowCents: 0,
  }));
  const holdings = traceOwnValues(
    inputs.portfolio.holdings,
    inputs.ownValueChanges,
    inputs.exchange,
  );
  for (const holding of holdings) addHolding(samples, holding, inputs);
  return samples;
}
