import { type Cents, CURRENCIES, type Currency, type Money, roundCents } from './money';
import type { CalendarDate } from '../calendar/dates';

/** One currency's rates as parallel arrays, oldest first. */
interface FxSeries {
  dates: CalendarDate[];
  /** Millionths of a unit per US dollar. Integers keep a conversion exact to the cent. */
  microsPerUsd: number[];
}

export type FxTable = Partial<Record<Currency, FxSeries>>;

/** The currency to convert into, and the rates to convert with. */
export interface Exchange {
  currency: Currency;
  fxTable: FxTable;
}

export const MICROS_PER_UNIT = 1_000_000;

/** The index of the last of `dates` on or before `date`, or 0 if all are later. */
function findRateIndex(dates: CalendarDate[], date: CalendarDate): number {
  let low = 0;
  let high = dates.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if ((dates[middle] ?? date) <= date) low = middle;
    else high = middle - 1;
  }
  return low;
}

function findRate(fxTable: FxTable, currency: Currency, date: CalendarDate | null): number | null {
  if (currency === 'USD') return MICROS_PER_UNIT;
  const series = fxTable[currency];
  if (!series) return null;
  const index = date === null ? series.dates.length - 1 : findRateIndex(series.dates, date);
  return series.microsPerUsd[index] ?? null;
}

export function hasRate(fxTable: FxTable, currency: Currency): boolean {
  return findRate(fxTable, currency, null) !== null;
}

/** The date of the newest rate of any currency, or null if there is none. */
export function getLatestRateDate(fxTable: FxTable): CalendarDate | null {
  const lastDates = Object.values(fxTable).flatMap(({ dates }) => dates.slice(-1));
  return lastDates.sort().at(-1) ?? null;
}

/** `exchange` with the rates of `date` as its only rates. */
export function getExchangeOn({ currency, fxTable }: Exchange, date: CalendarDate): Exchange {
  const datedTable: FxTable = {};
  for (const code of CURRENCIES) {
    const rate = findRate(fxTable, code, date);
    if (rate !== null) datedTable[code] = { dates: [date], microsPerUsd: [rate] };
  }
  return { currency, fxTable: datedTable };
}

/**
 * Converts at the rate of `date`, or at the latest rate if `date` is null. An amount already in
 * the target currency is unchanged. Returns null if a rate is missing.
 */
export function convertMoney(
  money: Money,
  exchange: Exchange,
  date: CalendarDate | null = null,
): Cents | null {
  if (money.currency === exchange.currency) return money.cents;
  const sourceRate = findRate(exchange.fxTable, money.currency, date);
  const targetRate = findRate(exchange.fxTable, exchange.currency, date);
  if (sourceRate === null || targetRate === null) return null;
  return roundCents((money.cents * targetRate) / sourceRate);
}

/** Whether converting from `currency` on `date` has to use a rate of a later date. */
export function isRateApproximate(
  currency: Currency,
  exchange: Exchange,
  date: CalendarDate | null,
): boolean {
  if (date === null || currency === exchange.currency) return false;
  return [currency, exchange.currency].some(
    (code) => code !== 'USD' && date < (exchange.fxTable[code]?.dates[0] ?? date),
  );
}

/** `convertMoney` for a catalog amount, which is in USD and may be unknown. */
export function convertUsd(
  usdCents: Cents | null,
  exchange: Exchange,
  date: CalendarDate | null = null,
): Cents | null {
  if (usdCents === null) return null;
  return convertMoney({ cents: usdCents, currency: 'USD' }, exchange, date);
}
