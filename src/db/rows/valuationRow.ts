import type { ApiSchemas } from '@/api/types';
import { type ScoreFactor, type Tier, TIERS, type Valuation } from '@/domain/catalog/catalog';
import { type Cents, toOptionalCents } from '@/domain/money/money';

import { toKnownValue } from './toKnownValue';

/** `low_ratios`, `high_ratios` and `comparables` are JSON arrays. */
export type ValuationRow = {
  brick_score: number;
  retirement_factor: number | null;
  growth_factor: number | null;
  demand_factor: number | null;
  supply_factor: number | null;
  theme_factor: number | null;
  piece_value_factor: number | null;
  confidence: number;
  trend_90: number | null;
  volatility: number | null;
  tier: Tier | null;
  new_growth: number;
  used_growth: number;
  low_ratios: string;
  high_ratios: string;
  low_ratio_12: number;
  high_ratio_12: number;
  low_ratio_24: number;
  high_ratio_24: number;
  new_prediction_usd_cents: Cents | null;
  used_prediction_usd_cents: Cents | null;
  comparables: string;
};

export function toValuationRow(valuation: ApiSchemas['Valuation']): ValuationRow {
  // A server of release 1.0 omits the three lists that have a default here.
  const { factors, forecast, unknownFactors = [] } = valuation;
  const { lowRatios = [], highRatios = [] } = forecast;
  const getFactor = (name: ScoreFactor): number | null =>
    unknownFactors.includes(name) ? null : factors[name];
  return {
    brick_score: valuation.brickScore,
    retirement_factor: getFactor('retirement'),
    growth_factor: getFactor('growth'),
    demand_factor: getFactor('demand'),
    supply_factor: getFactor('supply'),
    theme_factor: getFactor('theme'),
    piece_value_factor: getFactor('pieceValue'),
    confidence: valuation.confidence,
    trend_90: valuation.trend90,
    volatility: valuation.volatility,
    tier: toKnownValue(TIERS, valuation.tier),
    new_growth: forecast.growth,
    used_growth: forecast.usedGrowth,
    low_ratios: JSON.stringify(lowRatios),
    high_ratios: JSON.stringify(highRatios),
    low_ratio_12: forecast.lowRatio12,
    high_ratio_12: forecast.highRatio12,
    low_ratio_24: forecast.lowRatio24,
    high_ratio_24: forecast.highRatio24,
    new_prediction_usd_cents: toOptionalCents(valuation.prediction24),
    used_prediction_usd_cents: toOptionalCents(valuation.usedPrediction24),
    comparables: JSON.stringify(valuation.comparables),
  };
}

export function toValuation(row: ValuationRow): Valuation {
  return {
    brickScore: row.brick_score,
    factors: {
      retirement: row.retirement_factor,
      growth: row.growth_factor,
      demand: row.demand_factor,
      supply: row.supply_factor,
      theme: row.theme_factor,
      pieceValue: row.piece_value_factor,
    },
    confidence: row.confidence,
    trend90: row.trend_90,
    volatility: row.volatility,
    tier: row.tier,
    forecast: {
      growth: row.new_growth,
      usedGrowth: row.used_growth,
      lowRatios: JSON.parse(row.low_ratios),
      highRatios: JSON.parse(row.high_ratios),
      lowRatio12: row.low_ratio_12,
      highRatio12: row.high_ratio_12,
      lowRatio24: row.low_ratio_24,
      highRatio24: row.high_ratio_24,
    },
    prediction24UsdCents: {
      new: row.new_prediction_usd_cents,
      used: row.used_prediction_usd_cents,
    },
    comparables: JSON.parse(row.comparables),
  };
}
