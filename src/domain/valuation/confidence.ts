import type { CatalogSet, Valuation } from '../catalog/catalog';

/** Below this confidence a set has no verdict, tier, forecast or prediction. */
export const MIN_CONFIDENCE = 30;

export function isReliable({ confidence }: Valuation): boolean {
  return confidence >= MIN_CONFIDENCE;
}

/** The set's valuation, or null if it rests on too few sales. */
export function getReliableValuation({ valuation }: CatalogSet): Valuation | null {
  return valuation && isReliable(valuation) ? valuation : null;
}
