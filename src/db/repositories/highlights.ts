import type { CatalogSet } from '@/domain/catalog/catalog';
import type {
  Highlight,
  HighlightedSet,
  HighlightListName,
  PriceGain,
} from '@/domain/catalog/highlights';

import { upsertRows } from '../bulkInsert';
import type { SqlConnection } from '../database';
import {
  CATALOG_ITEM_COLUMNS,
  type CatalogItemRow,
  joinCatalogItem,
  toCatalogItem,
} from './catalogItemRow';

export async function listHighlightedSets(
  sql: SqlConnection,
  listName: HighlightListName,
): Promise<HighlightedSet[]> {
  const rows = await sql.getAllAsync<CatalogItemRow & { gain_document: string | null }>(
    `SELECT gain_document, ${CATALOG_ITEM_COLUMNS}
     FROM highlights CROSS ${joinCatalogItem("'set'", 'set_number')}
     WHERE list_name = ? ORDER BY sort_order`,
    [listName],
  );
  return rows.map((row) => ({
    set: toCatalogItem<CatalogSet>(row),
    gain: row.gain_document === null ? null : (JSON.parse(row.gain_document) as PriceGain),
  }));
}

export async function replaceHighlights(
  sql: SqlConnection,
  listName: HighlightListName,
  highlights: Highlight[],
): Promise<void> {
  // `sort_order` is the rowid, so it follows the order of insertion.
  const rows = highlights.map(({ setNumber, gain }) => ({
    list_name: listName,
    set_number: setNumber,
    gain_document: gain,
  }));
  await sql.runAsync('DELETE FROM highlights WHERE list_name = ?', [listName]);
  await upsertRows(sql, 'highlights', rows);
}
