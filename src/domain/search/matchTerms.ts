import type { ExpandedTerm, Spelling, SpellingKind } from './spellings';
import type { Postings, WordIndex } from './wordIndex';

export interface Match {
  id: number;
  /** From 0 to 1, which is every term as a whole word of the name. */
  score: number;
  /** One per term; undefined if the item lacks the term. */
  hits: (Hit | undefined)[];
}

/** How one item matches one term. */
export interface Hit {
  spelling: Spelling;
  quality: number;
}

export interface MatchOptions {
  /** The quality of a hit in the context, relative to one in the name. */
  contextRatio: number;
  /** The lowest score of an item that lacks a term. */
  minPartialScore: number;
}

const QUALITIES: Record<SpellingKind, number> = {
  exact: 1,
  variant: 0.95,
  prefix: 0.6,
  infix: 0.5,
  correction: 0.5,
};

function intersectIds(first: number[], second: number[]): number[] {
  const secondIds = new Set(second);
  return first.filter((id) => secondIds.has(id));
}

/** The best hit of each item that matches one of `spellings`, by item id. */
function findHits(
  spellings: Spelling[],
  { postingsByWord }: WordIndex,
  contextRatio: number,
): Map<number, Hit> {
  const hitsById = new Map<number, Hit>();

  function addHits(field: keyof Postings, hit: Hit): void {
    const idLists = hit.spelling.words.map((word) => postingsByWord.get(word)?.[field] ?? []);
    for (const id of idLists.reduce(intersectIds)) {
      if (hit.quality > (hitsById.get(id)?.quality ?? 0)) hitsById.set(id, hit);
    }
  }

  for (const spelling of spellings) {
    const quality = QUALITIES[spelling.kind];
    addHits('nameIds', { spelling, quality });
    addHits('contextIds', { spelling, quality: quality * contextRatio });
  }
  return hitsById;
}

/** Inverse document frequencies that sum to 1. A term without hits has the highest weight. */
function getTermWeights(hitCounts: number[], itemCount: number): number[] {
  const weights = hitCounts.map((hitCount) => Math.log(1 + itemCount / (hitCount + 0.5)));
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => weight / totalWeight);
}

function isAsTyped(hit: Hit | undefined): boolean {
  return hit !== undefined && hit.spelling.kind !== 'correction';
}

/**
 * The first of these groups that is not empty, unordered: the items with every term as typed, those
 * with every term after correction, and those whose other terms reach `minPartialScore`.
 */
export function matchTerms(
  terms: ExpandedTerm[],
  index: WordIndex,
  { contextRatio, minPartialScore }: MatchOptions,
): Match[] {
  const hitMaps = terms.map(({ spellings }) => findHits(spellings, index, contextRatio));
  const hitCounts = hitMaps.map((hitsById) => hitsById.size);
  const weights = getTermWeights(hitCounts, index.itemCount);

  function toMatch(id: number): Match {
    const hits = hitMaps.map((hitsById) => hitsById.get(id));
    const score = weights.reduce(
      (sum, weight, termIndex) => sum + weight * (hits[termIndex]?.quality ?? 0),
      0,
    );
    return { id, score, hits };
  }

  const rarestTermHits = hitMaps[hitCounts.indexOf(Math.min(...hitCounts))];
  const fullMatches = Array.from(rarestTermHits?.keys() ?? [], toMatch).filter(({ hits }) =>
    hits.every(Boolean),
  );
  const typedMatches = fullMatches.filter(({ hits }) => hits.every(isAsTyped));
  if (typedMatches.length > 0) return typedMatches;
  if (fullMatches.length > 0) return fullMatches;

  const ids = new Set(hitMaps.flatMap((hitsById) => [...hitsById.keys()]));
  return Array.from(ids, toMatch).filter(({ score }) => score >= minPartialScore);
}
