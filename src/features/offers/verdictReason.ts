import type { Cents, Currency } from '@/domain/money/money';
import { type BuyAdvice, isBuyAboveLimit } from '@/domain/valuation/buyAdvice';
import { MIN_BUY_RISE_PERCENT, MIN_WATCH_SCORE } from '@/domain/valuation/verdict';
import { i18n } from '@/i18n';
import { formatDate, formatMoney } from '@/i18n/format';
import { getChangeTone } from '@/theme';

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

function formatOutcome(advice: PricedAdvice, currency: Currency): string {
  const price = formatJudgedPrice(advice, currency);
  const resale = advice.outlook.predictedResale;
  if (!resale) return i18n.t('offers.outcome.unknown', { price });
  return i18n.t(`offers.outcome.${getChangeTone(resale.marginCents)}`, {
    price,
    amount: formatMoney(Math.abs(resale.marginCents), currency, { isRounded: resale.isRounded }),
    period: i18n.t(`offers.period.${resale.feeCents > 0 ? 'withFee' : 'withoutFee'}`),
  });
}

/** "$15.00 below", "at" or "$8.00 above". */
function formatComparison(differenceCents: Cents, currency: Currency): string {
  if (differenceCents === 0) return i18n.t('offers.comparison.equal');
  return i18n.t(`offers.comparison.${differenceCents < 0 ? 'below' : 'above'}`, {
    amount: formatMoney(Math.abs(differenceCents), currency),
  });
}

/** The clause that decided. Null for a predicted gain, which the outcome already states. */
function formatCause(advice: PricedAdvice, currency: Currency): string | null {
  const { rule, brickScore: score, priceCents, retailCents } = advice;
  if (isBuyAboveLimit(advice)) return i18n.t('offers.cause.aboveLimit', { score });
  if (rule === 'predictedGain') return null;
  if (rule === 'predictedLoss' && score < MIN_WATCH_SCORE) {
    return i18n.t('offers.cause.predictedLossAndLowScore', { score });
  }
  const comparison =
    retailCents === null ? '' : formatComparison(priceCents - retailCents, currency);
  return i18n.t(`offers.cause.${rule}`, { score, comparison, risePercent: MIN_BUY_RISE_PERCENT });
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

/** Without a verdict, the judged price is compared with the retail price and the market price. */
function listLowDataComparisons(advice: PricedAdvice, currency: Currency): string[] {
  const { isOffer, priceCents, retailCents } = advice;
  const { currentPrice } = advice.outlook;
  const marketDate = currentPrice?.date && formatDate(currentPrice.date);
  const sentences: string[] = [];
  if (isOffer && retailCents !== null) {
    const comparison = formatComparison(priceCents - retailCents, currency);
    sentences.push(i18n.t('offers.lowData.offerToRetail', { comparison }));
  }
  if (!isOffer && retailCents !== null && marketDate) {
    const comparison = formatComparison(priceCents - retailCents, currency);
    sentences.push(i18n.t('offers.lowData.marketToRetail', { comparison, date: marketDate }));
  }
  if (isOffer && marketDate) {
    const comparison = formatComparison(currentPrice.cents - priceCents, currency);
    sentences.push(i18n.t('offers.lowData.marketToOffer', { comparison, date: marketDate }));
  }
  if (currentPrice?.isEstimated) sentences.push(i18n.t('offers.lowData.estimated'));
  return sentences;
}

/** Names the judged price, what paying it would gain or lose, and the clause that decided. */
export function formatVerdictReason(advice: BuyAdvice, currency: Currency): string {
  const { code, priceCents } = advice;
  if (priceCents === null) return i18n.t('offers.cause.lowConfidence');
  const pricedAdvice = { ...advice, priceCents };
  const cause = formatCause(pricedAdvice, currency);
  const sentences =
    code === 'LOW_DATA'
      ? [cause, ...listLowDataComparisons(pricedAdvice, currency)]
      : [formatOutcome(pricedAdvice, currency), cause, formatMarketNote(pricedAdvice, currency)];
  return sentences.filter(Boolean).join(' ');
}
