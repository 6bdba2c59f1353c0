import type { ItemKind } from '@/domain/catalog';

import type { SqlConnection } from '../database';

export async function hasSearchMatch(
  sql: SqlConnection,
  kind: ItemKind,
  text: string,
): Promise<boolean> {
  const rows = await sql.getAllAsync(
    'SELECT 1 FROM catalog_items WHERE kind = ? AND instr(search_text, ?) LIMIT 1',
    [kind, text],
  );
  return rows.length > 0;
}

/** Each item's first word that starts with `prefix`, without repeats and most frequent first. */
export async function listSearchWords(
  sql: SqlConnection,
  kind: ItemKind,
  prefix: string,
): Promise<string[]> {
  const rows = await sql.getAllAsync<{ word: string }>(
    `SELECT substr(suffix, 1, instr(suffix, ' ') - 1) AS word
     FROM (
       SELECT substr(search_text, instr(search_text, ?2) + 1) AS suffix
       FROM catalog_items WHERE kind = ?1 AND instr(search_text, ?2)
     )
     GROUP BY word ORDER BY count(*) DESC`,
    [kind, ` ${prefix}`],
  );
  return rows.map((row) => row.word);
}
