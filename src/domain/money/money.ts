export const CURRENCIES = ['USD', 'GBP', 'EUR', 'CAD', 'AUD', 'ILS'] as const;
export type Currency = (typeof CURRENCIES)[number];

/** An integer count of hundredths of a currency unit. */
export type Cents = number;

export interface Money {
  cents: Cents;
  currency: Currency;
}

/** The largest amount that a user can enter; conversions of it stay exact in a double. */
export const MAX_AMOUNT_CENTS = 999_999_999;

/** Rounds half away from zero, so that a gain and an equal loss round alike. */
export function roundCents(fractionalCents: number): Cents {
  const magnitude = Math.round(Math.abs(fractionalCents));
  return fractionalCents < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Converts an amount with at most two decimal places, such as 255.85. */
export function toCents(amount: number): Cents {
  return Math.round(amount * 100);
}

export function toOptionalCents(amount: number | null): Cents | null {
  return amount === null ? null : toCents(amount);
}

/** The change from `base` to `current` in percent, or null if `base` is 0. */
export function getPercentChange(base: Cents, current: Cents): number | null {
  return base === 0 ? null : ((current - base) / base) * 100;
}

export function applyDiscount(cents: Cents, percent: number): Cents {
  return roundCents((cents * (100 - percent)) / 100);
}

/** Each captures the integer digits, with any group separators, and then the decimals. */
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{0,2})$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/,
];

/**
 * Reads a typed amount: `49.99`, `49,99`, `1,299.00`, `1.299,00` or `1 299`. Returns null for
 * anything else, including a negative amount and the ambiguous `1.299`.
 */
export function parseAmount(text: string): Cents | null {
  const numberText = text.replace(/^[\s$£€₪]+|[\s$£€₪]+$/g, '');
  if (!/\d/.test(numberText)) return null;
  for (const pattern of AMOUNT_PATTERNS) {
    const match = pattern.exec(numberText);
    if (match) {
      const [, integerText = '', decimalText = ''] = match;
      return Number(integerText.replace(/\D/g, '')) * 100 + Number(decimalText.padEnd(2, '0'));
    }
  }
  return null;
}

/** The text of an amount field that holds `cents`; the inverse of `parseAmount`. */
export function toAmountText(cents: Cents | null | undefined): string {
  return cents === null || cents === undefined ? '' : (cents / 100).toFixed(2);
}
