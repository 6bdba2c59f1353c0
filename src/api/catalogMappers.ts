import type {
  CatalogItemFacts,
  CatalogPrice,
  CurrentPrices,
  PriceHistory,
  Valuation,
} from '@/domain/catalog';
import { type CalendarDate, toEpochDay } from '@/domain/dates';
import { type Cents, toCents } from '@/domain/money';

import type { ApiSchemas } from './types';

export function toOptionalCents(amount: number | null): Cents | null {
  return amount === null ? null : toCents(amount);
}

export function toSetFacts(row: ApiSchemas['CatalogSet']): CatalogItemFacts {
  return {
    kind: 'set',
    refId: row.setNumber,
    name: row.name,
    imageUrl: row.imageUrl,
    isWithdrawn: row.isWithdrawn,
    theme: row.theme,
    subtheme: row.subtheme,
    category: row.category,
    year: row.year,
    pieces: row.pieces,
    status: row.status,
    launchDate: row.launchDate,
    exitDate: row.exitDate,
    retailPrices: Object.fromEntries(
      Object.entries(row.retailPrices).map(([currency, amount]) => [currency, toCents(amount)]),
    ),
  };
}

export function toMinifigFacts(row: ApiSchemas['Minifig']): CatalogItemFacts {
  return {
    kind: 'minifig',
    refId: row.figId,
    name: row.name,
    imageUrl: row.imageUrl,
    isWithdrawn: row.isWithdrawn,
    bricklinkId: row.bricklinkId,
    series: row.series,
    exclusive: row.exclusive,
  };
}

function toCatalogPrice(
  amount: number | null,
  basis: CatalogPrice['basis'] | null,
  date: CalendarDate | null,
  previousAmount: number | null,
): CatalogPrice | null {
  if (amount === null || basis === null) return null;
  return {
    usdCents: toCents(amount),
    basis,
    date,
    previousUsdCents: toOptionalCents(previousAmount),
  };
}

export function toCurrentPrices(row: ApiSchemas['Valuation' | 'MinifigPrice']): CurrentPrices {
  return {
    new: toCatalogPrice(row.newPrice, row.newPriceBasis, row.newPriceDate, row.previousNewPrice),
    used: toCatalogPrice(
      row.usedPrice,
      row.usedPriceBasis,
      row.usedPriceDate,
      row.previousUsedPrice,
    ),
    changedOn: row.changedOn,
  };
}

export function toValuation(row: ApiSchemas['Valuation']): Valuation {
  return {
    brickScore: row.brickScore,
    factors: row.factors,
    confidence: row.confidence,
    trend90: row.trend90,
    volatility: row.volatility,
    tier: row.tier,
    forecast: row.forecast,
    prediction24UsdCents: {
      new: toOptionalCents(row.prediction24),
      used: toOptionalCents(row.usedPrediction24),
    },
    comparables: row.comparables,
  };
}

export function toPriceHistory(row: ApiSchemas['PriceHistory']): PriceHistory {
  let day = toEpochDay(row.startDate);
  return {
    days: row.daySteps.map((dayStep) => (day += dayStep)),
    new: row.newPrices.map(toOptionalCents),
    used: row.usedPrices.map(toOptionalCents),
  };
}
