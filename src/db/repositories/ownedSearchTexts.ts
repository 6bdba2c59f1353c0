import { foldText } from '@/domain/search/searchText';

import type { SqlConnection } from '../database';

/** By owned item id: the item's stored search text, or else its number and name, and its notes. */
export async function readOwnedSearchTexts(sql: SqlConnection): Promise<Map<string, string>> {
  // A withdrawn item has an empty search_text, and one that the catalog lacks has none.
  const rows = await sql.getAllAsync<{ id: string; notes: string; itemText: string }>(
    `SELECT id, notes,
       coalesce(nullif(search_text, ''), lower(concat_ws(' ', owned_items.ref_id, name))) AS itemText
     FROM owned_items LEFT JOIN catalog_items
     ON catalog_items.kind = owned_items.kind AND catalog_items.ref_id = owned_items.ref_id`,
    [],
  );
  return new Map(rows.map((row) => [row.id, `${row.itemText} ${foldText(row.notes)}`]));
}
