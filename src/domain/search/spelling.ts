const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MIN_SPLIT_WORD_LENGTH = 3;

/** An edit inserts, deletes or replaces one letter, or swaps two adjacent ones. */
function isWithinEdits(first: string, second: string, editCount: number): boolean {
  if (first === second) return true;
  if (editCount === 0 || Math.abs(first.length - second.length) > editCount) return false;
  if (first[0] === second[0]) return isWithinEdits(first.slice(1), second.slice(1), editCount);

  const isSwapped = first[0] === second[1] && first[1] === second[0];
  return (
    isWithinEdits(first, second.slice(1), editCount - 1) ||
    isWithinEdits(first.slice(1), second, editCount - 1) ||
    isWithinEdits(first.slice(1), second.slice(1), editCount - 1) ||
    (isSwapped && isWithinEdits(first.slice(2), second.slice(2), editCount - 1))
  );
}

/** What a misspelled `term` may mean, likeliest first: one of `words`, or one and the remainder. */
export function listCorrections(term: string, words: string[]): string[] {
  const listWithinEdits = (editCount: number): string[] =>
    words.filter((word) => isWithinEdits(term, word, editCount));
  const splits = words
    .filter((word) => Math.min(word.length, term.length - word.length) >= MIN_SPLIT_WORD_LENGTH)
    .filter((word) => term.startsWith(word))
    .map((word) => `${word} ${term.slice(word.length)}`);
  const distantWords = term.length >= MIN_LENGTH_FOR_TWO_EDITS ? listWithinEdits(2) : [];
  return [...new Set([...listWithinEdits(1), ...splits, ...distantWords])];
}
