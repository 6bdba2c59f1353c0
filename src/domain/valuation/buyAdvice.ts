import { type DealOutlook, getDealOutlook } from './profitCheck';
import { CENTS_PER_UNIT, isRoundable } from './rounding';
import { getBuyLimit, getOfferVerdict, getVerdict, type OfferTerms, type Verdict } from './verdict';
import type { CatalogSet, SetSummary } from '../catalog/catalog';
import type { Exchange } from '../money/exchange';
import type { Cents } from '../money/money';

/** A verdict with the amounts that explain it. */
export interface BuyAdvice extends Verdict {
  /** False if the verdict judged the market price. */
  isOffer: boolean;
  /** The margins of buying at the judged price. */
  outlook: DealOutlook;
  /** The highest offer that is BUY, rounded by `roundBuyLimit`. */
  buyLimitCents: Cents | null;
}

/** Rounds down to a whole unit, unless the limit would then exclude a `priceCents` that is BUY. */
export function roundBuyLimit(limitCents: Cents, priceCents: Cents | null): Cents {
  const roundedCents = limitCents - (limitCents % CENTS_PER_UNIT);
  const excludesPrice =
    priceCents !== null && priceCents > roundedCents && priceCents <= limitCents;
  return isRoundable(limitCents) && !excludesPrice ? roundedCents : limitCents;
}

/** Judges `costCents` as an offer, or the market price if it is null. */
export function getBuyAdvice(
  set: CatalogSet,
  exchange: Exchange,
  terms: OfferTerms,
  costCents: Cents | null = null,
): BuyAdvice {
  const isOffer = costCents !== null;
  const verdict = isOffer
    ? getOfferVerdict(set, exchange, { ...terms, costCents })
    : getVerdict(set, exchange, terms.priceType);
  const { code, priceCents } = verdict;
  const deal = priceCents === null ? null : { costCents: priceCents, feePercent: terms.feePercent };
  const limitCents = code === 'LOW_DATA' ? null : getBuyLimit(set, exchange, terms);
  return {
    ...verdict,
    isOffer,
    outlook: getDealOutlook(set, terms.priceType, exchange, deal),
    buyLimitCents: limitCents && roundBuyLimit(limitCents, priceCents),
  };
}

export function isWithinBuyLimit({ priceCents, buyLimitCents }: BuyAdvice): boolean {
  return priceCents !== null && buyLimitCents !== null && priceCents <= buyLimitCents;
}

/** A market price can be BUY and above the limit, because only an offer is PASS for a loss. */
export function isBuyAboveLimit(advice: BuyAdvice): boolean {
  return advice.code === 'BUY' && !isWithinBuyLimit(advice);
}

/** Whether shops ask the retail price for the set, now or at its launch. */
export function isSoldAtRetail({ status }: SetSummary): boolean {
  return status !== null && status !== 'retired';
}
