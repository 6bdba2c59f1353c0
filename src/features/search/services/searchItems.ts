import type { SqlConnection } from '@/db/database';
import { findCatalogItem, type ItemOfKind, listCatalogItems } from '@/db/repositories/catalog';
import { addItemNames, listVocabulary, readWordIndex } from '@/db/repositories/searchIndex';
import type { ItemKind } from '@/domain/catalog/catalog';
import { matchTerms } from '@/domain/search/matchTerms';
import { listMatchedWords, rankMatches, rankNamedMatches } from '@/domain/search/ranking';
import { expandTerms, getVocabularyFilter } from '@/domain/search/spellings';

export interface SearchResult<Item> {
  /** The best matches, at most `MAX_RESULT_COUNT`. */
  items: Item[];
  matchCount: number;
  /** What the first item matches, if a term was corrected or dropped. */
  correctedQuery: string | null;
}

const MAX_RESULT_COUNT = 100;
/** The number of matches whose names are read for the final order. */
const MAX_CANDIDATE_COUNT = 300;
const MIN_PARTIAL_SCORE = 0.38;

/** The item whose `refId` is the whole query. Promotional numbers such as `DRAGON` do not count. */
async function listExactNumbers(
  sql: SqlConnection,
  kind: ItemKind,
  queryTerms: string[],
): Promise<string[]> {
  const number = queryTerms.join('-');
  const item = /^\d|^fig-/.test(number) ? await findCatalogItem(sql, kind, number) : null;
  return item && !item.isWithdrawn ? [item.refId] : [];
}

export async function searchItems<Kind extends ItemKind>(
  sql: SqlConnection,
  kind: Kind,
  queryTerms: string[],
): Promise<SearchResult<ItemOfKind<Kind>>> {
  const vocabulary = await listVocabulary(sql, kind, getVocabularyFilter(queryTerms));
  const terms = expandTerms(queryTerms, vocabulary);
  const words = terms.flatMap(({ spellings }) => spellings.flatMap((spelling) => spelling.words));
  const matches = matchTerms(terms, await readWordIndex(sql, kind, words), MIN_PARTIAL_SCORE);

  const candidates = rankMatches(matches).slice(0, MAX_CANDIDATE_COUNT);
  const rankedMatches = rankNamedMatches(await addItemNames(sql, kind, candidates), queryTerms);
  const refIds = new Set([
    ...(await listExactNumbers(sql, kind, queryTerms)),
    ...rankedMatches.map(({ refId }) => refId),
  ]);
  const typedQuery = terms.map(({ text }) => text).join(' ');
  const [bestMatch] = rankedMatches;
  const matchedQuery = bestMatch ? listMatchedWords(bestMatch, terms).join(' ') : null;
  return {
    items: await listCatalogItems(sql, kind, [...refIds].slice(0, MAX_RESULT_COUNT)),
    matchCount: Math.max(matches.length, refIds.size),
    correctedQuery: matchedQuery === typedQuery ? null : matchedQuery,
  };
}
