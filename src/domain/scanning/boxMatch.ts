import { type BoxText, listKeywords, replaceLookalikeLetters } from './boxText';
import type { CatalogSet } from '../catalog/catalog';

/** How well one set agrees with a photo's text. */
export interface BoxCandidate {
  set: CatalogSet;
  points: Record<'number' | 'name' | 'theme' | 'pieces', number>;
  score: number;
  matchedNameWordCount: number;
  /** Whether the rest of the text supports the printed number, and does not contradict it. */
  isNumberConfirmed: boolean;
}

interface BoxMatch {
  /** Best first; empty if nothing agrees with the text. */
  sets: CatalogSet[];
  /** Whether the first set can be shown without offering the others. */
  isCertain: boolean;
}

interface ShelfMatch {
  sets: CatalogSet[];
  /** Sets whose long number is printed but not confirmed. */
  uncertainSets: CatalogSet[];
}

/** A short number is more often something else, such as a piece count or a postcode. */
const NUMBER_POINTS = { long: 6, short: 4, year: 1 };
const NAME_POINTS = { severalWords: 4, oneWord: 3 };
const PIECE_POINTS = { exact: 4, close: 2 };
const THEME_POINTS = 1;
const MIN_LONG_NUMBER_LENGTH = 5;
const YEAR_PATTERN = /^(19[5-9]|20[0-4])\d$/;
/** A catalog's inventory often differs from the printed count by a few pieces. */
const PIECE_COUNT_TOLERANCE = 0.02;
const MIN_CHOICE_SCORE = 3;
const MIN_CERTAIN_SCORE = 5;
const MIN_CERTAIN_MARGIN = 2;
/** Counts the logo, the name and the theme. "City" or "Castle" alone is on other brands' boxes too. */
const MIN_SUPPORTING_WORD_COUNT = 2;
const MAX_CHOICE_COUNT = 5;

/** The number printed on the box, which variants share: `620` for `620-3`. */
export function getPrintedNumber(setNumber: string): string {
  return setNumber.replace(/-\d+$/, '');
}

function scoreNumber(set: CatalogSet, { numbers }: BoxText): number {
  const printedNumber = getPrintedNumber(set.refId).toLowerCase();
  if (!numbers.includes(printedNumber)) return 0;
  if (YEAR_PATTERN.test(printedNumber)) return NUMBER_POINTS.year;
  return printedNumber.length >= MIN_LONG_NUMBER_LENGTH ? NUMBER_POINTS.long : NUMBER_POINTS.short;
}

function isClosePieceCount(count: number, pieces: number): boolean {
  return Math.abs(count - pieces) <= pieces * PIECE_COUNT_TOLERANCE;
}

function scorePieces({ pieces, refId }: CatalogSet, { pieceCounts, numbers }: BoxText): number {
  if (pieceCounts.includes(pieces)) return PIECE_POINTS.exact;
  const isClose = pieceCounts.some((count) => isClosePieceCount(count, pieces));
  const isUnlabelled = String(pieces) !== refId && numbers.includes(String(pieces));
  return isClose || isUnlabelled ? PIECE_POINTS.close : 0;
}

/** In a tie, the name that explains more of the text comes first, and then the newer set. */
function compareCandidates(left: BoxCandidate, right: BoxCandidate): number {
  return (
    right.score - left.score ||
    right.matchedNameWordCount - left.matchedNameWordCount ||
    right.set.year - left.set.year
  );
}

/** Whether `text` has a word or a piece count that belongs to none of the sets it numbers. */
function findUnexplainedText(
  text: BoxText,
  sets: CatalogSet[],
): { hasWords: boolean; hasPieceCount: boolean } {
  const numberedSets = sets.filter((set) => scoreNumber(set, text) > 0);
  const knownWords = new Set(
    numberedSets.flatMap(({ name, theme }) => listKeywords(`${name} ${theme}`)),
  );
  return {
    hasWords: text.words.some((word) => !/\d/.test(word) && !knownWords.has(word)),
    hasPieceCount: text.pieceCounts.some(
      (count) => !numberedSets.some(({ pieces }) => isClosePieceCount(count, pieces)),
    ),
  };
}

/** Scores each of `sets` against `text`, best first. */
export function rankBoxCandidates(text: BoxText, sets: CatalogSet[]): BoxCandidate[] {
  const printedWords = new Set(text.words.map(replaceLookalikeLetters));
  const unexplained = findUnexplainedText(text, sets);

  function countPrintedWords(words: string[]): number {
    return words.filter((word) => printedWords.has(replaceLookalikeLetters(word))).length;
  }

  function getPrintedRatio(words: string[]): number {
    return words.length === 0 ? 0 : countPrintedWords(words) / words.length;
  }

  function scoreSet(set: CatalogSet): BoxCandidate {
    const themeWords = listKeywords(set.theme);
    // Every box of a theme has its logo, so those words say nothing about the name.
    const nameWords = listKeywords(set.name).filter((word) => !themeWords.includes(word));
    const namePoints = nameWords.length > 1 ? NAME_POINTS.severalWords : NAME_POINTS.oneWord;
    const points = {
      number: scoreNumber(set, text),
      name: getPrintedRatio(nameWords) * namePoints,
      theme: getPrintedRatio(themeWords) * THEME_POINTS,
      pieces: scorePieces(set, text),
    };
    const score = points.number + points.name + points.theme + points.pieces;
    const matchedNameWordCount = countPrintedWords(nameWords);
    const matchedWordCount =
      matchedNameWordCount + countPrintedWords(themeWords) + (text.hasLegoLogo ? 1 : 0);
    const isSupported = matchedWordCount >= MIN_SUPPORTING_WORD_COUNT || !unexplained.hasWords;
    const isNumberConfirmed =
      points.name === namePoints ||
      points.pieces > 0 ||
      (isSupported && !unexplained.hasPieceCount);
    return { set, points, score, matchedNameWordCount, isNumberConfirmed };
  }

  return sets
    .map(scoreSet)
    .filter(({ points, score }) => points.number + points.name > 0 && score >= MIN_CHOICE_SCORE)
    .sort(compareCandidates);
}

/** Whether the number, the name and the piece count all agree. */
export function isFullMatch({ points }: BoxCandidate): boolean {
  return (
    points.number >= NUMBER_POINTS.short && points.name >= NAME_POINTS.oneWord && points.pieces > 0
  );
}

/** Many sets share a name, so a match without the number needs the exact piece count too. */
function hasSufficientEvidence({ points, score, isNumberConfirmed }: BoxCandidate): boolean {
  const hasNameAndPieces =
    points.name >= NAME_POINTS.oneWord && points.pieces === PIECE_POINTS.exact;
  const hasNumber = points.number >= NUMBER_POINTS.short && isNumberConfirmed;
  return hasNameAndPieces || (hasNumber && score >= MIN_CERTAIN_SCORE);
}

/** Interprets ranked `candidates` as a photo of one box. */
export function selectBoxMatch(candidates: BoxCandidate[]): BoxMatch {
  const [first, second] = candidates;
  const isCertain =
    first !== undefined &&
    hasSufficientEvidence(first) &&
    first.score - (second?.score ?? 0) >= MIN_CERTAIN_MARGIN;
  return { sets: candidates.slice(0, MAX_CHOICE_COUNT).map(({ set }) => set), isCertain };
}

/**
 * Interprets ranked `candidates` as a photo of several boxes. Words from different boxes can spell
 * the name of an absent set, so each set needs its own number, and a number counts only once.
 */
export function selectShelfSets(candidates: BoxCandidate[]): ShelfMatch {
  const usedNumbers = new Set<string>();
  const sets: CatalogSet[] = [];
  for (const { set, points } of candidates.filter(hasSufficientEvidence)) {
    const printedNumber = getPrintedNumber(set.refId);
    if (points.number === 0 || usedNumbers.has(printedNumber)) continue;
    usedNumbers.add(printedNumber).add(String(set.pieces));
    sets.push(set);
  }
  const uncertainSets = candidates
    .filter(({ points }) => points.number === NUMBER_POINTS.long)
    .map(({ set }) => set)
    .filter((set) => !usedNumbers.has(getPrintedNumber(set.refId)));
  return { sets, uncertainSets };
}
