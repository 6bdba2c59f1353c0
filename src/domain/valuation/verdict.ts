import { MIN_CONFIDENCE } from './confidence';
import type { CatalogSet, PriceType } from '../catalog/catalog';
import { getPrediction24, getRetailPrice, getUnitPrice } from '../catalog/prices';
import type { Exchange } from '../money/exchange';
import type { Cents } from '../money/money';

export type VerdictCode = 'BUY' | 'WATCH' | 'PASS' | 'LOW_DATA';

/** The clause that decided a verdict. */
export type VerdictRule =
  | 'lowConfidence'
  | 'highScoreNearRetail'
  | 'predictedGain'
  | 'lowScore'
  | 'highScoreAboveRetail'
  | 'noClearGain';

/** A price that the user is offered, extra costs included, in the exchange's currency. */
export interface Offer {
  priceCents: Cents;
  priceType: PriceType;
}

/** The figures that the rules read. Amounts are in the exchange's currency. */
export interface VerdictInputs {
  brickScore: number;
  confidence: number;
  priceCents: Cents | null;
  retailCents: Cents | null;
  predictionCents: Cents | null;
}

export interface Verdict extends VerdictInputs {
  code: VerdictCode;
  rule: VerdictRule;
  /** The market price, if it is lower than the offer. */
  cheaperMarketCents: Cents | null;
}

const MIN_BUY_SCORE = 70;
const MIN_WATCH_SCORE = 40;
// Percentages, so that the comparisons stay in integers: 1.1 × 10000 is not 11000 in a double.
const MAX_BUY_PERCENT_OF_RETAIL = 110;
const MIN_BUY_PREDICTION_PERCENT = 125;

const CODES_BY_RULE: Record<VerdictRule, VerdictCode> = {
  lowConfidence: 'LOW_DATA',
  highScoreNearRetail: 'BUY',
  predictedGain: 'BUY',
  lowScore: 'PASS',
  highScoreAboveRetail: 'WATCH',
  noClearGain: 'WATCH',
};

function findRule(inputs: VerdictInputs): VerdictRule {
  const { brickScore, confidence, priceCents, retailCents, predictionCents } = inputs;
  if (confidence < MIN_CONFIDENCE || priceCents === null) return 'lowConfidence';
  const hasHighScoreAndRetail = brickScore >= MIN_BUY_SCORE && retailCents !== null;
  if (hasHighScoreAndRetail && priceCents * 100 <= retailCents * MAX_BUY_PERCENT_OF_RETAIL) {
    return 'highScoreNearRetail';
  }
  if (
    predictionCents !== null &&
    predictionCents * 100 >= priceCents * MIN_BUY_PREDICTION_PERCENT
  ) {
    return 'predictedGain';
  }
  if (brickScore < MIN_WATCH_SCORE) return 'lowScore';
  return hasHighScoreAndRetail ? 'highScoreAboveRetail' : 'noClearGain';
}

/** Judges `offer`, or the set's current new price if there is none. */
export function getVerdict(set: CatalogSet, exchange: Exchange, offer?: Offer): Verdict {
  const priceType = offer?.priceType ?? 'new';
  const unitPrice = getUnitPrice(set, priceType, exchange);
  const inputs: VerdictInputs = {
    brickScore: set.valuation?.brickScore ?? 0,
    confidence: set.valuation?.confidence ?? 0,
    priceCents: offer?.priceCents ?? unitPrice?.cents ?? null,
    retailCents: getRetailPrice(set, exchange),
    predictionCents: getPrediction24(set, priceType, exchange),
  };
  const rule = findRule(inputs);
  const isMarketCheaper =
    offer && unitPrice && !unitPrice.isEstimated && unitPrice.cents < offer.priceCents;
  return {
    ...inputs,
    code: CODES_BY_RULE[rule],
    rule,
    cheaperMarketCents: isMarketCheaper ? unitPrice.cents : null,
  };
}
