import type { Hit, Match } from './matchTerms';
import { splitWords } from './searchText';
import type { ExpandedTerm } from './spellings';

const POPULARITY_WEIGHT = 0.1;
/** The items with an id below this are about equally popular. */
const POPULAR_ITEM_COUNT = 100;
const NAME_COVERAGE_WEIGHT = 0.3;
/** The end of `Darth Vader, Chrome Black` or `WALL•E [Original Version]`. */
const VARIANT_DETAILS = /(,| [([]).*/;

/** A catalog item's id is its rank by popularity, from 0. */
function getPriorScore({ id, score }: Match): number {
  return score - POPULARITY_WEIGHT * Math.log(1 + id / POPULAR_ITEM_COUNT);
}

/** The share of the characters of `name` that `words` account for, each word once. */
function getNameCoverage(name: string, words: string[]): number {
  const characters = splitWords(name).join('');
  const remainder = words.reduce((text, word) => text.replace(word, ''), characters);
  return 1 - remainder.length / Math.max(characters.length, 1);
}

function listCorrectedWords(hit: Hit | undefined): string[] {
  return hit?.spelling.kind === 'correction' ? hit.spelling.words : [];
}

function sortByScore<Item>(items: Item[], getScore: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, score: getScore(item) }))
    .sort((first, second) => second.score - first.score)
    .map(({ item }) => item);
}

/** The query with the corrections of `match`; null if it has none. */
export function getCorrectedQuery({ hits }: Match, terms: ExpandedTerm[]): string | null {
  const corrections = hits.map((hit) => listCorrectedWords(hit).join(' '));
  if (!corrections.some(Boolean)) return null;
  return terms.map(({ text }, index) => corrections[index] || text).join(' ');
}

/** Sorts by score and popularity, best first. It needs no data beyond the index. */
export function rankMatches(matches: Match[]): Match[] {
  return sortByScore(matches, getPriorScore);
}

/** Like `rankMatches`, but also prefers a name that has little besides `queryTerms`. */
export function rankNamedMatches<NamedMatch extends Match & { name: string }>(
  matches: NamedMatch[],
  queryTerms: string[],
): NamedMatch[] {
  return sortByScore(matches, (match) => {
    const words = [...match.hits.flatMap(listCorrectedWords), ...queryTerms];
    const baseName = match.name.replace(VARIANT_DETAILS, '');
    const coverage = (getNameCoverage(match.name, words) + getNameCoverage(baseName, words)) / 2;
    return getPriorScore(match) + NAME_COVERAGE_WEIGHT * coverage ** 2;
  });
}
