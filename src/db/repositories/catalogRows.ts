import type { ApiSchemas } from '@/api/types';
import { PRICE_SOURCES, type SetCategory } from '@/domain/catalog/catalog';
import { MICROS_PER_UNIT } from '@/domain/money/exchange';
import { CURRENCIES } from '@/domain/money/money';
import { getSearchText } from '@/domain/search/searchText';

import type { UpsertRow } from '../bulkInsert';
import { toHistoryRow } from '../rows/historyRow';
import { toMinifigRow } from '../rows/minifigRow';
import { toPricesRow } from '../rows/pricesRow';
import { toSetRow } from '../rows/setRow';
import { toSnapshotRow } from '../rows/snapshotRow';
import { toValuationRow } from '../rows/valuationRow';

/** A catalog page, or the result of a single lookup. */
export type CatalogContent = Partial<ApiSchemas['CatalogPage']>;

export const CATALOG_TABLE_NAMES = [
  'catalog_items',
  'current_prices',
  'valuations',
  'price_snapshots',
  'price_histories',
  'set_barcodes',
  'set_minifigs',
  'bag_codes',
  'fx_rates',
] as const;

/** Rows that have the same columns. */
interface RowBatch {
  tableName: (typeof CATALOG_TABLE_NAMES)[number];
  rows: UpsertRow[];
}

const NON_SET_CATEGORIES: SetCategory[] = ['book', 'gear', 'placeholder'];

/** Lowers the rank of a set without a retail price, such as a prize or an event's mosaic. */
const NON_RETAIL_RANK_DIVISOR = 10;

/** The piece count approximates popularity. Entries that are not sets rank below zero. */
function getSearchRank(set: ApiSchemas['CatalogSet']): number {
  if (set.isWithdrawn || NON_SET_CATEGORIES.includes(set.category)) return -1;
  const hasRetailPrice = Object.keys(set.retailPrices).length > 0;
  return hasRetailPrice ? set.pieces : Math.floor(set.pieces / NON_RETAIL_RANK_DIVISOR);
}

function toSearchColumns(
  nameFields: (string | null)[],
  contextFields: (string | null)[],
): UpsertRow {
  const nameText = getSearchText(nameFields);
  return {
    search_text: nameText + getSearchText(contextFields).trimStart(),
    search_name_length: nameText.length,
  };
}

function toSearchableSetRow(set: ApiSchemas['CatalogSet']): UpsertRow {
  const { setNumber, name, theme, subtheme } = set;
  return {
    ...toSetRow(set),
    ...toSearchColumns([setNumber, name], [theme, subtheme]),
    search_rank: getSearchRank(set),
  };
}

function toSearchableMinifigRow(minifig: ApiSchemas['Minifig']): UpsertRow {
  const { bricklinkId, name, series } = minifig;
  return {
    ...toMinifigRow(minifig),
    ...toSearchColumns([bricklinkId, name, series], []),
    // Market prices are looked up by BrickLink id.
    search_rank: bricklinkId ? 1 : 0,
  };
}

/** Omits the snapshots of a source and the rates of a currency that this release does not know. */
export function toRowBatches({
  sets = [],
  minifigs = [],
  valuations = [],
  minifigPrices = [],
  prices = [],
  priceHistories = [],
  bagCodes = [],
  fxRates = [],
}: CatalogContent): RowBatch[] {
  return [
    { tableName: 'catalog_items', rows: sets.map(toSearchableSetRow) },
    { tableName: 'catalog_items', rows: minifigs.map(toSearchableMinifigRow) },
    {
      tableName: 'current_prices',
      rows: [
        ...valuations.map((row) => ({ ...toPricesRow(row), kind: 'set', ref_id: row.setNumber })),
        ...minifigPrices.map((row) => ({
          ...toPricesRow(row),
          kind: 'minifig',
          ref_id: row.figId,
        })),
      ],
    },
    {
      tableName: 'valuations',
      rows: valuations.map((row) => ({ ...toValuationRow(row), ref_id: row.setNumber })),
    },
    {
      tableName: 'price_snapshots',
      rows: prices.filter(({ source }) => PRICE_SOURCES.includes(source)).map(toSnapshotRow),
    },
    { tableName: 'price_histories', rows: priceHistories.map(toHistoryRow) },
    {
      tableName: 'set_barcodes',
      rows: sets.flatMap((set) =>
        set.barcodes.map((barcode) => ({ set_number: set.setNumber, barcode })),
      ),
    },
    {
      tableName: 'set_minifigs',
      rows: sets.flatMap((set) =>
        set.minifigIds.map((figId, index) => ({
          set_number: set.setNumber,
          fig_id: figId,
          quantity: set.minifigQuantities[index] ?? 1,
        })),
      ),
    },
    {
      tableName: 'bag_codes',
      rows: bagCodes.map((row) => ({
        code: row.code,
        series: row.series,
        name: row.name,
        set_number: row.setNumber,
        fig_id: row.figId,
        is_withdrawn: row.isWithdrawn,
      })),
    },
    {
      tableName: 'fx_rates',
      rows: fxRates
        .filter(({ currency }) => CURRENCIES.includes(currency))
        .map((row) => ({
          currency: row.currency,
          date: row.date,
          micros_per_usd: Math.round(row.perUsd * MICROS_PER_UNIT),
        })),
    },
  ];
}
