import { matchTerms, type Postings, type WordIndex } from './matchTerms';
import { expandTerms } from './spellings';

/** Stricter than the catalog's, because a filtered list does not put its best matches first. */
const MATCH_OPTIONS = { contextRatio: 1, minPartialScore: 0.6 };

/** An item's id is its index in `searchTexts`. */
function buildWordIndex(searchTexts: string[]): WordIndex {
  const postingsByWord = new Map<string, Postings>();
  searchTexts.forEach((searchText, id) => {
    for (const word of searchText.split(' ')) {
      const postings = postingsByWord.get(word);
      if (postings) postings.nameIds.push(id);
      else postingsByWord.set(word, { nameIds: [id], contextIds: [] });
    }
  });
  return { itemCount: searchTexts.length, postingsByWord };
}

/** The `items` that match `terms`, in their given order. `getText` returns folded words. */
export function filterBySearch<Item>(
  items: Item[],
  terms: string[],
  getText: (item: Item) => string,
): Item[] {
  if (terms.length === 0) return items;
  const index = buildWordIndex(items.map(getText));
  const expandedTerms = expandTerms(terms, [...index.postingsByWord.keys()]);
  const matches = matchTerms(expandedTerms, index, MATCH_OPTIONS);
  const matchedIds = new Set(matches.map(({ id }) => id));
  return items.filter((_, id) => matchedIds.has(id));
}
