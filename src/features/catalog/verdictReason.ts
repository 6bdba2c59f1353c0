import { type Currency, getPercentChange } from '@/domain/money/money';
import type { Verdict } from '@/domain/valuation/verdict';
import { i18n } from '@/i18n';
import { formatMoney } from '@/i18n/format';

/** "15% below", "at" or "8% above". */
function formatRetailComparison({ priceCents, retailCents }: Verdict): string {
  const change = getPercentChange(retailCents ?? 0, priceCents ?? 0) ?? 0;
  const percent = Math.round(Math.abs(change));
  if (percent === 0) return i18n.t('verdictReasons.comparison.equal');
  return i18n.t(`verdictReasons.comparison.${change < 0 ? 'below' : 'above'}`, { percent });
}

/** Why `verdict` was given. `subject` says whether it judged the market price or an offer. */
export function formatVerdictReason(
  verdict: Verdict,
  currency: Currency,
  subject: 'market' | 'offer' = 'market',
): string {
  // A rule's sentence uses only the amounts that the rule has compared, and those are never null.
  const reason = i18n.t(`verdictReasons.${subject}.${verdict.rule}`, {
    score: verdict.brickScore,
    comparison: formatRetailComparison(verdict),
    prediction: formatMoney(verdict.predictionCents ?? 0, currency, { isRounded: true }),
  });
  if (verdict.cheaperMarketCents === null) return reason;
  const price = formatMoney(verdict.cheaperMarketCents, currency);
  return i18n.t('verdictReasons.withCheaperMarket', { reason, price });
}
