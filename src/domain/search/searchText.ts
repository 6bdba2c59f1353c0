import { normalizeSetNumber } from '../catalog/catalog';
import { parseProductCode } from '../scanning/productCode';

/** Starts a barcode or a bag code in a search text, so that only the whole code matches it. */
export const CODE_MARKER = '#';

/** Bounds the cost of pasted text. The rest of a longer query is ignored. */
const MAX_QUERY_LENGTH = 80;
const NON_ASCII_OR_APOSTROPHE = /[^ -&(-~]/;
const PUNCTUATION = /[!-/:-@[-`{-~–—•·™®“”]/g;
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;
const HYPHENATED_WORD = /\b(?!fig-)[a-z]\w*(?:-\w+)+/g;
const STOP_WORD = /^(the|and|of|with|from|lego|sets?|minifig(ure)?s?)$/;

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

/** The folded words of `text`. */
export function splitWords(text: string): string[] {
  const words = separateWords(foldText(text));
  return words === '' ? [] : words.split(' ');
}

/** The words of `query`, or the digits of a typed barcode or bag code. */
export function getSearchTerms(query: string): string[] {
  const code = parseProductCode(query);
  if (code) return [code.digits];
  return splitWords(query.slice(0, MAX_QUERY_LENGTH).replace(/\d+-\d+/g, normalizeSetNumber));
}

/** The words of `fields`, each between two spaces. `X-wing` is found by `x wing` and by `xwing`. */
export function getSearchText(fields: (string | null)[]): string {
  const foldedText = foldText(fields.join(' '));
  const joinedWords = foldedText.includes('-')
    ? (foldedText.match(HYPHENATED_WORD)?.join(' ').replace(/-/g, '') ?? '')
    : '';
  return ` ${separateWords(`${foldedText} ${joinedWords}`)} `;
}

/** Drops the words that identify no item, as in `the lego titanic`, unless no others remain. */
export function removeStopWords(terms: string[]): string[] {
  const remainingTerms = terms.filter((term) => !STOP_WORD.test(term));
  return remainingTerms.length > 0 ? remainingTerms : terms;
}
