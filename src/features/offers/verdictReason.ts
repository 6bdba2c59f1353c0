import type { Cents, Currency } from '@/domain/money/money';
import { type BuyAdvice, isWithinBuyLimit } from '@/domain/valuation/buyAdvice';
import { MIN_WATCH_SCORE } from '@/domain/valuation/verdict';
import { i18n } from '@/i18n';
import type { offers } from '@/i18n/en/offers';
import { formatMoney } from '@/i18n/format';
import { getChangeTone } from '@/theme';

import { getPredictionFormat } from './predictionFormat';

export interface ReasonOptions {
  currency: Currency;
  /** For a screen that shows the same margin to the cent. */
  showsCents?: boolean;
}

type PricedAdvice = BuyAdvice & { priceCents: Cents };

function formatJudgedPrice(
  { isOffer, priceCents, outlook }: PricedAdvice,
  currency: Currency,
): string {
  const amount = formatMoney(priceCents, currency);
  if (isOffer) return i18n.t('offers.price.offer', { amount });
  return i18n.t(`offers.price.${outlook.currentPrice?.isEstimated ? 'estimate' : 'market'}`, {
    amount,
  });
}

function formatOutcome(advice: PricedAdvice, { currency, showsCents }: ReasonOptions): string {
  const price = formatJudgedPrice(advice, currency);
  const { predictionCents, predictedResale: resale } = advice.outlook;
  if (predictionCents === null || !resale) return i18n.t('offers.outcome.unknown', { price });
  const format = showsCents ? {} : getPredictionFormat(predictionCents, resale);
  return i18n.t(`offers.outcome.${getChangeTone(resale.marginCents)}`, {
    price,
    amount: formatMoney(Math.abs(resale.marginCents), currency, format),
    period: i18n.t(`offers.period.${resale.feeCents > 0 ? 'withFee' : 'withoutFee'}`),
  });
}

/** "$15.00 below", "at" or "$8.00 above". */
function formatComparison({ priceCents, retailCents }: PricedAdvice, currency: Currency): string {
  const differenceCents = priceCents - (retailCents ?? priceCents);
  if (differenceCents === 0) return i18n.t('offers.comparison.equal');
  return i18n.t(`offers.comparison.${differenceCents < 0 ? 'below' : 'above'}`, {
    amount: formatMoney(Math.abs(differenceCents), currency),
  });
}

function getCause(advice: BuyAdvice): keyof typeof offers.cause {
  const { code, rule, brickScore } = advice;
  if (code === 'BUY' && !isWithinBuyLimit(advice)) return 'aboveLimit';
  if (rule === 'predictedLoss' && brickScore < MIN_WATCH_SCORE) return 'predictedLossAndLowScore';
  return rule;
}

/** Explains a BUY that starts at a loss, or names a market price below the offer. */
function formatMarketNote(advice: PricedAdvice, currency: Currency): string | null {
  const { currentPrice, currentResale } = advice.outlook;
  if (!advice.isOffer || !currentPrice || !currentResale) return null;
  if (advice.code === 'BUY' && currentResale.marginCents < 0) {
    return i18n.t('offers.lossToday', {
      amount: formatMoney(-currentResale.marginCents, currency),
    });
  }
  if (currentPrice.isEstimated || currentPrice.cents >= advice.priceCents) return null;
  return i18n.t('offers.cheaperMarket', { amount: formatMoney(currentPrice.cents, currency) });
}

/** Names the judged price, what paying it would gain or lose, and the clause that decided. */
export function formatVerdictReason(advice: BuyAdvice, options: ReasonOptions): string {
  const { code, priceCents, brickScore } = advice;
  if (code === 'LOW_DATA' || priceCents === null) return i18n.t('offers.cause.lowConfidence');
  const pricedAdvice = { ...advice, priceCents };
  const sentences = [
    formatOutcome(pricedAdvice, options),
    i18n.t(`offers.cause.${getCause(advice)}`, {
      score: brickScore,
      comparison: formatComparison(pricedAdvice, options.currency),
    }),
    formatMarketNote(pricedAdvice, options.currency),
  ];
  return sentences.filter(Boolean).join(' ');
}
