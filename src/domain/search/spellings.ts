import { listAliasPhrases } from './aliases';
import { isWithinEdits } from './editDistance';
import { CODE_MARKER, removeStopWords } from './searchText';

/** A `variant` is a singular, an alias, or the term with one space more or less. */
export type SpellingKind = 'exact' | 'variant' | 'prefix' | 'infix' | 'correction';

/** One reading of a term. An item matches it if the item has all of `words`. */
export interface Spelling {
  kind: SpellingKind;
  words: string[];
}

export interface ExpandedTerm {
  text: string;
  spellings: Spelling[];
}

/** A number or a shorter word is inside, or one edit away from, too many other words. */
const LONG_WORD = /^[a-z]{4,}$/;
const DIGIT = /\d/;
const MAX_SHORT_TERM_LENGTH = 2;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MIN_HEAD_LENGTH = 2;
const MIN_TAIL_LENGTH = 3;

/** Each division of `term` into two words that may have been typed without their space. */
function listSplits(term: string): { head: string; tail: string }[] {
  if (!LONG_WORD.test(term)) return [];
  return [...term]
    .map((_, index) => ({ head: term.slice(0, index), tail: term.slice(index) }))
    .filter(({ head, tail }) => head.length >= MIN_HEAD_LENGTH && tail.length >= MIN_TAIL_LENGTH);
}

function listSplitSpellings(term: string, vocabulary: string[]): Spelling[] {
  return listSplits(term)
    .filter(({ head }) => vocabulary.includes(head))
    .flatMap(({ head, tail }) =>
      vocabulary
        .filter((word) => word.startsWith(tail))
        .map((word) => ({ kind: word === tail ? 'variant' : 'correction', words: [head, word] })),
    );
}

function listSingulars(term: string): string[] {
  if (!LONG_WORD.test(term)) return [];
  const singulars = [term.replace(/s$/, ''), term.replace(/es$/, ''), term.replace(/ies$/, 'y')];
  return singulars.filter((singular) => singular !== term);
}

/** The words of `vocabulary` that contain `term`, or that it may be a misspelling of. */
function listWordSpellings(term: string, vocabulary: string[]): Spelling[] {
  const isLongWord = LONG_WORD.test(term);
  const hasDigit = DIGIT.test(term);
  const maxEditCount = term.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  const spellings: Spelling[] = [];
  for (const word of vocabulary) {
    const offset = word.indexOf(term);
    if (offset === 0) {
      // Letters alone do not start an id: `car` is not a prefix of `car001`.
      if (!hasDigit && DIGIT.test(word)) continue;
      spellings.push({ kind: word === term ? 'exact' : 'prefix', words: [word] });
    } else if (isLongWord && offset > 0) {
      spellings.push({ kind: 'infix', words: [word] });
    } else if (isLongWord && word[0] === term[0] && isWithinEdits(term, word, maxEditCount)) {
      spellings.push({ kind: 'correction', words: [word] });
    }
  }
  return spellings;
}

function listSpellings(
  term: string,
  index: number,
  terms: string[],
  vocabulary: string[],
): Spelling[] {
  const previousTerm = terms[index - 1];
  const nextTerm = terms[index + 1];
  const phrases = [...listSingulars(term), ...listAliasPhrases(term, terms)];
  if (previousTerm) phrases.push(previousTerm + term);
  if (nextTerm) phrases.push(term + nextTerm);
  const variants = phrases.map((phrase): Spelling => ({
    kind: 'variant',
    words: phrase.split(' '),
  }));

  const isShort = term.length <= MAX_SHORT_TERM_LENGTH;
  // One "at" in a name does not match both terms of `at-at`.
  if (isShort && term === previousTerm) return variants;
  // A short term is a prefix only while it is being typed.
  if (isShort && nextTerm) return [...variants, { kind: 'exact', words: [term] }];
  return [
    ...variants,
    { kind: 'exact', words: [CODE_MARKER + term] },
    ...listWordSpellings(term, vocabulary),
    ...listSplitSpellings(term, vocabulary),
  ];
}

/** Drops the stop words of `queryTerms`, and lists the spellings of each other term. */
export function expandTerms(queryTerms: string[], vocabulary: string[]): ExpandedTerm[] {
  return removeStopWords(queryTerms).map((text, index, terms) => ({
    text,
    spellings: listSpellings(text, index, terms, vocabulary),
  }));
}

export interface VocabularyFilter {
  prefixes: string[];
  substrings: string[];
}

/** `expandTerms` uses only the vocabulary words that have one of these prefixes or substrings. */
export function getVocabularyFilter(queryTerms: string[]): VocabularyFilter {
  const terms = removeStopWords(queryTerms);
  const longWords = terms.filter((term) => LONG_WORD.test(term));
  const initials = longWords.map((term) => term.charAt(0));
  const tails = longWords.flatMap(listSplits).map(({ tail }) => tail);
  return { prefixes: [...new Set([...terms, ...initials, ...tails])], substrings: longWords };
}
