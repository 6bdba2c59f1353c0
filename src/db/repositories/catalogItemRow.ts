import type { CatalogItem } from '@/domain/catalog/catalog';

import { decodeItemSummary } from '../itemDocument';
import { decodeValuation } from '../valuationDocument';

/** The result columns of `CATALOG_ITEM_COLUMNS`. */
export interface CatalogItemRow {
  item_document: string;
  price_document: string | null;
  valuation_document: string | null;
}

export const CATALOG_ITEM_COLUMNS =
  'catalog_items.document AS item_document, current_prices.document AS price_document, valuation_document';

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

export function toCatalogItem<Item extends CatalogItem>(row: CatalogItemRow): Item {
  const priceDocument = row.price_document === null ? null : JSON.parse(row.price_document);
  const item = decodeItemSummary(JSON.parse(row.item_document), priceDocument);
  if (item.kind === 'minifig') return item as Item;
  const valuation =
    row.valuation_document === null ? null : decodeValuation(JSON.parse(row.valuation_document));
  return { ...item, valuation } as Item;
}
