import { type Baseline, getBaselinePrice } from './baseline';
import { getOwnValueOn, type OwnValueLog } from './ownValueChanges';
import type { Holding } from './portfolio';
import { sliceHeldDays } from './portfolioPoint';
import { type CalendarDate, type EpochDay, toEpochDay } from '../calendar/dates';
import type { ItemSummary, PriceHistory, PriceType } from '../catalog/catalog';
import { convertPrice, listPricePoints, type PricePoint } from '../catalog/prices';
import { getPriceType } from '../collection/ownedItem';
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

export interface RebuildInputs {
  historiesBySetNumber: Map<string, PriceHistory>;
  baseline: Baseline;
  ownValueLog: OwnValueLog;
  exchange: Exchange;
  today: CalendarDate;
}

export interface SampleDate {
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
  // A new price can be dated before the baseline, but the collection took it on afterwards.
  const pastPoints = currentCents === baselineCents ? points : points.slice(0, -1);
  const [baselineDay, endDay] = [toEpochDay(baseline.date), toEpochDay(today)];
  return [
    ...pastPoints.filter(({ day }) => day < baselineDay),
    { day: baselineDay, usdCents: baselineCents },
    ...pastPoints.filter(({ day }) => day > baselineDay && day < endDay),
    { day: endDay, usdCents: currentCents },
  ];
}

/** The price on each of `samples`: linear between two of `points`, and constant outside them. */
function samplePrices(points: PricePoint[], samples: Accumulator[]): (Cents | undefined)[] {
  let index = 0;
  return samples.map(({ day, lastPriceDay }) => {
    while ((points[index + 1]?.day ?? Infinity) <= day) index += 1;
    const start = points[index];
    const end = points[index + 1];
    if (!start || !end || day <= start.day || end.day > lastPriceDay) return start?.usdCents;
    const ratio = (day - start.day) / (end.day - start.day);
    return Math.round(start.usdCents + ratio * (end.usdCents - start.usdCents));
  });
}

function addHolding(samples: Accumulator[], holding: Holding, inputs: RebuildInputs): void {
  const { ownedItem, catalogItem: item } = holding;
  const { quantity, condition, purchaseId } = ownedItem;
  const priceType = getPriceType(condition);
  const price = item?.prices[priceType];
  const hasOwnValues = ownedItem.ownValue !== null || inputs.ownValueLog.has(purchaseId);
  const heldSamples = sliceHeldDays(ownedItem, samples);
  const prices = samplePrices(item ? listKnownPrices(item, priceType, inputs) : [], heldSamples);

  heldSamples.forEach((sample, index) => {
    let usdCents = prices[index] ?? 0;
    let unitCents = Math.round((usdCents * sample.microsPerUsd) / MICROS_PER_UNIT);
    const ownValue = hasOwnValues && getOwnValueOn(ownedItem, inputs.ownValueLog, sample.date);
    if (ownValue) {
      usdCents = convertMoney(ownValue, { ...sample.exchange, currency: 'USD' }) ?? 0;
      unitCents = convertMoney(ownValue, sample.exchange) ?? 0;
    } else if (item && price?.basis === 'retail' && usdCents === price.usdCents) {
      unitCents = convertPrice(item, price, sample.exchange) ?? 0;
    }
    sample.valueCents += unitCents * quantity;
    sample.valueUsdCents += usdCents * quantity;
    if (index === 0) sample.inflowCents += unitCents * quantity;
    if (ownedItem.sale && index === heldSamples.length - 1)
      sample.inflowCents -= unitCents * quantity;
  });
}

/** Adds its value to each of `sampleDates`, which ascend. */
export function rebuildValues<Sample extends SampleDate>(
  holdings: Holding[],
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
  for (const holding of holdings) addHolding(samples, holding, inputs);
  return samples;
}
