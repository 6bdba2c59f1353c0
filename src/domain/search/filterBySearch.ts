import { matchTerms } from './matchTerms';
import { expandTerms } from './spellings';
import { addIndexItem, createWordIndex } from './wordIndex';

/** Stricter than the catalog's, because a filtered list does not put its best matches first. */
const MATCH_OPTIONS = { contextRatio: 1, minPartialScore: 0.6 };

/** The `items` that match `terms`, in their given order. `getText` returns folded words. */
export function filterBySearch<Item>(
  items: Item[],
  terms: string[],
  getText: (item: Item) => string,
): Item[] {
  if (terms.length === 0) return items;
  const index = createWordIndex();
  for (const item of items) addIndexItem(index, getText(item));
  const expandedTerms = expandTerms(terms, [...index.postingsByWord.keys()]);
  const matches = matchTerms(expandedTerms, index, MATCH_OPTIONS);
  const matchedIds = new Set(matches.map(({ id }) => id));
  return items.filter((_, id) => matchedIds.has(id));
}
