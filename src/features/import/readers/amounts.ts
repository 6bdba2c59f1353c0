import { type Cents, CURRENCIES, type Currency } from '@/domain/money/money';

export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

/** `dollar` is a `$` that could be American, Canadian or Australian. */
export type CurrencyMark = Currency | 'dollar' | 'missing' | 'unsupported';

export interface FileAmount {
  cents: Cents;
  currencyMark: CurrencyMark;
}

const MARK_BY_SYMBOL = new Map<string, CurrencyMark>([
  ['', 'missing'],
  ['$', 'dollar'],
  ['US$', 'USD'],
  ['CA$', 'CAD'],
  ['C$', 'CAD'],
  ['AU$', 'AUD'],
  ['A$', 'AUD'],
  ['£', 'GBP'],
  ['€', 'EUR'],
  ['EURO', 'EUR'],
  ['EUROS', 'EUR'],
  ['₪', 'ILS'],
  ['NIS', 'ILS'],
]);

const OTHER_CURRENCY_NAMES =
  'sek nok dkk isk kr kronor kroner chf pln zl czk huf ron bgn rub uah jpy yen cny rmb hkd twd ' +
  'krw sgd myr thb idr php inr nzd brl mxn ars clp zar aed';
const CURRENCY_NAMES = [...CURRENCIES, 'euros?', 'nis', ...OTHER_CURRENCY_NAMES.split(' ')];
const CURRENCY_NAME_PATTERN = new RegExp(`(?<![a-z])(${CURRENCY_NAMES.join('|')})(?![a-z])`, 'i');
const CURRENCY_SYMBOL_PATTERN = /(\b[A-Z]{1,2})?\$|[£€₪¥₩₹₽₺]|zł|Kč/;

const MAX_NUMBER_LENGTH = 40;
/** German, Dutch and Danish prices end in `,-` when they have no cents. */
const NO_CENTS_PATTERN = /[.,][-–]+(?=\D*$)/;
const AMOUNT_PATTERN = /^([^\d.,]*)(.*\d)(\D*)$/;
/** `1,234` and `1.234` are each a thousand or a fraction, depending on the file. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL_POINT_PATTERN = /^(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?(e[+-]?\d+)?$/i;
const DECIMAL_COMMA_PATTERN = /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?(e[+-]?\d+)?$/i;

/** The separator that the unambiguous amounts agree on; `fallback` if none of them has one. */
export function detectDecimalSeparator(
  amountTexts: string[],
  fallback: DecimalSeparator | null,
): DecimalSeparator | null {
  const separators = new Set<DecimalSeparator>();
  for (const text of amountTexts) {
    const digits = splitAmount(text)?.digits ?? '';
    const fitsPoint = DECIMAL_POINT_PATTERN.test(digits);
    if (fitsPoint !== DECIMAL_COMMA_PATTERN.test(digits)) separators.add(fitsPoint ? '.' : ',');
  }
  const [separator = fallback] = separators;
  return separators.size > 1 ? null : separator;
}

/** Returns null for text that is no amount, is negative, or is ambiguous without `separator`. */
export function parseFileAmount(
  text: string,
  separator: DecimalSeparator | null,
): FileAmount | null {
  const parts = splitAmount(text);
  const value = parts && parseDigits(parts.digits, separator);
  if (parts === null || value === null || /[-−(]/.test(parts.symbol)) return null;
  // `toFixed` removes the binary error that would round 1.005 down.
  const cents = Math.round(Number((value * 100).toFixed(4)));
  return { cents, currencyMark: parseCurrencyMark(parts.symbol) };
}

export function parseCurrencyMark(symbol: string): CurrencyMark {
  // A `£`, `€` or no-break space saved as Windows-1252 decodes to U+FFFD. `~` means "about".
  const text = symbol
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s.~\uFFFD]/g, '');
  const code = text.replace(/[$£€₪]/, '');
  return MARK_BY_SYMBOL.get(text) ?? CURRENCIES.find((name) => name === code) ?? 'unsupported';
}

/** The currency code, name or symbol in a heading such as `Paid (EUR)`; empty if it has none. */
export function findCurrencyText(heading: string): string {
  return (CURRENCY_NAME_PATTERN.exec(heading) ?? CURRENCY_SYMBOL_PATTERN.exec(heading))?.[0] ?? '';
}

export function isAmbiguousAmount(text: string): boolean {
  return AMBIGUOUS_PATTERN.test(splitAmount(text)?.digits ?? '');
}

/** Returns null unless `text` is a whole number of zero or more, such as `2`, `2.0` or `1,234`. */
export function parseQuantity(text: string): number | null {
  const parts = splitAmount(text);
  if (parts?.symbol !== '') return null;
  // A count has no fraction, so a separator before three digits groups thousands.
  const value = parseDigits(parts.digits, parts.digits.includes(',') ? '.' : ',');
  return Number.isInteger(value) ? value : null;
}

function splitAmount(text: string): { symbol: string; digits: string } | null {
  if (text.length > MAX_NUMBER_LENGTH) return null;
  // `:-` is the Swedish sign for kronor.
  const amountText = text.normalize('NFKC').replace(NO_CENTS_PATTERN, '').replace(':-', 'kr');
  const [, prefix = '', digits, suffix = ''] = AMOUNT_PATTERN.exec(amountText) ?? [];
  if (digits === undefined) return null;
  return { symbol: prefix + suffix, digits: digits.replace(/[ '’\uFFFD](?=\d{3}\b)/g, '') };
}

function parseDigits(digits: string, fileSeparator: DecimalSeparator | null): number | null {
  const isAmbiguous = AMBIGUOUS_PATTERN.test(digits);
  if (isAmbiguous ? fileSeparator === '.' : DECIMAL_POINT_PATTERN.test(digits)) {
    return Number(digits.replaceAll(',', ''));
  }
  if (isAmbiguous ? fileSeparator === ',' : DECIMAL_COMMA_PATTERN.test(digits)) {
    return Number(digits.replaceAll('.', '').replace(',', '.'));
  }
  return null;
}
