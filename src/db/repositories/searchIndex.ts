import { ITEM_KINDS, type ItemKind } from '@/domain/catalog/catalog';
import type { WordIndex } from '@/domain/search/matchTerms';
import type { VocabularyFilter } from '@/domain/search/spellings';

import type { SqlConnection } from '../database';
import { selectExtendedSearchText } from './searchTexts';

/** Among equal ranks, a higher price and then a minifigure in more sets count as more popular. */
const INSERT_SEARCH_ITEMS = `
  INSERT INTO search_items (kind, id, ref_id)
  SELECT items.kind,
    row_number() OVER (
      PARTITION BY items.kind
      ORDER BY search_rank DESC, new_usd_cents DESC,
        (SELECT count(*) FROM set_minifigs WHERE fig_id = items.ref_id) DESC
    ) - 1,
    items.ref_id
  FROM catalog_items AS items
  LEFT JOIN current_prices AS prices ON prices.ref_id = items.ref_id AND prices.kind = items.kind
  WHERE NOT is_withdrawn`;

/** Runs once per kind (`?1`), because two small sorts are faster than one large sort. */
const INSERT_SEARCH_WORDS = `
  WITH texts AS MATERIALIZED (
    SELECT search_items.id AS item_id, search_name_length, ${selectExtendedSearchText('items')} AS text
    FROM search_items CROSS JOIN catalog_items AS items
    ON items.kind = search_items.kind AND items.ref_id = search_items.ref_id
    WHERE search_items.kind = ?1
  )
  INSERT INTO search_words (kind, word, name_ids, context_ids)
  SELECT ?1, value,
    json_group_array(item_id) FILTER (WHERE is_name),
    json_group_array(item_id) FILTER (WHERE NOT is_name)
  FROM (
    SELECT item_id, value, true AS is_name
    FROM texts, ${selectWords('substr(text, 1, search_name_length)')}
    UNION ALL
    SELECT item_id, value, false
    FROM texts, ${selectWords('substr(text, search_name_length)')}
  )
  WHERE value != '' GROUP BY value`;

/** SQL for a table with one `value` per word of `expression`. */
function selectWords(expression: string): string {
  return `json_each('[' || replace(json_quote(trim(${expression})), ' ', '","') || ']')`;
}

/** Replaces the whole index, because one new item changes the ids of the less popular ones. */
export async function rebuildSearchIndex(sql: SqlConnection): Promise<void> {
  await sql.execAsync(`
    DELETE FROM search_items;
    DELETE FROM search_words;
    ${INSERT_SEARCH_ITEMS}`);
  for (const kind of ITEM_KINDS) await sql.runAsync(INSERT_SEARCH_WORDS, [kind]);
}

/** The indexed words that start with one of `prefixes` or contain one of `substrings`. */
export async function listVocabulary(
  sql: SqlConnection,
  kind: ItemKind,
  { prefixes, substrings }: VocabularyFilter,
): Promise<string[]> {
  const [row] = await sql.getAllAsync<{ words: string | null }>(
    `SELECT group_concat(word, ' ') AS words FROM (
       SELECT word FROM json_each(?2) CROSS JOIN search_words
       ON kind = ?1 AND word >= value AND word < value || char(0x10ffff)
       UNION
       SELECT word FROM json_each(?3) CROSS JOIN search_words INDEXED BY search_words_without_digits
       WHERE kind = ?1 AND word NOT GLOB '*[0-9]*' AND instr(word, value)
     )`,
    [kind, JSON.stringify(prefixes), JSON.stringify(substrings)],
  );
  return row?.words?.split(' ') ?? [];
}

/** The part of the index that covers `words`. */
export async function readWordIndex(
  sql: SqlConnection,
  kind: ItemKind,
  words: string[],
): Promise<WordIndex> {
  const [row] = await sql.getAllAsync<{ item_count: number | null; entries: string }>(
    `SELECT (SELECT max(id) + 1 FROM search_items WHERE kind = ?1) AS item_count,
       json_group_array(json_array(
         word, json_object('nameIds', json(name_ids), 'contextIds', json(context_ids))
       )) AS entries
     FROM search_words WHERE kind = ?1 AND word IN (SELECT value FROM json_each(?2))`,
    [kind, JSON.stringify(words)],
  );
  return {
    itemCount: row?.item_count ?? 0,
    postingsByWord: new Map(JSON.parse(row?.entries ?? '[]')),
  };
}

/** Adds the `refId` and `name` of the item that each of `matches` identifies. */
export async function addItemNames<Match extends { id: number }>(
  sql: SqlConnection,
  kind: ItemKind,
  matches: Match[],
): Promise<(Match & { refId: string; name: string })[]> {
  const rows = await sql.getAllAsync<{ id: number; refId: string; name: string }>(
    `SELECT search_items.id, items.ref_id AS refId, name
     FROM json_each(?2)
     CROSS JOIN search_items ON search_items.kind = ?1 AND search_items.id = value
     CROSS JOIN catalog_items AS items ON items.kind = ?1 AND items.ref_id = search_items.ref_id`,
    [kind, JSON.stringify(matches.map(({ id }) => id))],
  );
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return matches.flatMap((match) => {
    const row = rowsById.get(match.id);
    return row ? [{ ...match, ...row }] : [];
  });
}
