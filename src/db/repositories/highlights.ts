import type { CalendarDate } from '@/domain/calendar/dates';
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

type GainRow =
  | { gain_percent: number; gain_start_date: CalendarDate; gain_end_date: CalendarDate }
  | { gain_percent: null };

function toPriceGain(row: GainRow): PriceGain | null {
  if (row.gain_percent === null) return null;
  return { percent: row.gain_percent, startDate: row.gain_start_date, endDate: row.gain_end_date };
}

export async function listHighlightedSets(
  sql: SqlConnection,
  listName: HighlightListName,
): Promise<HighlightedSet[]> {
  const rows = await sql.getAllAsync<CatalogItemRow & GainRow>(
    `SELECT gain_percent, gain_start_date, gain_end_date, ${CATALOG_ITEM_COLUMNS}
     FROM highlights CROSS ${joinCatalogItem("'set'", 'set_number')}
     WHERE list_name = ? ORDER BY sort_order`,
    [listName],
  );
  return rows.map((row) => ({
    set: toCatalogItem<CatalogSet>(row),
    gain: toPriceGain(row),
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
    gain_percent: gain?.percent ?? null,
    gain_start_date: gain?.startDate ?? null,
    gain_end_date: gain?.endDate ?? null,
  }));
  await sql.runAsync('DELETE FROM highlights WHERE list_name = ?', [listName]);
  await upsertRows(sql, 'highlights', rows);
}
