import type { ApiSchemas } from '@/api/types';
import { toEpochDay } from '@/domain/calendar/dates';
import type { PriceHistory, SetCategory } from '@/domain/catalog/catalog';
import { MICROS_PER_UNIT } from '@/domain/money/exchange';
import { toOptionalCents } from '@/domain/money/money';
import { getSearchText } from '@/domain/search/searchText';

import type { UpsertRow } from '../bulkInsert';
import { encodeMinifig, encodeSet } from '../itemDocument';
import { encodePrices } from '../priceDocument';
import { encodeValuation } from '../valuationDocument';

/** A catalog page, or the result of a single lookup. */
export type CatalogContent = Partial<ApiSchemas['CatalogPage']>;

export const CATALOG_TABLE_NAMES = [
  'catalog_items',
  'current_prices',
  'price_snapshots',
  'price_histories',
  'set_barcodes',
  'set_minifigs',
  'bag_codes',
  'fx_rates',
] as const;

const NON_SET_CATEGORIES: SetCategory[] = ['book', 'gear', 'placeholder'];

/** Large sets are the ones most searched for. Entries that are not sets rank below zero. */
function getSearchRank(set: ApiSchemas['CatalogSet']): number {
  return set.isWithdrawn || NON_SET_CATEGORIES.includes(set.category) ? -1 : set.pieces;
}

function toSetRow(set: ApiSchemas['CatalogSet']): UpsertRow {
  const { setNumber, name, theme, subtheme, isWithdrawn } = set;
  return {
    kind: 'set',
    ref_id: setNumber,
    search_text: isWithdrawn ? '' : getSearchText([setNumber, name, theme, subtheme]),
    search_rank: getSearchRank(set),
    document: encodeSet(set),
  };
}

function toMinifigRow(minifig: ApiSchemas['Minifig']): UpsertRow {
  const { figId, bricklinkId, name, series, isWithdrawn } = minifig;
  return {
    kind: 'minifig',
    ref_id: figId,
    search_text: isWithdrawn ? '' : getSearchText([bricklinkId, name, series, figId]),
    // Market prices are looked up by BrickLink id.
    search_rank: bricklinkId ? 1 : 0,
    document: encodeMinifig(minifig),
  };
}

function toPriceHistory(row: ApiSchemas['PriceHistory']): PriceHistory {
  let day = toEpochDay(row.startDate);
  return {
    days: row.daySteps.map((dayStep) => (day += dayStep)),
    new: row.newPrices.map(toOptionalCents),
    used: row.usedPrices.map(toOptionalCents),
  };
}

export function toCatalogRows({
  sets = [],
  minifigs = [],
  valuations = [],
  minifigPrices = [],
  prices = [],
  priceHistories = [],
  bagCodes = [],
  fxRates = [],
}: CatalogContent): Record<(typeof CATALOG_TABLE_NAMES)[number], UpsertRow[]> {
  return {
    catalog_items: [...sets.map(toSetRow), ...minifigs.map(toMinifigRow)],
    current_prices: [
      ...valuations.map((row) => ({
        kind: 'set',
        ref_id: row.setNumber,
        document: encodePrices(row),
        valuation_document: encodeValuation(row),
      })),
      ...minifigPrices.map((row) => ({
        kind: 'minifig',
        ref_id: row.figId,
        document: encodePrices(row),
        valuation_document: null,
      })),
    ],
    price_snapshots: prices.map((row) => ({
      kind: row.kind,
      ref_id: row.refId,
      source: row.source,
      date: row.date,
      is_asking: row.isAsking,
      new_usd_cents: toOptionalCents(row.newPrice),
      used_usd_cents: toOptionalCents(row.usedPrice),
      sold_count: row.soldCount,
    })),
    price_histories: priceHistories.map((row) => ({
      set_number: row.setNumber,
      document: toPriceHistory(row),
    })),
    set_barcodes: sets.flatMap((set) =>
      set.barcodes.map((barcode) => ({ set_number: set.setNumber, barcode })),
    ),
    set_minifigs: sets.flatMap((set) =>
      set.minifigIds.map((figId, index) => ({
        set_number: set.setNumber,
        fig_id: figId,
        quantity: set.minifigQuantities[index] ?? 1,
      })),
    ),
    bag_codes: bagCodes.map((row) => ({
      code: row.code,
      series: row.series,
      name: row.name,
      set_number: row.setNumber,
      fig_id: row.figId,
      is_withdrawn: row.isWithdrawn,
    })),
    fx_rates: fxRates.map((row) => ({
      currency: row.currency,
      date: row.date,
      micros_per_usd: Math.round(row.perUsd * MICROS_PER_UNIT),
    })),
  };
}
