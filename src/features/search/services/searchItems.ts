import type { SqlConnection } from '@/db/database';
import { findCatalogItem, type ItemOfKind, listCatalogItems } from '@/db/repositories/catalog';
import { addItemNames, listVocabulary, readWordIndex } from '@/db/repositories/searchIndex';
import type { ItemKind } from '@/domain/catalog/catalog';
import { type MatchOptions, matchTerms } from '@/domain/search/matchTerms';
import { getCorrectedQuery, rankMatches, rankNamedMatches } from '@/domain/search/ranking';
import { expandTerms, getVocabularyFilter } from '@/domain/search/spellings';

export interface SearchResult<Item> {
  /** The best matches, at most `MAX_RESULT_COUNT`. */
  items: Item[];
  matchCount: number;
  /** What the first item matches, if a term was corrected. */
  correctedQuery: string | null;
  /** True if `items` match only some of the terms. */
  isPartial: boolean;
}

const MAX_RESULT_COUNT = 100;
/** The number of matches whose names are read for the final order. */
const MAX_CANDIDATE_COUNT = 300;
const MATCH_OPTIONS: Record<ItemKind, MatchOptions> = {
  set: { contextRatio: 0.8, minPartialScore: 0.38 },
  // The context has the words of all its sets, most of which describe something else.
  minifig: { contextRatio: 0.4, minPartialScore: 0.38 },
};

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
  const matches = matchTerms(terms, await readWordIndex(sql, kind, words), MATCH_OPTIONS[kind]);

  const candidates = rankMatches(matches).slice(0, MAX_CANDIDATE_COUNT);
  const rankedMatches = rankNamedMatches(await addItemNames(sql, kind, candidates), queryTerms);
  const refIds = new Set([
    ...(await listExactNumbers(sql, kind, queryTerms)),
    ...rankedMatches.map(({ refId }) => refId),
  ]);
  const [bestMatch] = rankedMatches;
  return {
    items: await listCatalogItems(sql, kind, [...refIds].slice(0, MAX_RESULT_COUNT)),
    matchCount: Math.max(matches.length, refIds.size),
    correctedQuery: bestMatch ? getCorrectedQuery(bestMatch, terms) : null,
    isPartial: bestMatch?.hits.includes(undefined) ?? false,
  };
}
