import type { BoxText } from '@/domain/boxText';
import type { CatalogSet } from '@/domain/catalog';

import type { SqlConnection } from '../database';
import { listCatalogItems } from './catalog';

/** Bounds the cost of a photo that is full of small print. */
const MAX_SEARCH_WORD_COUNT = 24;
const MAX_WORD_CANDIDATE_COUNT = 60;

/** Includes variants: `620-3` sorts between `620` and `620.`, so the primary key finds it. */
async function listSetNumbersByNumber(sql: SqlConnection, numbers: string[]): Promise<string[]> {
  const rows = await sql.getAllAsync<{ ref_id: string }>(
    `SELECT ref_id FROM json_each(?) AS numbers CROSS JOIN catalog_items
     ON kind = 'set' AND ref_id >= numbers.value AND ref_id < numbers.value || '.'`,
    [JSON.stringify(numbers)],
  );
  return rows.map((row) => row.ref_id);
}

/** The sets whose name and theme contain the most characters of `words`. */
async function listSetNumbersByWords(sql: SqlConnection, words: string[]): Promise<string[]> {
  if (words.length === 0) return [];
  const wordScores = words.map(
    (_, index) => `iif(instr(search_text, ?${index + 1}), length(?${index + 1}), 0)`,
  );
  const rows = await sql.getAllAsync<{ ref_id: string }>(
    `SELECT ref_id FROM catalog_items NOT INDEXED WHERE kind = 'set' AND search_rank >= 0
     ORDER BY ${wordScores.join(' + ')} DESC, length(search_text)
     LIMIT ${MAX_WORD_CANDIDATE_COUNT}`,
    words.map((word) => ` ${word}`),
  );
  return rows.map((row) => row.ref_id);
}

/** The few dozen sets that are worth scoring against `text`. */
export async function listBoxCandidates(sql: SqlConnection, text: BoxText): Promise<CatalogSet[]> {
  const setNumbers = new Set([
    ...(await listSetNumbersByNumber(sql, text.numbers)),
    ...(await listSetNumbersByWords(sql, text.words.slice(0, MAX_SEARCH_WORD_COUNT))),
  ]);
  const sets = await listCatalogItems(sql, 'set', [...setNumbers]);
  return sets.filter((set) => !set.isWithdrawn);
}
