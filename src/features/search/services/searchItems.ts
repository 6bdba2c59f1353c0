import type { SqlConnection } from '@/db/database';
import { type ItemOfKind, searchCatalog } from '@/db/repositories/catalog';
import { listSearchTexts, listSearchWords } from '@/db/repositories/searchWords';
import type { CatalogItem, ItemKind } from '@/domain/catalog/catalog';
import { getSearchTerms, removeStopWords } from '@/domain/search/searchText';
import { listCorrections } from '@/domain/search/spelling';

export interface SearchResult<Kind extends ItemKind> {
  items: ItemOfKind<Kind>[];
  /** What `items` match, if the terms as typed match nothing. */
  correctedQuery: string | null;
}

/** A number or a shorter word has too many close neighbours. */
const CORRECTABLE_TERM = /^[a-z]{4,}$/;
/** Each term costs one scan of the catalog. */
const MAX_CORRECTED_TERM_COUNT = 5;
const UNCORRECTED_PREFIX_LENGTH = 2;

async function listSpellings(sql: SqlConnection, kind: ItemKind, term: string): Promise<string[]> {
  if (!CORRECTABLE_TERM.test(term)) return [term];
  const words = await listSearchWords(sql, kind, term.slice(0, UNCORRECTED_PREFIX_LENGTH));
  return [term, ...listCorrections(term, words)];
}

/**
 * The likeliest spellings of `terms` that one item has together, or none. No term is judged alone,
 * because the catalog has misspellings of its own.
 */
async function correctTerms(
  sql: SqlConnection,
  kind: ItemKind,
  terms: string[],
): Promise<string[]> {
  if (terms.length > MAX_CORRECTED_TERM_COUNT) return [];
  const spellingLists: string[][] = [];
  for (const term of terms) spellingLists.push(await listSpellings(sql, kind, term));
  if (spellingLists.every((spellings) => spellings.length === 1)) return [];

  let texts = await listSearchTexts(sql, kind, spellingLists);
  const correctedTerms: string[] = [];
  for (const spellings of spellingLists) {
    const term = spellings.find((spelling) => texts.some((text) => text.includes(spelling)));
    if (!term) return [];
    correctedTerms.push(term);
    texts = texts.filter((text) => text.includes(term));
  }
  return correctedTerms;
}

function sortExactNamesFirst<Item extends CatalogItem>(items: Item[], terms: string[]): Item[] {
  const exactItems = items.filter((item) => getSearchTerms(item.name).join() === terms.join());
  return [...new Set([...exactItems, ...items])];
}

/** Searches for `queryTerms`, and again with their spelling corrected if nothing matches. */
export async function searchItems<Kind extends ItemKind>(
  sql: SqlConnection,
  kind: Kind,
  queryTerms: string[],
): Promise<SearchResult<Kind>> {
  const terms = removeStopWords(queryTerms);
  const items = await searchCatalog(sql, kind, terms);
  if (items.length > 0) {
    // A stop word can be part of a name, as in "LEGO House".
    const hasStopWords = terms.length < queryTerms.length;
    return {
      items: hasStopWords ? sortExactNamesFirst(items, queryTerms) : items,
      correctedQuery: null,
    };
  }

  const correctedTerms = await correctTerms(sql, kind, terms);
  return {
    items: await searchCatalog(sql, kind, correctedTerms),
    correctedQuery: correctedTerms.join(' ') || null,
  };
}
