import type { ItemKind } from '@/domain/catalog/catalog';

import type { SqlConnection } from '../database';

const MAX_SEARCH_TEXT_COUNT = 200;

/** The search texts that contain one text from each of `spellingLists`. */
export async function listSearchTexts(
  sql: SqlConnection,
  kind: ItemKind,
  spellingLists: string[][],
): Promise<string[]> {
  const conditions = spellingLists.map(
    (spellings) => `(${spellings.map(() => 'instr(search_text, ?)').join(' OR ')})`,
  );
  const rows = await sql.getAllAsync<{ search_text: string }>(
    `SELECT search_text FROM catalog_items WHERE kind = ? AND ${conditions.join(' AND ')}
     ORDER BY search_rank DESC LIMIT ${MAX_SEARCH_TEXT_COUNT}`,
    [kind, ...spellingLists.flat()],
  );
  return rows.map((row) => row.search_text);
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
