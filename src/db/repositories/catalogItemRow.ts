import { type CatalogItem, NO_PRICES } from '@/domain/catalog';

/** The result columns of `CATALOG_ITEM_COLUMNS`. */
export interface CatalogItemRow {
  item_document: string;
  price_document: string | null;
}

export const CATALOG_ITEM_COLUMNS =
  'catalog_items.document AS item_document, current_prices.document AS price_document';

/**
 * The joins that `CATALOG_ITEM_COLUMNS` needs. Both arguments are SQL expressions, never input.
 * Prefix it with LEFT, or with CROSS, which stops SQLite from scanning the catalog first.
 */
export function joinCatalogItem(kindExpression: string, refIdExpression: string): string {
  return `JOIN catalog_items
    ON catalog_items.kind = ${kindExpression} AND catalog_items.ref_id = ${refIdExpression}
    LEFT JOIN current_prices
    ON current_prices.kind = catalog_items.kind AND current_prices.ref_id = catalog_items.ref_id`;
}

const UNPRICED = { prices: NO_PRICES, valuation: null };

/** Merges an item's facts with its prices, which are stored apart because they change daily. */
export function toCatalogItem<Item extends CatalogItem>(row: CatalogItemRow): Item {
  const priceFields: unknown =
    row.price_document === null ? UNPRICED : JSON.parse(row.price_document);
  return Object.assign(JSON.parse(row.item_document) as Item, priceFields);
}
