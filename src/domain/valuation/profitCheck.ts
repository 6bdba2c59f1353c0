import { CENTS_PER_UNIT, isRoundable, roundToUnit } from './rounding';
import type { CatalogSet, PriceType } from '../catalog/catalog';
import { getPrediction24, getUnitPrice, type UnitPrice } from '../catalog/prices';
import type { Exchange } from '../money/exchange';
import { type Cents, getPercentChange, roundCents } from '../money/money';

export interface Deal {
  /** The asking price plus extra costs. */
  costCents: Cents;
  /** The marketplace's share of a sale: below 100, with at most two decimal places. */
  feePercent: number;
}

/** The outcome of buying at a deal's cost and selling at one price. */
export interface Resale {
  salePriceCents: Cents;
  feeCents: Cents;
  marginCents: Cents;
  /** Relative to the cost; null if the cost is 0. */
  marginPercent: number | null;
  /** Whether the three amounts are whole units. */
  isRounded: boolean;
}

/** A resale is null without a deal, or without its sale price. */
export interface DealOutlook {
  currentPrice: UnitPrice | null;
  predictionCents: Cents | null;
  currentResale: Resale | null;
  predictedResale: Resale | null;
}

const BASIS_POINTS_PER_UNIT = 10_000;

/** An integer rate keeps a fee of exactly half a cent from rounding the wrong way. */
function toBasisPoints(percent: number): number {
  return Math.round(percent * 100);
}

export function getSellingFee(salePriceCents: Cents, feePercent: number): Cents {
  return roundCents((salePriceCents * toBasisPoints(feePercent)) / BASIS_POINTS_PER_UNIT);
}

export function getResale({ costCents, feePercent }: Deal, salePriceCents: Cents): Resale {
  const feeCents = getSellingFee(salePriceCents, feePercent);
  const proceedsCents = salePriceCents - feeCents;
  return {
    salePriceCents,
    feeCents,
    marginCents: proceedsCents - costCents,
    marginPercent: getPercentChange(costCents, proceedsCents),
    isRounded: false,
  };
}

/**
 * As `getResale`, in whole units. The fee and the margin are derived from the rounded proceeds, so
 * that the amounts still add up. A margin under one unit stays exact, which preserves its sign.
 */
export function getPredictedResale(deal: Deal, predictionCents: Cents): Resale {
  const resale = getResale(deal, predictionCents);
  if (!isRoundable(predictionCents) || Math.abs(resale.marginCents) < CENTS_PER_UNIT) return resale;

  const salePriceCents = roundToUnit(predictionCents);
  const proceedsCents = roundToUnit(predictionCents - resale.feeCents);
  const marginCents = roundToUnit(proceedsCents - deal.costCents);
  return {
    salePriceCents,
    feeCents: salePriceCents - proceedsCents,
    marginCents,
    marginPercent: getPercentChange(deal.costCents, deal.costCents + marginCents),
    isRounded: true,
  };
}

/** The sale price that returns the cost after the fee, rounded up to a cent. */
export function getBreakEvenPrice({ costCents, feePercent }: Deal): Cents {
  const retainedBasisPoints = BASIS_POINTS_PER_UNIT - toBasisPoints(feePercent);
  return Math.ceil((costCents * BASIS_POINTS_PER_UNIT) / retainedBasisPoints);
}

/** Selling `set` now, and at its two-year prediction. */
export function getDealOutlook(
  set: CatalogSet,
  priceType: PriceType,
  exchange: Exchange,
  deal: Deal | null,
): DealOutlook {
  const currentPrice = getUnitPrice(set, priceType, exchange);
  const predictionCents = getPrediction24(set, priceType, exchange);
  return {
    currentPrice,
    predictionCents,
    currentResale: deal && currentPrice ? getResale(deal, currentPrice.cents) : null,
    predictedResale:
      deal && predictionCents !== null ? getPredictedResale(deal, predictionCents) : null,
  };
}
