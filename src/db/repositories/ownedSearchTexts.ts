import { foldText } from '@/domain/searchText';

import type { SqlConnection } from '../database';

/** By owned item id: the item's stored search text, or else its bare number, and the user's notes. */
export async function readOwnedSearchTexts(sql: SqlConnection): Promise<Map<string, string>> {
  const rows = await sql.getAllAsync<{ id: string; item_text: string; notes: string }>(
    `SELECT id, coalesce(search_text, lower(owned_items.ref_id)) AS item_text, notes
     FROM owned_items LEFT JOIN catalog_items
     ON catalog_items.kind = owned_items.kind AND catalog_items.ref_id = owned_items.ref_id`,
    [],
  );
  return new Map(rows.map((row) => [row.id, `${row.item_text} ${foldText(row.notes)}`]));
}
