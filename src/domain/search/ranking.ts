import type { Match } from './matchTerms';
import { splitWords } from './searchText';
import type { ExpandedTerm } from './spellings';

const POPULARITY_WEIGHT = 0.1;
/** The items with an id below this are about equally popular. */
const POPULAR_ITEM_COUNT = 100;
const NAME_COVERAGE_WEIGHT = 0.3;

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

function sortByScore<Item>(items: Item[], getScore: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, score: getScore(item) }))
    .sort((first, second) => second.score - first.score)
    .map(({ item }) => item);
}

/** The terms that `match` has, with their corrections applied. */
export function listMatchedWords({ hits }: Match, terms: ExpandedTerm[]): string[] {
  return terms.flatMap(({ text }, index) => {
    const spelling = hits[index]?.spelling;
    if (!spelling) return [];
    return spelling.kind === 'correction' ? spelling.words : [text];
  });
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
    const corrections = match.hits.flatMap((hit) =>
      hit?.spelling.kind === 'correction' ? hit.spelling.words : [],
    );
    const coverage = getNameCoverage(match.name, [...corrections, ...queryTerms]);
    return getPriorScore(match) + NAME_COVERAGE_WEIGHT * coverage ** 2;
  });
}
