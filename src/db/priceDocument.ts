import type { ApiSchemas } from '@/api/types';
import {
  type CatalogPrice,
  type CurrentPrices,
  NO_PRICES,
  type Tier,
  type Valuation,
} from '@/domain/catalog';
import type { CalendarDate } from '@/domain/dates';
import { type Cents, toCents, toOptionalCents } from '@/domain/money';

type PriceTuple = [
  usdCents: Cents,
  basis: CatalogPrice['basis'],
  date: CalendarDate | null,
  previousUsdCents: Cents | null,
];

type ValuationTuple = [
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

/** The stored JSON of an item's prices. They change daily, so its `ItemDocument` omits them. */
export type PriceDocument = [
  newPrice: PriceTuple | null,
  usedPrice: PriceTuple | null,
  changedOn: CalendarDate | null,
  valuation: ValuationTuple | null,
];

function encodePrice(
  amount: number | null,
  basis: CatalogPrice['basis'] | null,
  date: CalendarDate | null,
  previousAmount: number | null,
): PriceTuple | null {
  if (amount === null || basis === null) return null;
  return [toCents(amount), basis, date, toOptionalCents(previousAmount)];
}

function encodeValuation(row: ApiSchemas['Valuation']): ValuationTuple {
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

export function encodePrices(row: ApiSchemas['Valuation' | 'MinifigPrice']): PriceDocument {
  return [
    encodePrice(row.newPrice, row.newPriceBasis, row.newPriceDate, row.previousNewPrice),
    encodePrice(row.usedPrice, row.usedPriceBasis, row.usedPriceDate, row.previousUsedPrice),
    row.changedOn,
    'setNumber' in row ? encodeValuation(row) : null,
  ];
}

function decodePrice(price: PriceTuple | null): CatalogPrice | null {
  if (!price) return null;
  return { usdCents: price[0], basis: price[1], date: price[2], previousUsdCents: price[3] };
}

export function decodeCurrentPrices(document: PriceDocument | null): CurrentPrices {
  if (!document) return NO_PRICES;
  return { new: decodePrice(document[0]), used: decodePrice(document[1]), changedOn: document[2] };
}

export function decodeValuation(document: PriceDocument | null): Valuation | null {
  const valuation = document?.[3];
  if (!valuation) return null;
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
