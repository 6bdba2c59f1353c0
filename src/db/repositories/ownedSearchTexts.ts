import { foldText } from '@/domain/searchText';

import type { SqlConnection } from '../database';
import { ITEM_NAME_SQL } from '../itemDocument';

/** By owned item id: the item's stored search text, or else its number and name, and its notes. */
export async function readOwnedSearchTexts(sql: SqlConnection): Promise<Map<string, string>> {
  // A withdrawn item has an empty search_text, and one that the catalog lacks has none.
  const rows = await sql.getAllAsync<{ id: string; item_text: string; notes: string }>(
    `SELECT id, notes, coalesce(
       nullif(search_text, ''), lower(concat_ws(' ', owned_items.ref_id, ${ITEM_NAME_SQL}))
     ) AS item_text
     FROM owned_items LEFT JOIN catalog_items
     ON catalog_items.kind = owned_items.kind AND catalog_items.ref_id = owned_items.ref_id`,
    [],
  );
  return new Map(rows.map((row) => [row.id, `${row.item_text} ${foldText(row.notes)}`]));
}
