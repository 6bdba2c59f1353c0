import type { SqlConnection } from '@/db/database';
import { type ItemOfKind, searchCatalog } from '@/db/repositories/catalog';
import { hasSearchMatch, listSearchWords } from '@/db/repositories/searchWords';
import type { ItemKind } from '@/domain/catalog';
import { removeStopWords } from '@/domain/searchText';
import { listCorrections } from '@/domain/spelling';

export interface SearchResult<Kind extends ItemKind> {
  items: ItemOfKind<Kind>[];
  /** What `items` match, if the terms as typed match nothing. */
  correctedQuery: string | null;
}

/** A number or a shorter word has too many close neighbours. */
const CORRECTABLE_TERM = /^[a-z]{4,}$/;

async function correctTerm(sql: SqlConnection, kind: ItemKind, term: string): Promise<string> {
  if (!CORRECTABLE_TERM.test(term) || (await hasSearchMatch(sql, kind, term))) return term;
  const words = await listSearchWords(sql, kind, term.charAt(0));
  for (const correction of listCorrections(term, words)) {
    if (await hasSearchMatch(sql, kind, correction)) return correction;
  }
  return term;
}

/** Searches for `queryTerms`, and again with their spelling corrected if nothing matches. */
export async function searchItems<Kind extends ItemKind>(
  sql: SqlConnection,
  kind: Kind,
  queryTerms: string[],
): Promise<SearchResult<Kind>> {
  const terms = removeStopWords(queryTerms);
  const typedResult = { items: await searchCatalog(sql, kind, terms), correctedQuery: null };
  if (typedResult.items.length > 0) return typedResult;

  const correctedTerms: string[] = [];
  for (const term of terms) correctedTerms.push(await correctTerm(sql, kind, term));
  const correctedQuery = correctedTerms.join(' ');
  if (correctedQuery === terms.join(' ')) return typedResult;

  const items = await searchCatalog(sql, kind, correctedTerms);
  return items.length > 0 ? { items, correctedQuery } : typedResult;
}
