import { MIN_CONFIDENCE } from './confidence';
import { type Deal, getSellingFee } from './profitCheck';
import type { CatalogSet, PriceType } from '../catalog/catalog';
import { getPrediction24, getRetailPrice, getUnitPrice } from '../catalog/prices';
import type { Exchange } from '../money/exchange';
import type { Cents } from '../money/money';

export type VerdictCode = 'BUY' | 'WATCH' | 'PASS' | 'LOW_DATA';

const CODES_BY_RULE = {
  lowConfidence: 'LOW_DATA',
  predictedLoss: 'PASS',
  highScoreNearRetail: 'BUY',
  predictedGain: 'BUY',
  lowScore: 'PASS',
  highScoreAboveRetail: 'WATCH',
  noClearGain: 'WATCH',
} as const satisfies Record<string, VerdictCode>;

/** The clause that decided a verdict. `predictedLoss` applies to offers only. */
type VerdictRule = keyof typeof CODES_BY_RULE;

/** A shelf or asking price plus extra costs, in the exchange's currency. */
interface Offer extends Deal {
  priceType: PriceType;
}

export type OfferTerms = Omit<Offer, 'costCents'>;

/** The values that the rules read. Amounts are in the exchange's currency. */
interface VerdictInputs {
  brickScore: number;
  confidence: number;
  retailCents: Cents | null;
  predictionCents: Cents | null;
}

export interface Verdict extends VerdictInputs {
  code: VerdictCode;
  rule: VerdictRule;
  /** The price that was judged. */
  priceCents: Cents | null;
}

const MIN_BUY_SCORE = 70;
export const MIN_WATCH_SCORE = 40;
// Percentages, so that the products stay integers: 1.1 × 10000 is not 11000 in a double.
const MAX_BUY_PERCENT_OF_RETAIL = 110;
export const MIN_BUY_RISE_PERCENT = 25;

function getInputs(set: CatalogSet, exchange: Exchange, priceType: PriceType): VerdictInputs {
  return {
    brickScore: set.valuation?.brickScore ?? 0,
    confidence: set.valuation?.confidence ?? 0,
    // The retail price is that of a sealed copy, so it is no reference for a used one.
    retailCents: priceType === 'new' ? getRetailPrice(set, exchange) : null,
    predictionCents: getPrediction24(set, priceType, exchange),
  };
}

/** The highest price that is BUY for a high score; null if that clause does not apply. */
function getRetailLimit({ brickScore, retailCents }: VerdictInputs): Cents | null {
  if (brickScore < MIN_BUY_SCORE || retailCents === null) return null;
  return Math.floor((retailCents * MAX_BUY_PERCENT_OF_RETAIL) / 100);
}

/** The highest price that is BUY for its predicted gain; null without a prediction. */
function getGainLimit({ predictionCents }: VerdictInputs): Cents | null {
  if (predictionCents === null) return null;
  return Math.floor((predictionCents * 100) / (100 + MIN_BUY_RISE_PERCENT));
}

/** The highest cost without a predicted loss after the fee. */
function getLossLimit(predictionCents: Cents, feePercent: number): Cents {
  return predictionCents - getSellingFee(predictionCents, feePercent);
}

function findRule(inputs: VerdictInputs, priceCents: Cents | null): VerdictRule {
  if (inputs.confidence < MIN_CONFIDENCE || priceCents === null) return 'lowConfidence';
  const retailLimit = getRetailLimit(inputs);
  const gainLimit = getGainLimit(inputs);
  if (retailLimit !== null && priceCents <= retailLimit) return 'highScoreNearRetail';
  if (gainLimit !== null && priceCents <= gainLimit) return 'predictedGain';
  if (inputs.brickScore < MIN_WATCH_SCORE) return 'lowScore';
  return retailLimit === null ? 'noClearGain' : 'highScoreAboveRetail';
}

/** Without a prediction for its price type, no offer can be checked for a loss. */
function findOfferRule(inputs: VerdictInputs, { costCents, feePercent }: Deal): VerdictRule {
  if (inputs.predictionCents === null) return 'lowConfidence';
  if (costCents > getLossLimit(inputs.predictionCents, feePercent)) return 'predictedLoss';
  return findRule(inputs, costCents);
}

/** Judges the set's current price. */
export function getVerdict(
  set: CatalogSet,
  exchange: Exchange,
  priceType: PriceType = 'new',
): Verdict {
  const inputs = getInputs(set, exchange, priceType);
  const priceCents = getUnitPrice(set, priceType, exchange)?.cents ?? null;
  const rule = findRule(inputs, priceCents);
  return { ...inputs, priceCents, rule, code: CODES_BY_RULE[rule] };
}

/** As `getVerdict`, but an offer that is predicted to lose money in two years is PASS. */
export function getOfferVerdict(set: CatalogSet, exchange: Exchange, offer: Offer): Verdict {
  const inputs = getInputs(set, exchange, offer.priceType);
  const rule = findOfferRule(inputs, offer);
  return { ...inputs, priceCents: offer.costCents, rule, code: CODES_BY_RULE[rule] };
}

/** The highest offer that is BUY; null if no positive offer is. */
export function getBuyLimit(set: CatalogSet, exchange: Exchange, terms: OfferTerms): Cents | null {
  const inputs = getInputs(set, exchange, terms.priceType);
  if (inputs.predictionCents === null) return null;
  const ruleLimit = Math.max(getRetailLimit(inputs) ?? 0, getGainLimit(inputs) ?? 0);
  const limitCents = Math.min(ruleLimit, getLossLimit(inputs.predictionCents, terms.feePercent));
  return limitCents > 0 ? limitCents : null;
}
