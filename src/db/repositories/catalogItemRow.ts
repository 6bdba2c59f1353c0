import type { CatalogItem, ItemSummary } from '@/domain/catalog/catalog';

import { type MinifigRow, toMinifig } from '../rows/minifigRow';
import { type PricesRow, toCurrentPrices } from '../rows/pricesRow';
import { type SetRow, toSetSummary } from '../rows/setRow';
import { toValuation, type ValuationRow } from '../rows/valuationRow';

/** The result columns of `ITEM_SUMMARY_COLUMNS`. */
export type ItemSummaryRow = (SetRow | MinifigRow) & PricesRow;

/** The result columns of `CATALOG_ITEM_COLUMNS`. */
export type CatalogItemRow = ItemSummaryRow & (ValuationRow | { brick_score: null });

export const ITEM_SUMMARY_COLUMNS = `
  catalog_items.kind, catalog_items.ref_id, catalog_items.name, image_url,
  catalog_items.is_withdrawn, theme, subtheme, category, year, pieces, status, launch_date,
  exit_date, retail_gbp_cents, retail_usd_cents, retail_eur_cents, retail_cad_cents,
  retail_aud_cents, retail_ils_cents, series_number, series_name, collectible_kind,
  is_collectible_figure, bricklink_number, bricklink_id, catalog_items.series, is_exclusive,
  new_usd_cents, new_basis, new_source, new_date, new_previous_usd_cents,
  used_usd_cents, used_basis, used_source, used_date, used_previous_usd_cents, changed_on`;

export const CATALOG_ITEM_COLUMNS = `${ITEM_SUMMARY_COLUMNS},
  brick_score, retirement_factor, growth_factor, demand_factor, supply_factor, theme_factor,
  piece_value_factor, confidence, trend_90, volatility, tier, new_growth, used_growth,
  low_ratios, high_ratios, low_ratio_12, high_ratio_12, low_ratio_24, high_ratio_24,
  new_prediction_usd_cents, used_prediction_usd_cents, comparables`;

/**
 * The joins that `ITEM_SUMMARY_COLUMNS` needs. Both arguments are SQL expressions, never input.
 * Prefix it with LEFT, or with CROSS, which stops SQLite from scanning the catalog first.
 */
export function joinItemSummary(kindExpression: string, refIdExpression: string): string {
  return `JOIN catalog_items
    ON catalog_items.kind = ${kindExpression} AND catalog_items.ref_id = ${refIdExpression}
    LEFT JOIN current_prices
    ON current_prices.kind = catalog_items.kind AND current_prices.ref_id = catalog_items.ref_id`;
}

/** As `joinItemSummary`, for `CATALOG_ITEM_COLUMNS`. */
export function joinCatalogItem(kindExpression: string, refIdExpression: string): string {
  return `${joinItemSummary(kindExpression, refIdExpression)}
    LEFT JOIN valuations ON valuations.ref_id = catalog_items.ref_id`;
}

export function toItemSummary(row: ItemSummaryRow): ItemSummary {
  const prices = toCurrentPrices(row);
  return row.kind === 'set' ? toSetSummary(row, prices) : toMinifig(row, prices);
}

export function toCatalogItem<Item extends CatalogItem>(row: CatalogItemRow): Item {
  const item = toItemSummary(row);
  if (item.kind === 'minifig') return item as Item;
  return { ...item, valuation: row.brick_score === null ? null : toValuation(row) } as Item;
}
