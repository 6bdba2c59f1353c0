import { normalizeSetNumber } from '../catalog/catalog';

const NON_ASCII_OR_APOSTROPHE = /[^ -&(-~]/;
const PUNCTUATION = /[!-/:-@[-`{-~–—™®“”]/g;
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;
const HYPHENATED_WORD = /\b[a-z]\w*(?:-[a-z0-9]*[a-z]\w*)+/g;
const STOP_WORDS = ['lego', 'set'];

/** What collectors type for a phrase of the catalog. */
const ALIASES = [
  { alias: 'ucs', phrase: 'ultimate collector' },
  { alias: 'lotr', phrase: 'lord of the rings' },
  { alias: 'cmf', phrase: 'collectible minifigures' },
  { alias: 'ironman', phrase: 'iron man' },
  { alias: 'slave 1', phrase: 'slave i' },
];

/** Lower case, without accents or apostrophes. */
export function foldText(text: string): string {
  // Hermes calls the operating system to normalise, which most names do not need.
  if (!NON_ASCII_OR_APOSTROPHE.test(text)) return text.toLowerCase();
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Leaves one space between words. */
function separateWords(foldedText: string): string {
  return foldedText.replace(PUNCTUATION, ' ').replace(IRREGULAR_WHITESPACE, ' ').trim();
}

/** The words of `query`. An item matches if its search text contains every one. */
export function getSearchTerms(query: string): string[] {
  const words = separateWords(foldText(query.split(/\s+/).map(normalizeSetNumber).join(' ')));
  return words === '' ? [] : words.split(' ');
}

/** The words of `fields`, each between two spaces. `X-wing` is found by `x wing` and by `xwing`. */
export function getSearchText(fields: (string | null)[]): string {
  const foldedText = foldText(fields.join(' '));
  const joinedWords = foldedText.includes('-')
    ? (foldedText.match(HYPHENATED_WORD)?.join(' ').replace(/-/g, '') ?? '')
    : '';
  const aliases = ALIASES.filter(({ phrase }) => foldedText.includes(phrase))
    .map(({ alias }) => alias)
    .join(' ');
  return ` ${separateWords(`${foldedText} ${joinedWords} ${aliases}`)} `;
}

/** Drops the words that describe every item, as in `lego set 10255`, unless no others remain. */
export function removeStopWords(terms: string[]): string[] {
  const remainingTerms = terms.filter((term) => !STOP_WORDS.includes(term));
  return remainingTerms.length > 0 ? remainingTerms : terms;
}

export function matchesSearchTerms(searchText: string, terms: string[]): boolean {
  return terms.every((term) => searchText.includes(term));
}
