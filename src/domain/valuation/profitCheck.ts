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
  feeCents: Cents;
  marginCents: Cents;
  /** Relative to the cost; null if the cost is 0. */
  marginPercent: number | null;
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
    feeCents,
    marginCents: proceedsCents - costCents,
    marginPercent: getPercentChange(costCents, proceedsCents),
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
    predictedResale: deal && predictionCents !== null ? getResale(deal, predictionCents) : null,
  };
}
