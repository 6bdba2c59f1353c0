import type { ApiSchemas } from '@/api/types';
import { toEpochDay } from '@/domain/calendar/dates';
import type { PriceHistory } from '@/domain/catalog/catalog';
import { toOptionalCents } from '@/domain/money/money';

/** The days and the prices are parallel JSON arrays. */
export type HistoryRow = {
  set_number: string;
  days: string;
  new_usd_cents: string;
  used_usd_cents: string;
};

export function toHistoryRow(history: ApiSchemas['PriceHistory']): HistoryRow {
  let day = toEpochDay(history.startDate);
  return {
    set_number: history.setNumber,
    days: JSON.stringify(history.daySteps.map((dayStep) => (day += dayStep))),
    new_usd_cents: JSON.stringify(history.newPrices.map(toOptionalCents)),
    used_usd_cents: JSON.stringify(history.usedPrices.map(toOptionalCents)),
  };
}

export function toPriceHistory(row: HistoryRow): PriceHistory {
  return {
    days: JSON.parse(row.days),
    new: JSON.parse(row.new_usd_cents),
    used: JSON.parse(row.used_usd_cents),
  };
}
