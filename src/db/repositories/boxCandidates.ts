import type { CatalogSet } from '@/domain/catalog/catalog';

import type { SqlConnection } from '../database';
import { listCatalogItems } from './catalog';

/** Bounds the query's cost for a photo with much recognised text. */
const MAX_SEARCH_WORD_COUNT = 24;
const MAX_WORD_CANDIDATE_COUNT = 60;

async function listCurrentSets(
  sql: SqlConnection,
  rows: { ref_id: string }[],
): Promise<CatalogSet[]> {
  const setNumbers = [...new Set(rows.map((row) => row.ref_id))];
  const sets = await listCatalogItems(sql, 'set', setNumbers);
  return sets.filter((set) => !set.isWithdrawn);
}

/** Includes variants: `620-3` sorts between `620` and `620.`, so the primary key finds it. */
export async function listSetsByNumbers(
  sql: SqlConnection,
  numbers: string[],
): Promise<CatalogSet[]> {
  const rows = await sql.getAllAsync<{ ref_id: string }>(
    `SELECT ref_id FROM json_each(?) AS numbers CROSS JOIN catalog_items
     ON kind = 'set' AND ref_id >= numbers.value AND ref_id < numbers.value || '.'`,
    [JSON.stringify(numbers)],
  );
  return listCurrentSets(sql, rows);
}

/** The sets whose name and theme contain the most characters of `words`. Scans the catalog. */
export async function listSetsByWords(sql: SqlConnection, words: string[]): Promise<CatalogSet[]> {
  if (words.length === 0) return [];
  const prefixes = words.slice(0, MAX_SEARCH_WORD_COUNT).map((word) => ` ${word}`);
  const wordScores = prefixes.map(
    (_, index) => `iif(instr(search_text, ?${index + 1}), length(?${index + 1}), 0)`,
  );
  const rows = await sql.getAllAsync<{ ref_id: string }>(
    `SELECT ref_id FROM catalog_items WHERE kind = 'set' AND search_rank >= 0
     ORDER BY ${wordScores.join(' + ')} DESC, length(search_text)
     LIMIT ${MAX_WORD_CANDIDATE_COUNT}`,
    prefixes,
  );
  return listCurrentSets(sql, rows);
}
