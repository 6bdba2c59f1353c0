import { parseQuantity } from './amounts';
import { parseMonth } from './dates';
import { findHighest } from './findHighest';
import { truncateLabel } from './text';

/** The parts of a cell such as `2x 75192 Millennium Falcon`. */
interface NumberCell {
  number: string;
  name?: string;
  quantity?: string;
}

/** The likelihood that text of each form is an item's number. The first match applies. */
const NUMBER_LIKELIHOODS: [RegExp, number][] = [
  [/^(19[4-9]|20[0-3])\d(-\d\d)?$/, 0.05], // A year or a month.
  [/^\d{3,7}-\d{1,2}$|^fig-\d{6}$/, 1],
  [/^([1-3][01]|4[0-3]|60|7\d|80)\d{3}$/, 1], // The five-digit ranges of retail sets.
  [/^\d{4}$/, 0.6],
  [/^[a-z]{2,7}\d{3,5}[a-z]?(-\d+)?$|^col\w+-\d+$/i, 0.5],
  [/^\d{5,7}$/, 0.4],
  [/^\d{3}$/, 0.3],
];
/** Inside a name, `911` or `1989` is part of the name. */
const MIN_EMBEDDED_LIKELIHOOD = 0.3;

const NUMBER_PREFIX_PATTERN = /^['#]\s*/;
const EMBEDDED_NUMBER_PATTERN = /(?<=^|[\s(#[])\d{3,7}(-\d{1,2})?(?=$|[\s)\]:]|[,.]\s|-\D)/g;
const MULTIPLIER_PATTERN = /^(\d{1,3}) ?[x×] | \(?[x×](\d{1,3})\)?$/i;
const ITEM_COUNT_PATTERN = /^\d+ (sets|items|rows|records|pieces|parts|pcs)\b/i;
/** The day, month and year in any order, or a month name and a year. */
const DATE_PATTERN = /^(\d\d?[./-]\d\d?[./-]\d{2,4}|\d{4}[./-]\d\d?[./-]\d\d?)([ T]00:00.*)?$/;
const MONTH_AND_YEAR_PATTERN = /^([^\d\s.-]{3,4})\.?[- ](\d{2}|\d{4})$/;
/** A date up to this year is more likely a real date than a converted set number. */
const MAX_REAL_YEAR = 2200;

/** From 0 to 1. It needs no catalog, so years and piece counts get a low value, not always 0. */
export function getNumberLikelihood(number: string): number {
  return NUMBER_LIKELIHOODS.find(([pattern]) => pattern.test(number))?.[1] ?? 0;
}

/** Undoes what people and spreadsheets do to a set number. Other text is returned as `number`. */
export function parseNumberCell(cellText: string): NumberCell {
  const text = truncateLabel(cellText)
    .normalize('NFKC')
    .replace(/^="(.*)"$/, '$1')
    .replace(NUMBER_PREFIX_PATTERN, '')
    .replace(/ ?[-‐-―−] ?(?=\d{1,2}$)/, '-');
  const number = restoreFormattedNumber(text) ?? restoreNumberFromDate(text);
  return number === null ? (extractNumber(text) ?? { number: text }) : { number };
}

export function isDateText(text: string): boolean {
  return splitDate(text) !== null;
}

/** `10255.0`, `10,255` and `1.0255E+04` are 10255. Plain digits keep their leading zeros. */
function restoreFormattedNumber(text: string): string | null {
  return /[.,\s'’\uFFFD]/.test(text) ? (parseQuantity(text)?.toString() ?? null) : null;
}

/** A spreadsheet reads `8831-5` as 1 May 8831. Saved with a two-digit year, the number is lost. */
function restoreNumberFromDate(text: string): string | null {
  const [day, month, year = 0] = (splitDate(text) ?? []).sort((first, second) => first - second);
  return day === 1 && year > MAX_REAL_YEAR ? `${year}-${month}` : null;
}

function splitDate(text: string): number[] | null {
  const date = DATE_PATTERN.exec(text)?.[1];
  if (date) return date.split(/[./-]/).map(Number);
  const [, monthName, year] = MONTH_AND_YEAR_PATTERN.exec(text) ?? [];
  const month = monthName === undefined ? null : parseMonth(monthName);
  return month === null ? null : [1, month, Number(year)];
}

/** Returns null unless `text` has several words, of which exactly one is the likeliest number. */
function extractNumber(text: string): NumberCell | null {
  if (!/\s|^\d{4,}-[A-Z][a-z]{2}/.test(text) || ITEM_COUNT_PATTERN.test(text)) return null;
  const candidates = (text.match(EMBEDDED_NUMBER_PATTERN) ?? []).filter(
    (token) => text.startsWith(token) || getNumberLikelihood(token) > MIN_EMBEDDED_LIKELIHOOD,
  );
  const number = findHighest(candidates, getNumberLikelihood);
  const likelyNumbers = candidates.filter((token) => getNumberLikelihood(token) === 1);
  if (number === undefined || likelyNumbers.length > 1) return null;

  const [multiplier = '', leadingCount, trailingCount] = MULTIPLIER_PATTERN.exec(text) ?? [];
  const name = text
    .replace(multiplier, '')
    .replace(number, '')
    .replace(/^[\s:,–—-]+|[\s:,–—#-]*(\(#?\))?$/g, '');
  return { number, name, quantity: leadingCount ?? trailingCount };
}
