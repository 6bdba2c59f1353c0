import type { ApiSchemas } from '@/api/types';
import type { Tier, Valuation } from '@/domain/catalog/catalog';
import { type Cents, toOptionalCents } from '@/domain/money/money';

/** The stored JSON of a set's valuation. */
export type ValuationDocument = [
  brickScore: number,
  factors: [
    retirement: number,
    growth: number,
    demand: number,
    supply: number,
    theme: number,
    pieceValue: number,
  ],
  confidence: number,
  trend90: number | null,
  volatility: number | null,
  tier: Tier,
  forecast: [
    growth: number,
    usedGrowth: number,
    lowRatio12: number,
    highRatio12: number,
    lowRatio24: number,
    highRatio24: number,
  ],
  newPrediction24UsdCents: Cents | null,
  usedPrediction24UsdCents: Cents | null,
  comparables: string[],
];

export function encodeValuation(row: ApiSchemas['Valuation']): ValuationDocument {
  const { retirement, demand, supply, theme, pieceValue } = row.factors;
  const { usedGrowth, lowRatio12, highRatio12, lowRatio24, highRatio24 } = row.forecast;
  return [
    row.brickScore,
    [retirement, row.factors.growth, demand, supply, theme, pieceValue],
    row.confidence,
    row.trend90,
    row.volatility,
    row.tier,
    [row.forecast.growth, usedGrowth, lowRatio12, highRatio12, lowRatio24, highRatio24],
    toOptionalCents(row.prediction24),
    toOptionalCents(row.usedPrediction24),
    row.comparables,
  ];
}

export function decodeValuation(valuation: ValuationDocument): Valuation {
  const factors = valuation[1];
  const forecast = valuation[6];
  return {
    brickScore: valuation[0],
    factors: {
      retirement: factors[0],
      growth: factors[1],
      demand: factors[2],
      supply: factors[3],
      theme: factors[4],
      pieceValue: factors[5],
    },
    confidence: valuation[2],
    trend90: valuation[3],
    volatility: valuation[4],
    tier: valuation[5],
    forecast: {
      growth: forecast[0],
      usedGrowth: forecast[1],
      lowRatio12: forecast[2],
      highRatio12: forecast[3],
      lowRatio24: forecast[4],
      highRatio24: forecast[5],
    },
    prediction24UsdCents: { new: valuation[7], used: valuation[8] },
    comparables: valuation[9],
  };
}
