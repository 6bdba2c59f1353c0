import { foldText, splitWords } from '../search/searchText';

/** The text of a box photo, by the role that each token can have. */
export interface BoxText {
  /** Possible set numbers. An unlabelled piece count or a year is among them. */
  numbers: string[];
  /** Numbers followed by "pcs" or one of its translations. */
  pieceCounts: number[];
  words: string[];
  hasLegoLogo: boolean;
}

/** Excludes ages, such as `16+` and `7-12`. */
const MIN_SET_NUMBER_LENGTH = 3;
const PRICE_PATTERN = /[$£€₪]\s?\d[\d.,]*|\d[\d.,]*[.,]\d{2}(?!\d)/g;
const GROUPED_NUMBER_PATTERN = /\b(\d{1,2})[.,](\d{3})(?!\d)/g;
const PIECE_COUNT_PATTERN =
  /\b([\doil]+)\s*(?:pcs|pzs|pces|pieces|piezas|pecas|pezzi|teile|stuck)\b/g;
const NUMBER_PATTERN = /^[\doil]+$/;
/** At the start of a line, which excludes "compatible with LEGO". */
const LOGO_PATTERN = /^leg[o0]\b/;
const STOP_WORDS = new Set(['lego', 'the', 'and', 'of', 'with', 'set', 'ages', 'pcs', 'pzs']);

/** Text recognition confuses O with 0, and I and l with 1. */
export function replaceLookalikeLetters(token: string): string {
  return token.replace(/o/g, '0').replace(/[il]/g, '1');
}

/** The distinct words of `text` that can tell one set from another. */
export function listKeywords(text: string): string[] {
  const words = splitWords(text).filter((word) => word.length > 1 && !STOP_WORDS.has(word));
  return [...new Set(words)];
}

export function parseBoxText(lines: string[]): BoxText {
  const cleanLines = lines.map((line) =>
    foldText(line).replace(PRICE_PATTERN, ' ').replace(GROUPED_NUMBER_PATTERN, '$1$2'),
  );
  const pieceCounts = cleanLines
    .flatMap((line) => [...line.matchAll(PIECE_COUNT_PATTERN)])
    .map(([, countText = '']) => Number(replaceLookalikeLetters(countText)));
  const words = listKeywords(
    cleanLines.map((line) => line.replace(PIECE_COUNT_PATTERN, ' ')).join(' '),
  );
  const numbers = words
    .filter((word) => word.length >= MIN_SET_NUMBER_LENGTH && /\d/.test(word))
    .map((word) => (NUMBER_PATTERN.test(word) ? replaceLookalikeLetters(word) : word));
  const hasLegoLogo = cleanLines.some((line) => LOGO_PATTERN.test(line));
  return { numbers, pieceCounts, words, hasLegoLogo };
}
