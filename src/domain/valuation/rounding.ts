import { type Cents, roundCents } from '../money/money';

export const CENTS_PER_UNIT = 100;
const MIN_ROUNDED_CENTS = 2000;

/** A prediction or a buy limit shows no cents, unless whole units are too coarse for it. */
export function isRoundable(cents: Cents): boolean {
  return cents >= MIN_ROUNDED_CENTS;
}

export function roundToUnit(cents: Cents): Cents {
  return roundCents(cents / CENTS_PER_UNIT) * CENTS_PER_UNIT;
}
