import { ITEM_KINDS, type ItemKind } from '@/domain/catalog/catalog';
import type { VocabularyFilter } from '@/domain/search/spellings';
import {
  addIndexItem,
  createWordIndex,
  type Postings,
  type WordIndex,
} from '@/domain/search/wordIndex';

import { upsertRows } from '../bulkInsert';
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

/** Bounds each task on the JavaScript thread while the index is rebuilt. */
const BATCH_SIZE = 2000;

/** `name_ids` and `context_ids` are JSON arrays. */
type WordRow = { word: string; name_ids: string; context_ids: string };

async function buildWordIndex(sql: SqlConnection, kind: ItemKind): Promise<WordIndex> {
  const index = createWordIndex();
  while (true) {
    const rows = await sql.getAllAsync<{ text: string; name_length: number }>(
      `SELECT ${selectExtendedSearchText('items')} AS text, search_name_length AS name_length
       FROM search_items CROSS JOIN catalog_items AS items
       ON items.kind = search_items.kind AND items.ref_id = search_items.ref_id
       WHERE search_items.kind = ? AND id >= ? ORDER BY id LIMIT ?`,
      [kind, index.itemCount, BATCH_SIZE],
    );
    if (rows.length === 0) return index;
    for (const { text, name_length: nameLength } of rows) {
      addIndexItem(index, text.slice(0, nameLength), text.slice(nameLength));
    }
  }
}

async function saveWordIndex(sql: SqlConnection, kind: ItemKind, index: WordIndex): Promise<void> {
  const entries = [...index.postingsByWord];
  for (let start = 0; start < entries.length; start += BATCH_SIZE) {
    const rows = entries.slice(start, start + BATCH_SIZE).map(([word, postings]) => ({
      kind,
      word,
      name_ids: JSON.stringify(postings.nameIds),
      context_ids: JSON.stringify(postings.contextIds),
    }));
    await upsertRows(sql, 'search_words', rows);
  }
}

function toPostings(row: WordRow): Postings {
  return { nameIds: JSON.parse(row.name_ids), contextIds: JSON.parse(row.context_ids) };
}

/** Replaces the whole index, because one new item changes the ids of the less popular ones. */
export async function rebuildSearchIndex(sql: SqlConnection): Promise<void> {
  await sql.execAsync(`
    DELETE FROM search_items;
    DELETE FROM search_words;
    ${INSERT_SEARCH_ITEMS}`);
  for (const kind of ITEM_KINDS) await saveWordIndex(sql, kind, await buildWordIndex(sql, kind));
}

/** The indexed words that start with one of `prefixes` or contain one of `substrings`. */
export async function listVocabulary(
  sql: SqlConnection,
  kind: ItemKind,
  { prefixes, substrings }: VocabularyFilter,
): Promise<string[]> {
  const rows = await sql.getAllAsync<{ word: string }>(
    `SELECT word FROM json_each(?2) CROSS JOIN search_words
     ON kind = ?1 AND word >= value AND word < value || char(0x10ffff)
     UNION
     SELECT word FROM json_each(?3) CROSS JOIN search_words INDEXED BY search_words_without_digits
     WHERE kind = ?1 AND word NOT GLOB '*[0-9]*' AND instr(word, value)`,
    [kind, JSON.stringify(prefixes), JSON.stringify(substrings)],
  );
  return rows.map(({ word }) => word);
}

/** The part of the index that covers `words`. */
export async function readWordIndex(
  sql: SqlConnection,
  kind: ItemKind,
  words: string[],
): Promise<WordIndex> {
  const [total] = await sql.getAllAsync<{ item_count: number | null }>(
    'SELECT max(id) + 1 AS item_count FROM search_items WHERE kind = ?',
    [kind],
  );
  const rows = await sql.getAllAsync<WordRow>(
    `SELECT word, name_ids, context_ids FROM search_words
     WHERE kind = ? AND word IN (SELECT value FROM json_each(?))`,
    [kind, JSON.stringify(words)],
  );
  return {
    itemCount: total?.item_count ?? 0,
    postingsByWord: new Map(rows.map((row) => [row.word, toPostings(row)])),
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
