import type { ApiSchemas } from '@/api/types';
import type { CalendarDate } from '@/domain/calendar/dates';
import {
  type CurrentPrices,
  PRICE_BASES,
  PRICE_SOURCES,
  type PriceBasis,
  type PriceSource,
} from '@/domain/catalog/catalog';
import { type Cents, toOptionalCents } from '@/domain/money/money';

import { toKnownValue } from './toKnownValue';

/** Every column is null for an item without prices. */
export type PricesRow = {
  new_usd_cents: Cents | null;
  new_basis: PriceBasis | null;
  new_source: PriceSource | null;
  new_date: CalendarDate | null;
  new_previous_usd_cents: Cents | null;
  used_usd_cents: Cents | null;
  used_basis: PriceBasis | null;
  used_source: PriceSource | null;
  used_date: CalendarDate | null;
  used_previous_usd_cents: Cents | null;
  changed_on: CalendarDate | null;
};

export function toPricesRow(prices: ApiSchemas['Valuation' | 'MinifigPrice']): PricesRow {
  return {
    new_usd_cents: toOptionalCents(prices.newPrice),
    new_basis: toKnownValue(PRICE_BASES, prices.newPriceBasis),
    new_source: toKnownValue(PRICE_SOURCES, prices.newPriceSource),
    new_date: prices.newPriceDate,
    new_previous_usd_cents: toOptionalCents(prices.previousNewPrice),
    used_usd_cents: toOptionalCents(prices.usedPrice),
    used_basis: toKnownValue(PRICE_BASES, prices.usedPriceBasis),
    used_source: toKnownValue(PRICE_SOURCES, prices.usedPriceSource),
    used_date: prices.usedPriceDate,
    used_previous_usd_cents: toOptionalCents(prices.previousUsedPrice),
    changed_on: prices.changedOn,
  };
}

/** A price with an unknown basis maps to null, because it cannot be labelled market or estimate. */
export function toCurrentPrices(row: PricesRow): CurrentPrices {
  const prices: CurrentPrices = { new: null, used: null, changedOn: row.changed_on };
  if (row.new_usd_cents !== null && row.new_basis !== null) {
    prices.new = {
      usdCents: row.new_usd_cents,
      basis: row.new_basis,
      source: row.new_source,
      date: row.new_date,
      previousUsdCents: row.new_previous_usd_cents,
    };
  }
  if (row.used_usd_cents !== null && row.used_basis !== null) {
    prices.used = {
      usdCents: row.used_usd_cents,
      basis: row.used_basis,
      source: row.used_source,
      date: row.used_date,
      previousUsdCents: row.used_previous_usd_cents,
    };
  }
  return prices;
}
