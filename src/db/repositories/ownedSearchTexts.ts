import { getSearchText } from '@/domain/search/searchText';

import type { SqlConnection } from '../database';
import { COPIES_QUERY } from './ownedMinifigs';
import { selectExtendedSearchText, selectSearchText } from './searchTexts';

/** By the `refId` of each owned item. The text of an item that the catalog lacks is its number. */
export async function readOwnedSearchTexts(sql: SqlConnection): Promise<Map<string, string>> {
  const rows = await sql.getAllAsync<{ ref_id: string; text: string | null }>(
    `SELECT owned_items.ref_id, ${selectSearchText('items')} AS text
     FROM owned_items LEFT JOIN catalog_items AS items
     ON items.kind = owned_items.kind AND items.ref_id = owned_items.ref_id`,
    [],
  );
  return new Map(rows.map((row) => [row.ref_id, row.text ?? getSearchText([row.ref_id])]));
}

/** By the `figId` of each owned minifigure: its search text and that of the sets that contain it. */
export async function readExtendedMinifigTexts(sql: SqlConnection): Promise<Map<string, string>> {
  const rows = await sql.getAllAsync<{ fig_id: string; text: string }>(
    `SELECT copies.fig_id, ${selectExtendedSearchText('items')} AS text
     FROM (SELECT DISTINCT kind, fig_id FROM (${COPIES_QUERY})) AS copies
     CROSS JOIN catalog_items AS items ON items.kind = copies.kind AND items.ref_id = copies.fig_id`,
    [],
  );
  return new Map(rows.map((row) => [row.fig_id, row.text]));
}
