import { format } from 'date-fns/format';

import { type CalendarDate, toLocalDate } from '@/domain/calendar/dates';
import type { Cents, Currency } from '@/domain/money/money';

import { i18n } from '.';

const DATE_PATTERNS = {
  short: 'd MMM yyyy',
  long: 'd MMMM yyyy',
  dayMonth: 'd MMM',
  dayMonthLong: 'd MMMM',
  weekday: 'EEEE, d MMMM',
  weekdayName: 'EEEE',
  weekdayInitial: 'EEEEE',
  monthYear: 'MMM yyyy',
  month: 'MMM',
  monthInitial: 'MMMMM',
  year: 'yyyy',
} as const;

type DateStyle = keyof typeof DATE_PATTERNS;

export interface MoneyFormatOptions {
  /** Prefixes a positive amount with a plus sign. */
  isSigned?: boolean;
  /** Rounds to whole units. */
  isRounded?: boolean;
}

/** Hermes on iOS lacks the `signDisplay` option of `Intl.NumberFormat`. */
function getSign(value: number, isSigned: boolean): string {
  if (value < 0) return '−';
  return isSigned && value > 0 ? '+' : '';
}

export function formatMoney(
  cents: Cents,
  currency: Currency,
  { isSigned = false, isRounded = false }: MoneyFormatOptions = {},
): string {
  const digitCount = isRounded ? 0 : 2;
  const units = Math.abs(cents) / 100;
  // Hermes on iOS would round a half to the even unit.
  const amount = isRounded ? Math.round(units) : units;
  const amountText = i18n.t('terms.money', {
    amount,
    formatParams: {
      amount: { currency, minimumFractionDigits: digitCount, maximumFractionDigits: digitCount },
    },
  });
  return amount === 0 ? amountText : getSign(cents, isSigned) + amountText;
}

export function getCurrencySymbol(currency: Currency): string {
  return formatMoney(0, currency, { isRounded: true }).replace('0', '');
}

/** A change in percent, with its sign: `+3.4%`. */
export function formatPercentChange(percent: number, digitCount = 1): string {
  const roundedPercent = Number(percent.toFixed(digitCount));
  const percentText = i18n.t('terms.count', {
    amount: Math.abs(roundedPercent),
    formatParams: { amount: { minimumFractionDigits: digitCount } },
  });
  return `${getSign(roundedPercent, true)}${percentText}%`;
}

export function formatPercent(percent: number): string {
  return `${percent.toFixed(1)}%`;
}

export function formatCount(count: number): string {
  return i18n.t('terms.count', { amount: count });
}

/** `×2`, or null for a single copy. */
export function formatQuantity(quantity: number): string | null {
  return quantity > 1 ? i18n.t('terms.quantity', { count: quantity }) : null;
}

export function formatDate(date: CalendarDate, style: DateStyle = 'short'): string {
  return format(toLocalDate(date), DATE_PATTERNS[style]);
}

/** `6 January`, with the year only if it is not that of `today`. */
export function formatRecentDate(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonthLong' : 'long');
}

/** Joins the facts that are present: `10255 · Sealed`. */
export function joinFacts(facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
