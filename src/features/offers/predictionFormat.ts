import type { Cents } from '@/domain/money/money';
import { MIN_ROUNDED_CENTS } from '@/domain/valuation/buyAdvice';
import type { Resale } from '@/domain/valuation/profitCheck';
import type { MoneyFormatOptions } from '@/i18n/format';

/** A prediction and its margin show no cents, unless either is too small to round. */
export function getPredictionFormat(
  predictionCents: Cents,
  { marginCents }: Resale,
): MoneyFormatOptions {
  return { isRounded: predictionCents >= MIN_ROUNDED_CENTS && Math.abs(marginCents) >= 100 };
}

/** The fee in whole units, such that the rounded prediction less it is the rounded proceeds. */
export function roundFee(predictionCents: Cents, feeCents: Cents): Cents {
  return (Math.round(predictionCents / 100) - Math.round((predictionCents - feeCents) / 100)) * 100;
}
